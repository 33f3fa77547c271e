import { StyleSheet } from "react-native"

import { colors, opacities, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  pressed: { opacity: opacities.pressed },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1, gap: 2 },
  excerpt: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingLeft: sizes.avatar + spacing.md,
  },
})
