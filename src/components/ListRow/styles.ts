import { StyleSheet } from "react-native"

import { colors, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  divider: { borderBottomWidth: 1, borderColor: colors.divider },
  text: { flex: 1, gap: 2 },
  value: { maxWidth: "45%" },
})
