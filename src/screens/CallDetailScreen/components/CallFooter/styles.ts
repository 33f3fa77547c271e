import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  button: { flex: 1, alignSelf: "stretch", paddingHorizontal: spacing.md },
})
