import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing } from "styles/theme"

const translucentWhite = "rgba(255, 255, 255, 0.07)"

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.callBackgroundBottom },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  // The margin mirrors the minimize button, which centres the indicator.
  indicator: { flex: 1, alignItems: "center", marginRight: sizes.touchTarget },
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },

  identity: { alignItems: "center", gap: 2, marginBottom: spacing.xs },
  halo: {
    padding: 10,
    borderRadius: radii.round,
    backgroundColor: translucentWhite,
  },
  outerHalo: { marginBottom: spacing.sm },
  timer: { marginTop: spacing.xs, fontSize: 20, lineHeight: 26 },

  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: translucentWhite,
  },
  cue: { flexDirection: "row", gap: spacing.sm },
  cueText: { flex: 1 },
  meter: { gap: spacing.sm },
  meterLabels: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: spacing.md,
  },
  contactShare: { flexShrink: 1 },
  meterBars: { flexDirection: "row", gap: 3 },
  meterBar: { minWidth: 8, height: 8, borderRadius: radii.round },
  emptyBar: { backgroundColor: colors.callSurface },
  repBar: { backgroundColor: colors.callRep },
  contactBar: { backgroundColor: colors.callContact },

  controls: {
    alignItems: "center",
    gap: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  compactControls: { gap: spacing.md, paddingBottom: spacing.gutter },
  controlRow: {
    flexDirection: "row",
    alignSelf: "stretch",
    paddingHorizontal: spacing.lg,
  },
  control: { flex: 1, alignItems: "center", gap: spacing.sm },
  controlCircle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.callSurface,
  },
  activeControlCircle: { backgroundColor: colors.background },

  tonePad: {
    flex: 1,
    justifyContent: "space-between",
    paddingBottom: spacing.md,
  },
  toneDisplay: {
    flexGrow: 0.2,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  hideButton: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.md,
  },
})
