import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.xs },
})
