import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  profile: { paddingVertical: spacing.lg },
  verifyNotice: { marginTop: spacing.gutter },
  verifyButton: { alignSelf: "flex-start", marginTop: spacing.sm },
  sectionLabel: { paddingTop: spacing.xl, paddingBottom: 0 },
})
