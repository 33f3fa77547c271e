import { StyleSheet } from "react-native"

import { colors } from "styles/theme"

export const styles = StyleSheet.create({
  quote: { paddingLeft: 10, borderLeftWidth: 3 },
  rep: { borderColor: colors.accent },
  contact: { borderColor: colors.contact },
})
