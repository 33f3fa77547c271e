import { StyleSheet } from "react-native"

import { colors, fonts, shadows, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.background,
    boxShadow: shadows.upward,
  },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: 10,
    paddingBottom: 6,
  },
  inactiveLabel: { fontFamily: fonts.medium },
})
