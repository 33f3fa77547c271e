import { StyleSheet } from "react-native"

import { colors, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  search: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  list: { paddingHorizontal: spacing.gutter },
  nestedSkeleton: { paddingHorizontal: 0 },
  sectionLabel: { paddingTop: spacing.gutter, paddingBottom: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  rowContent: { flex: 1 },
  queueNotice: { marginBottom: spacing.sm },
})
