import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  intro: { paddingTop: spacing.gutter, paddingBottom: spacing.sm },
  row: { paddingVertical: spacing.xs },
  removeButton: { maxWidth: "40%" },
  form: { gap: spacing.lg, paddingTop: spacing.sm },
})
