import { StyleSheet } from "react-native"

import { colors, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  dayHeader: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: 0,
  },
  row: {
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
  deleteAction: { width: 88 },
  deleteButton: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    backgroundColor: colors.poorText,
  },
})
