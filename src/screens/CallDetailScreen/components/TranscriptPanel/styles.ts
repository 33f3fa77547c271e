import { StyleSheet } from "react-native"

import { colors, radii, shadows, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  findBar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  findField: { flex: 1 },
  matchCount: { marginLeft: spacing.md },
  matchButtons: { flexDirection: "row", marginRight: -spacing.md },
  list: { paddingHorizontal: spacing.sm, paddingBottom: 64 },
  segment: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: 10,
    borderRadius: radii.bubble,
  },
  segmentHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    minHeight: 22,
    paddingRight: spacing.xl,
  },
  speaker: { maxWidth: "60%" },
  time: { flexGrow: 1 },
  menuButton: { position: "absolute", top: -3, right: -2 },
  match: { backgroundColor: colors.warnTint },
  currentMatch: { backgroundColor: colors.highlight },
  gap: {
    margin: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.border,
    borderRadius: radii.bubble,
  },
  followButton: {
    position: "absolute",
    bottom: spacing.md,
    alignSelf: "center",
    boxShadow: shadows.floating,
  },
  menuQuote: { marginVertical: spacing.sm },
})
