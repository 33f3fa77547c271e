import { StyleSheet } from "react-native"

import { colors, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.gutter },
  intro: { justifyContent: "center" },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  note: { paddingVertical: spacing.xl },
  skippedRow: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  skippedSummary: { minHeight: 0, paddingVertical: 0 },
  regionRow: { marginTop: spacing.sm },
})
