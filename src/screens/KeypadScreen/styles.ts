import { StyleSheet } from "react-native"

import { colors, fonts, radii, sizes, spacing } from "styles/theme"

const cardHeight = 62

export const styles = StyleSheet.create({
  numberRow: {
    flexGrow: 0.12,
    maxHeight: 84,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  numberBox: { flexShrink: 1, height: sizes.touchTarget },
  number: {
    fontFamily: fonts.semiBold,
    letterSpacing: -0.5,
    color: colors.text,
  },
  placeholder: { fontFamily: fonts.medium },
  numberMeasure: { opacity: 0, paddingRight: spacing.xs },
  numberInput: {
    position: "absolute",
    width: "100%",
    height: "100%",
    padding: 0,
  },
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  regionChip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.chip,
  },

  // The card's height is reserved, so that the keys stay still as it appears.
  status: { minHeight: cardHeight, paddingHorizontal: spacing.gutter },
  card: {
    minHeight: cardHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  outlinedCard: { borderWidth: 1, borderColor: colors.divider },
  cardText: { flex: 1 },
  cardAction: { paddingVertical: 6, paddingHorizontal: 10 },
  actionOnTint: { backgroundColor: colors.background },

  keys: { flex: 1, justifyContent: "flex-end", paddingVertical: spacing.sm },
  results: { paddingHorizontal: spacing.gutter },
  form: { gap: spacing.lg },
})
