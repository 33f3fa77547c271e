import { View, type ViewProps } from "react-native"

import { Touchable } from "components/Touchable/Touchable"
import { colors, tones, type Tone } from "styles/theme"

import { styles } from "./styles"

type CardProps = ViewProps & {
  /** Fills the card with the tone's tint. Without it, the card is outlined. */
  tone?: Tone
  onPress?: () => void
}

export function Card({ tone, onPress, style, ...props }: CardProps) {
  const cardStyle = [
    styles.card,
    tone ? { backgroundColor: colors[tones[tone].tint] } : styles.outlined,
    style,
  ]

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  )
}
