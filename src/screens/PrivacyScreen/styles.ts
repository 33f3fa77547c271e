import { StyleSheet } from "react-native"

import { colors, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  message: { paddingVertical: spacing.gutter },
  topic: {
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  topicText: { flex: 1, gap: spacing.xs },
})
