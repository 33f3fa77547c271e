import { StyleSheet } from "react-native"

import { colors, radii } from "styles/theme"

export const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  fill: { height: "100%", borderRadius: radii.round },
})
