import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  leadingCard: { marginTop: 14 },
  focus: { gap: 6, paddingVertical: 14 },
  stepText: { flex: 1 },
  // The negative margin keeps the touch target from making its row taller.
  checkbox: {
    flexDirection: "row",
    gap: spacing.md,
    paddingVertical: spacing.md,
    marginVertical: -spacing.sm,
  },
  completed: { textDecorationLine: "line-through" },
  objection: { padding: 14 },
  objectionHeader: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  practiceLink: {
    alignSelf: "flex-start",
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
})
