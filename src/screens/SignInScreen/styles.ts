import { StyleSheet } from "react-native"

import { sizes, spacing } from "styles/theme"

/** The height of the link and the submit button under the password field. */
export const buttonClearance = sizes.touchTarget + sizes.button + spacing.md

export const styles = StyleSheet.create({
  content: { paddingTop: spacing.xxl, paddingBottom: spacing.xs },
  forgotPassword: {
    alignSelf: "flex-end",
    marginTop: -spacing.lg,
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
})
