import { StyleSheet } from "react-native"

import { radii, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  filling: { flexGrow: 1 },
  illustration: {
    alignItems: "center",
    justifyContent: "center",
    width: 144,
    height: 144,
    marginBottom: spacing.md,
  },
  compactIllustration: { width: 76, height: 76, marginBottom: spacing.xs },
  halo: {
    position: "absolute",
    width: "100%",
    height: "100%",
    borderRadius: radii.round,
    opacity: 0.5,
  },
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: "68%",
    height: "68%",
    borderRadius: radii.round,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: spacing.md },
})
