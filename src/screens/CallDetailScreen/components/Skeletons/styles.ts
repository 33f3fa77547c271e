import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  panel: { gap: spacing.xxl, padding: spacing.gutter },
  overview: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  paragraph: { gap: 10 },
  filling: { flex: 1 },
})
