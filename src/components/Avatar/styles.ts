import { StyleSheet } from "react-native"

import { fonts, radii } from "styles/theme"

export const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  initials: { fontFamily: fonts.bold },
})
