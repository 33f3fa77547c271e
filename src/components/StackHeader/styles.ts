import { StyleSheet } from "react-native"

import { colors, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  divider: { borderBottomWidth: 1, borderColor: colors.divider },
  side: {
    flexDirection: "row",
    flexGrow: 1,
    flexBasis: sizes.touchTarget,
    flexShrink: 0,
  },
  actions: { justifyContent: "flex-end" },
  title: { flexShrink: 1, maxWidth: "60%" },
})
