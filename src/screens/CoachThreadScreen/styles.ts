import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.gutter },
  questionSkeleton: { alignSelf: "flex-end" },
  subjectHeader: { flexDirection: "row", alignItems: "center" },
  subjectLabel: { flex: 1 },
})
