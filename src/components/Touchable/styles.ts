import { StyleSheet } from "react-native"

import { opacities } from "styles/theme"

export const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
})
