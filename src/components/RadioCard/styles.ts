import { StyleSheet } from "react-native"

import { colors, radii, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  text: { flex: 1, gap: spacing.xs },
})
