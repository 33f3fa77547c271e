import { StyleSheet } from "react-native"

import { radii, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.bubble,
  },
  content: { flex: 1, alignItems: "flex-start" },
})
