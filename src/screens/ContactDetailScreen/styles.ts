import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const avatarSize = 60

export const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.gutter },
  nestedSkeleton: { paddingHorizontal: 0 },
  skeletonText: { flex: 1, gap: spacing.sm },
  identity: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.gutter,
  },
  identityText: { flex: 1 },
  aboveProfile: { marginBottom: spacing.md },
  brief: { paddingVertical: 0 },
})
