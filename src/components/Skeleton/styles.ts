import { StyleSheet } from "react-native"

import { colors, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  skeleton: { flexShrink: 1, overflow: "hidden" },
  block: { backgroundColor: colors.divider },
  rows: { paddingHorizontal: spacing.gutter },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    height: 68,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  rowText: { flex: 1, gap: spacing.sm },
})
