import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  buttons: { gap: spacing.md, marginTop: -spacing.sm },
})
