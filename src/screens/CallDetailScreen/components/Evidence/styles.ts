import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  rows: { gap: 14 },
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  statement: { flex: 1 },
})
