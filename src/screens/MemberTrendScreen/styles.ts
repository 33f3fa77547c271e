import { StyleSheet } from "react-native"

import { spacing } from "styles/theme"

export const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  chips: { paddingTop: spacing.sm },
})
