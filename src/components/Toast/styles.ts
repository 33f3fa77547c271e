import { StyleSheet } from "react-native"

import { colors, radii, shadows, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: spacing.sm,
    maxWidth: "90%",
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
  message: { flexShrink: 1 },
})
