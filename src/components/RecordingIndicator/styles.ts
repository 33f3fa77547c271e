import { StyleSheet } from "react-native"

import { colors, radii, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: 7,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    backgroundColor: colors.callSurface,
  },
  dot: {
    width: 9,
    height: 9,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.textInverseMuted,
  },
  recordingDot: { borderWidth: 0, backgroundColor: colors.poorFill },
  noticeDot: { borderWidth: 0, backgroundColor: colors.callCue },
  label: { flexShrink: 1 },
})
