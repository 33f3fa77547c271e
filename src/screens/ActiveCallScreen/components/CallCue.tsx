import { View } from "react-native"

import { BulletIcon } from "components/BulletIcon/BulletIcon"
import type { IconGlyph } from "components/Icon/Icon"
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
      <BulletIcon glyph={icon} size={18} color="callCue" />
      <Text variant="small" color="textInverse" style={styles.cueText}>
        {message}
      </Text>
    </View>
  )
}
