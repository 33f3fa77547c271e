import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Spinner } from "components/Spinner/Spinner"
import { Text } from "components/Text/Text"
import { Touchable, type TouchableProps } from "components/Touchable/Touchable"
import { fontScaleLimits, type ColorName } from "styles/theme"

import { styles } from "./styles"

const labelColors = {
  primary: "textInverse",
  secondary: "text",
  tinted: "accent",
  destructive: "textInverse",
  link: "accent",
} as const satisfies Record<string, ColorName>

type ButtonProps = Omit<TouchableProps, "children" | "disabled"> & {
  label: string
  variant?: keyof typeof labelColors
  size?: "regular" | "small"
  icon?: IconGlyph
  isLoading?: boolean
  isDisabled?: boolean
  /** Limits text scaling, for a button in a bar that cannot grow. */
  isInBar?: boolean
}

export function Button({
  label,
  variant = "primary",
  size = "regular",
  icon,
  isLoading = false,
  isDisabled = false,
  isInBar = false,
  style,
  ...props
}: ButtonProps) {
  const color = labelColors[variant]
  const isSmall = size === "small" || variant === "link"
  const iconSize = isSmall ? 16 : 18

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isSmall && styles.small, styles[variant], style]}
      {...props}
    >
      {isLoading ? (
        <Spinner size={iconSize} color={color} />
      ) : (
        icon && <Icon glyph={icon} size={iconSize} color={color} />
      )}
      <Text
        variant={isSmall ? "smallStrong" : "rowTitle"}
        color={color}
        align="center"
        maxFontSizeMultiplier={fontScaleLimits[isInBar ? "compact" : "content"]}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  )
}
