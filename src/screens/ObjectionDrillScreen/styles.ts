import { StyleSheet } from "react-native"

import { colors, radii, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  types: { marginTop: spacing.sm },
  context: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  contactTag: { maxWidth: "60%" },
  position: { marginLeft: "auto" },
  objectionCard: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.callBackgroundBottom,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  secondaryAction: { flexGrow: 2 },
  primaryAction: { flexGrow: 3 },
  form: { gap: 0, paddingTop: spacing.gutter },
  fields: { gap: spacing.gutter, marginTop: spacing.lg },
  grade: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.gutter,
    marginTop: spacing.xl,
  },
  gradeText: { flex: 1, gap: spacing.xs },
  skeleton: { gap: spacing.md },
})
