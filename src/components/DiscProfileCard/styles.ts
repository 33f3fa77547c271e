import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  badge: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.chip,
    backgroundColor: colors.contactText,
  },
  names: { flexGrow: 1 },
  shareRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  shareValue: {
    flexGrow: 1,
    minWidth: 100,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  bar: { flex: 1 },
  percent: { minWidth: 36 },
  basis: { marginTop: spacing.xs },
  practiceLink: { alignSelf: "flex-start" },
  skeleton: { gap: spacing.md },
})
