import { StyleSheet } from "react-native"

import { colors, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderColor: colors.divider },
  tabs: {
    flexGrow: 1,

    paddingHorizontal: spacing.md,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.accent },
})
