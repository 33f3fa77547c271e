import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  // Aligns the first line of a padded statement with the chip.
  statement: { flex: 1, marginVertical: -3 },
})
