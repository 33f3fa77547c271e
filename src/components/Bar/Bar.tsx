import { View, type ViewProps } from "react-native"

import { colors, type ColorName } from "styles/theme"

import { styles } from "./styles"

type BarProps = ViewProps & {
  /** The filled share, from 0 to 1. */
  fraction: number
  color?: ColorName
}

export function Bar({ fraction, color = "accent", style, ...props }: BarProps) {
  return (
    <View style={[styles.track, style]} {...props}>
      <View
        style={[
          styles.fill,
          { width: `${fraction * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  )
}
