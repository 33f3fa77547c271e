import { StyleSheet } from "react-native"

import { colors, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  content: { gap: spacing.md },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  metricCard: { flexGrow: 1, gap: spacing.xs, padding: 14 },
  metricLabel: { flexGrow: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  detail: { gap: spacing.xs },
  legend: { flexDirection: "row", alignItems: "center", gap: 6 },
  legendSwatch: {
    width: 12,
    height: 12,
    borderRadius: 3,
    backgroundColor: colors.goodRange,
  },
  weakestCard: { gap: spacing.xs },
  skeleton: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
})
