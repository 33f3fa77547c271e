import { StyleSheet } from "react-native"

import { colors, radii, shadows, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    borderRadius: radii.bubble,
    backgroundColor: colors.surface,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: "center", borderRadius: radii.chip },
  selected: { backgroundColor: colors.background, boxShadow: shadows.raised },
})
