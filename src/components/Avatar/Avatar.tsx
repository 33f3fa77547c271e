import Phone from "lucide-react-native/icons/phone"
import { View } from "react-native"

import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { colors, sizes, tones, type Tone } from "styles/theme"
import { getInitials } from "utils/formatName"

import { styles } from "./styles"

type AvatarProps = {
  /** Without a name, the avatar shows a phone. */
  name?: string
  size?: number
  tone?: Tone
}

export function Avatar({
  name = "",
  size = sizes.avatar,
  tone = name ? "contact" : "neutral",
}: AvatarProps) {
  const { text, tint } = tones[tone]
  const initials = getInitials(name)

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[tint] },
      ]}
    >
      {initials ? (
        <Text
          color={text}
          allowFontScaling={false}
          style={[
            styles.initials,
            { fontSize: size * 0.35, lineHeight: size * 0.5 },
          ]}
        >
          {initials}
        </Text>
      ) : (
        <Icon glyph={Phone} size={size * 0.42} color={text} />
      )}
    </View>
  )
}
