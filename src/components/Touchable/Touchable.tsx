import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native"

import { styles } from "./styles"

export type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>
}

/** A `Pressable` with the button role and the app's pressed and disabled styles. */
export function Touchable({ style, disabled, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && !props["aria-busy"] && styles.disabled,
      ]}
      {...props}
    />
  )
}
