import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native"

import {
  colors,
  fontScaleLimits,
  typography,
  type ColorName,
} from "styles/theme"

export type TextProps = NativeTextProps & {
  variant?: keyof typeof typography
  color?: ColorName
  align?: "left" | "center" | "right"
}

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={fontScaleLimits.content}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  )
}
