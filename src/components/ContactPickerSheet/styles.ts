import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.lg },
  search: { marginVertical: spacing.xs },
})
