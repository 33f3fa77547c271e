import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  target: { justifyContent: "center", minHeight: sizes.touchTarget },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.chip,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
})
