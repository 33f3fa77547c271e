import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  chat: { flex: 1 },
  messages: {
    gap: spacing.lg,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
})
