import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.gutter,
  },
  toolbarChips: { flex: 1 },
  skeleton: { paddingHorizontal: 0 },
  list: { paddingHorizontal: spacing.gutter },
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
  },
  memberRow: {
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  medianRow: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
  nameCell: { flex: 1, justifyContent: "flex-start", paddingRight: spacing.sm },
  values: { width: "62%", flexDirection: "row", justifyContent: "flex-end" },
  cell: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
  },
  headerCell: { minHeight: sizes.touchTarget },
  cellText: { flexShrink: 1 },
  ownValues: { width: "50%" },
  tableActions: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  notice: { marginVertical: spacing.sm },
  insight: { marginBottom: spacing.md },
  author: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  authorName: { flex: 1 },
  deleteButton: { margin: -10, marginLeft: -spacing.sm },
})
