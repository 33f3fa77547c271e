import { View } from "react-native"

import { BulletIcon } from "components/BulletIcon/BulletIcon"
import type { IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import type { ColorName } from "styles/theme"

import { styles } from "./styles"

type IconTextRowProps = { icon: IconGlyph; color: ColorName; text: string }

/** One item of a list whose bullets are icons. */
export function IconTextRow({ icon, color, text }: IconTextRowProps) {
  return (
    <View style={styles.row}>
      <BulletIcon glyph={icon} color={color} />
      <Text style={styles.text}>{text}</Text>
    </View>
  )
}
