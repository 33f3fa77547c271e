import { StyleSheet } from "react-native"

import { colors, fonts, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  underline: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.poorFill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, lineHeight: 22, textAlignVertical: "top" },
  revealButton: { marginRight: -spacing.sm },
  message: { marginTop: 6 },
})
