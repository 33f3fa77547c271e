import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  filling: { flex: 1 },
  header: { paddingTop: spacing.xxl, paddingHorizontal: spacing.lg },
  content: { paddingBottom: spacing.lg },
  title: { marginBottom: spacing.sm },
})
