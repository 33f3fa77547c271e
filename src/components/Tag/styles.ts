import { StyleSheet } from "react-native"

import { radii, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
})
