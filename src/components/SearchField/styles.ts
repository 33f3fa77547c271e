import { StyleSheet } from "react-native"

import { colors, fonts, radii, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    height: sizes.touchTarget,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    alignSelf: "stretch",
    minWidth: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: fonts.medium,
    fontSize: 14,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  clearButton: { marginRight: spacing.xs },
})
