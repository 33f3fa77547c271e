import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const ringSize = 58

export const styles = StyleSheet.create({
  overview: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "stretch",
    gap: spacing.sm,
  },
  title: { flex: 1 },
  text: { flex: 1, alignItems: "flex-start", gap: 2 },
})
