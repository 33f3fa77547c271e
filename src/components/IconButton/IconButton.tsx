import { View } from "react-native"

import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Touchable, type TouchableProps } from "components/Touchable/Touchable"
import { sizes, type ColorName } from "styles/theme"

import { styles } from "./styles"

const iconColors = {
  plain: "accent",
  surface: "text",
  tinted: "accent",
  primary: "textInverse",
} as const satisfies Record<string, ColorName>

type IconButtonProps = Omit<TouchableProps, "children" | "disabled"> & {
  icon: IconGlyph
  label: string
  variant?: keyof typeof iconColors
  color?: ColorName
  /** The diameter of the visible circle. The touch target is at least 44. */
  size?: number
  iconSize?: number
  isFilled?: boolean
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  color = iconColors[variant],
  size = 40,
  iconSize = variant === "plain" ? sizes.iconLarge : sizes.icon,
  isFilled,
  isDisabled,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.target, style]}
      {...props}
    >
      <View
        style={[styles.circle, styles[variant], { width: size, height: size }]}
      >
        <Icon glyph={icon} color={color} isFilled={isFilled} size={iconSize} />
      </View>
    </Touchable>
  )
}
