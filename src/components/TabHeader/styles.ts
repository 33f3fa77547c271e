import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: 14,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, marginRight: spacing.xs },
})
