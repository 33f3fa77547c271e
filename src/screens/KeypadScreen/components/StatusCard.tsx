import type { ReactNode } from "react"
import { View } from "react-native"

import { Icon, type IconGlyph } from "components/Icon/Icon"
import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useAnnouncement } from "hooks/useAnnouncement"
import { colors, fontScaleLimits, tones, type Tone } from "styles/theme"

import { styles } from "../styles"

type StatusCardProps = {
  title: string
  message: string
  /** Tints the card. Without it, the card is outlined. */
  tone?: Tone
  icon?: IconGlyph
  leading?: ReactNode
  action?: { label: string; spokenLabel?: string; onPress(): void }
}

/** The card between the number and the keys. */
export function StatusCard({
  title,
  message,
  tone,
  icon,
  leading,
  action,
}: StatusCardProps) {
  const toneColors = tone && tones[tone]
  useAnnouncement(tone === "poor" && `${title}. ${message}`)

  return (
    <View
      style={[
        styles.card,
        toneColors
          ? { backgroundColor: colors[toneColors.tint] }
          : styles.outlinedCard,
      ]}
    >
      {leading}
      {icon && <Icon glyph={icon} color={toneColors?.text} />}
      <View
        accessible
        role={tone === "poor" ? "alert" : undefined}
        style={styles.cardText}
      >
        <Text
          variant="rowTitle"
          color={tone === "neutral" ? "text" : toneColors?.text}
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          color={toneColors?.text ?? "textMuted"}
          numberOfLines={2}
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-label={action.spokenLabel}
          onPress={() => action.onPress()}
          style={styles.touchTarget}
        >
          <Tag
            label={action.label}
            tone="accent"
            style={[styles.cardAction, tone && styles.actionOnTint]}
          />
        </Touchable>
      )}
    </View>
  )
}
