import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  chat: { flex: 1 },
  messages: { paddingHorizontal: spacing.gutter },
  item: { paddingVertical: 10 },
  starters: { gap: spacing.lg },
})
