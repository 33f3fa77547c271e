import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

import { colors, sizes, type ColorName } from "styles/theme"

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconGlyph = LucideIcon

type IconProps = {
  glyph: IconGlyph
  size?: number
  color?: ColorName
  isFilled?: boolean
}

/** Decorative: the control or text next to an icon carries its meaning. */
export function Icon({
  glyph: Glyph,
  size = sizes.icon,
  color = "text",
  isFilled = false,
}: IconProps) {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={isFilled ? colors[color] : "none"}
      />
    </View>
  )
}
