import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing, typography } from "styles/theme"

const tailRadius = 2
const answerWidth = "90%"
// The margin keeps scrolled text inside the rounded border.
const inputMargin = 6
export const inputPadding =
  (sizes.touchTarget - typography.body.lineHeight) / 2 - inputMargin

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
    borderBottomRightRadius: tailRadius,
    backgroundColor: colors.surfaceInverse,
  },
  answer: {
    alignSelf: "flex-start",
    maxWidth: answerWidth,
    borderBottomLeftRadius: tailRadius,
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
    width: answerWidth,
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
    marginVertical: inputMargin,
    paddingTop: inputPadding,
    paddingBottom: inputPadding,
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
