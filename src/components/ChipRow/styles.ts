import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  inGutter: { marginHorizontal: -spacing.gutter },
  content: {
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
})
