import { StyleSheet } from "react-native"

import { colors, opacities, radii, sizes, spacing } from "styles/theme"

const cellWidth = sizes.keypadKey + 28
const maxRowHeight = sizes.keypadKey + spacing.md

export const styles = StyleSheet.create({
  pad: { flex: 1, maxHeight: maxRowHeight * 5, alignItems: "center" },
  row: { flex: 1, flexDirection: "row", minHeight: sizes.touchTarget },
  cell: { width: cellWidth, alignItems: "center", justifyContent: "center" },
  key: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  pressedKey: { backgroundColor: colors.divider },
  darkKey: { backgroundColor: colors.callSurface },
  pressedDarkKey: { opacity: opacities.pressed },
  letters: { height: 11, fontSize: 9, lineHeight: 11, letterSpacing: 1.2 },
})
