import { StyleSheet } from "react-native"

import { colors, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  excerptActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
  },
  list: { paddingHorizontal: spacing.gutter },
  segment: {
    gap: 2,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
})
