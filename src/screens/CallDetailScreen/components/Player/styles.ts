import { StyleSheet } from "react-native"

import { colors, fonts, radii, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  player: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  playButton: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  preparing: { backgroundColor: colors.surface },
  preparingText: { flex: 1 },
  seekBar: {
    flex: 1,
    justifyContent: "center",
    gap: 6,
    height: sizes.touchTarget,
    pointerEvents: "box-only",
    userSelect: "none",
  },
  lanes: { gap: 3, marginTop: spacing.xs },
  lane: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  span: { position: "absolute", height: "100%", borderRadius: radii.round },
  rep: { backgroundColor: colors.accent },
  contact: { backgroundColor: colors.contact },
  playhead: {
    position: "absolute",
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
  times: { flexDirection: "row", justifyContent: "space-between" },
  time: { fontFamily: fonts.medium, fontVariant: ["tabular-nums"] },
  rateButton: {
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  rate: {
    alignItems: "center",
    justifyContent: "center",
    height: 32,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.surface,
  },
})
