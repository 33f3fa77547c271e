import CircleAlert from "lucide-react-native/icons/circle-alert"
import type { ReactNode } from "react"
import { View, type StyleProp, type ViewStyle } from "react-native"

import { BulletIcon } from "components/BulletIcon/BulletIcon"
import type { IconGlyph } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import { colors, tones, type Tone } from "styles/theme"

import { styles } from "./styles"

type NoticeProps = {
  message: string
  tone?: Tone
  icon?: IconGlyph
  /** Actions, shown under the message. */
  children?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** An inline message. The default tone is for errors, which screen readers announce. */
export function Notice({
  message,
  tone = "poor",
  icon = CircleAlert,
  children,
  style,
}: NoticeProps) {
  const { text, tint } = tones[tone]
  useAnnouncement(tone === "poor" && message)

  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }, style]}>
      <BulletIcon glyph={icon} size={18} color={text} />
      <View style={styles.content}>
        <Text
          role={tone === "poor" ? "alert" : undefined}
          variant="small"
          color={text}
        >
          {message}
        </Text>
        {children}
      </View>
    </View>
  )
}
