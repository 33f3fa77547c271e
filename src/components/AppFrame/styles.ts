import { StyleSheet } from "react-native"

import { colors, spacing } from "styles/theme"

export const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  filling: { flex: 1 },
  callBar: { backgroundColor: colors.callBackgroundTop },
  callBarContent: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: 6,
    paddingHorizontal: spacing.gutter,
  },
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.gutter,
  },
  bannerText: { flexShrink: 1, paddingVertical: 6 },
})
