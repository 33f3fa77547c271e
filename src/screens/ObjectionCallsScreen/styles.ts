import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  period: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
})
