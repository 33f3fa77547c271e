import { StyleSheet } from "react-native"

import { colors, radii } from "styles/theme"

export const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  dial: { backgroundColor: colors.goodText },
  hangUp: { backgroundColor: colors.poorFill },
  handsetDown: { transform: [{ translateY: 2 }, { rotate: "135deg" }] },
})
