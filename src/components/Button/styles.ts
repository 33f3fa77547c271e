import { StyleSheet } from "react-native"

import { colors, radii, sizes, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { gap: 6, minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tinted: {
    backgroundColor: colors.accentTint,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  destructive: { backgroundColor: colors.poorText },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
})
