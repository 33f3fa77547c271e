import { StyleSheet } from "react-native"

import { fonts } from "styles/theme"

export const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  arcs: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  score: { fontFamily: fonts.bold },
})
