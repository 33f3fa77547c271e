import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  modes: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  drill: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  drillIcon: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  drillText: { flex: 1, gap: 2 },
})
