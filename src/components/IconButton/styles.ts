import { StyleSheet } from "react-native"

import { colors, radii, sizes } from "styles/theme"

export const styles = StyleSheet.create({
  target: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  plain: { backgroundColor: "transparent" },
  surface: { backgroundColor: colors.surface },
  tinted: {
    backgroundColor: colors.accentTint,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  primary: { backgroundColor: colors.accent },
})
