import { StyleSheet } from "react-native"

import { sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  buttons: { gap: spacing.md, marginTop: -spacing.sm },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.xs,
    marginTop: "auto",
  },
  link: {
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexShrink: 1,
  },
})
