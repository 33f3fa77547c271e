import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
})
