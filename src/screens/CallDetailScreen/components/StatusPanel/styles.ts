import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  card: { marginTop: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: 10 },
  title: { flex: 1 },
  retryButton: { marginTop: spacing.xs },
})
