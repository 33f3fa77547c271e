import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  card: { gap: 14, marginTop: 14 },
  heading: { gap: 2 },
  stage: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stageName: { flex: 1 },
  paragraph: { paddingVertical: spacing.xs },
})
