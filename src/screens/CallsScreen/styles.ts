import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginTop: 2, marginBottom: 6 },
  contactChip: { maxWidth: 200 },
  results: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  resultCount: { paddingTop: spacing.gutter, paddingBottom: 0 },
})
