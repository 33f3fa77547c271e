import { StyleSheet } from "react-native"

import { sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  skeleton: { paddingHorizontal: 0 },
  tip: { gap: spacing.xs, marginTop: spacing.sm },
  stepRow: { flexDirection: "row", alignItems: "center" },
  // Aligns the icon, not its larger touch target, with the gutter.
  checkbox: { marginLeft: -spacing.md },
  stepText: { flex: 1, paddingVertical: spacing.xs, marginRight: spacing.sm },
  citedRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  citedText: { flex: 1, gap: spacing.xs },
})
