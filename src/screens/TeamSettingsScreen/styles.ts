import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  name: { paddingTop: spacing.gutter, paddingBottom: spacing.xs },
  form: { gap: spacing.gutter },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
})
