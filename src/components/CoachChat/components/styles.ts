import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing, typography } from "styles/theme"

const TAIL_RADIUS = 2
const ANSWER_WIDTH = "90%"
// The margin keeps scrolled text inside the rounded border.
const INPUT_MARGIN = 6
export const INPUT_PADDING =
  (sizes.touchTarget - typography.body.lineHeight) / 2 - INPUT_MARGIN

export const styles = StyleSheet.create({
  turn: { gap: spacing.sm },
  bubble: {
    paddingVertical: 10,
    paddingHorizontal: 14,
    borderRadius: radii.bubble,
  },
  question: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    marginBottom: spacing.xs,
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.surfaceInverse,
  },
  answer: {
    alignSelf: "flex-start",
    maxWidth: ANSWER_WIDTH,
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surface,
  },
  failureActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },

  dots: { flexDirection: "row", gap: 5, paddingVertical: spacing.gutter },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.round,
    backgroundColor: colors.textMuted,
  },

  citation: {
    width: ANSWER_WIDTH,
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.bubble,
  },
  citationHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },

  introduction: { gap: spacing.xs, paddingTop: spacing.sm },
  starters: { gap: spacing.sm },
  starter: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.bubble,
  },
  filling: { flex: 1 },

  composer: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: 10,
    paddingHorizontal: spacing.gutter,
  },
  field: {
    flexDirection: "row",
    alignItems: "flex-end",
    padding: 2,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
  },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.poorFill },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    maxHeight: 112,
    marginVertical: INPUT_MARGIN,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  status: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
})
