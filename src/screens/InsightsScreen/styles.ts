import { StyleSheet } from "react-native"

import { sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  objectionRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  objectionLink: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  objectionName: { width: "38%" },
  objectionBar: { flex: 1 },
  objectionCount: { minWidth: 28 },
  drillSlot: { width: sizes.touchTarget },
})
