import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  link: { flex: 1 },
  icon: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
})
