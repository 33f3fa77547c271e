import { StyleSheet } from "react-native"

import { colors, radii, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.gutter, borderRadius: radii.card },
  outlined: { borderWidth: 1, borderColor: colors.divider },
})
