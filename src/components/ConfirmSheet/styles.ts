import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  actions: { gap: spacing.md, marginTop: spacing.xl },
})
