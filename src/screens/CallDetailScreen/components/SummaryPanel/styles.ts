import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  bullet: { flexDirection: "row", gap: 10, paddingLeft: 2, paddingVertical: 2 },
  bulletText: { flex: 1 },
  syncStatus: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  fact: { paddingVertical: spacing.xs },
  stack: { gap: spacing.md },
  draft: { lineHeight: 21 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: 10 },
  rejectionActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.lg,
    marginBottom: -spacing.md,
  },
})
