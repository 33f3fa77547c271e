import { StyleSheet } from "react-native"

import { colors, fonts, radii, sizes, spacing } from "styles/theme"

const MARKER_SIZE = 14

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
    minWidth: MARKER_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.goodRange,
  },
  // One marker narrower than the track, so that the marker stays inside it at both ends.
  markerRail: { position: "absolute", top: -3, left: 0, right: MARKER_SIZE },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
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
