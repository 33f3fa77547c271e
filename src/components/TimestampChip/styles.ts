import { StyleSheet } from "react-native"

import { sizes } from "styles/theme"

export const styles = StyleSheet.create({
  // The negative margin keeps the touch target from making its row taller.
  target: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginVertical: -11,
  },
})
