import { View, type StyleProp, type ViewStyle } from "react-native"

import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { colors, fontScaleLimits, tones, type Tone } from "styles/theme"

import { styles } from "./styles"

type TagProps = {
  label: string
  tone?: Tone
  icon?: IconGlyph
  isIconFilled?: boolean
  style?: StyleProp<ViewStyle>
}

export function Tag({
  label,
  tone = "neutral",
  icon,
  isIconFilled,
  style,
}: TagProps) {
  const { text, tint } = tones[tone]

  return (
    <View style={[styles.tag, { backgroundColor: colors[tint] }, style]}>
      {icon && (
        <Icon
          glyph={icon}
          size={isIconFilled ? 9 : 12}
          color={text}
          isFilled={isIconFilled}
        />
      )}
      <Text
        variant="tag"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  )
}
