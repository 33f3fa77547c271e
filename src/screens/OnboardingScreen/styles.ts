import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.header,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  backButton: { marginRight: -spacing.sm },
  progress: { flex: 1 },
  options: { gap: spacing.md },
  requirement: { gap: spacing.md },
  requirementHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  requirementIcon: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.round,
    backgroundColor: colors.accentTint,
  },
  filling: { flex: 1 },
  consent: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
})
