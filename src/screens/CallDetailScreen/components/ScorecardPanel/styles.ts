import { StyleSheet } from "react-native"

import { colors, fonts, radii, sizes, spacing } from "styles/theme"

const markerSize = 14

export const styles = StyleSheet.create({
  notice: { marginTop: 14 },
  metric: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  metricHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  metricName: { flexShrink: 1 },
  metricResult: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  metricValue: { fontFamily: fonts.bold },
  track: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  targetRange: {
    position: "absolute",
    height: "100%",
    minWidth: markerSize,
    borderRadius: radii.round,
    backgroundColor: colors.goodRange,
  },
  // One marker narrower than the track, so that the marker stays inside it at both ends.
  markerRail: { position: "absolute", top: -3, left: 0, right: markerSize },
  marker: {
    width: markerSize,
    height: markerSize,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.round,
  },
  coverageLabel: { paddingTop: spacing.gutter, paddingBottom: spacing.xs },
  coverage: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  coverageItem: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginVertical: -6,
  },
})
