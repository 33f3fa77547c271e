import { View } from "react-native"

import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"

import { styles } from "../styles"

export function CallCue({
  icon,
  message,
}: {
  icon: IconGlyph
  message: string
}) {
  return (
    <View style={styles.cue}>
      <Icon glyph={icon} size={18} color="callCue" />
      <Text variant="small" color="textInverse" style={styles.cueText}>
        {message}
      </Text>
    </View>
  )
}
