import ArrowUp from "lucide-react-native/icons/arrow-up"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View } from "react-native"

import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import { useFontScale } from "hooks/useFontScale"
import { limits } from "services/api"
import { colors, fontScaleLimits, typography } from "styles/theme"

import type { ChatTopic } from "./StarterQuestions"
import { inputPadding, styles } from "./styles"

const maxLength = limits.QuestionInput.text.maxLength
const counterThreshold = 0.8 * maxLength

type ComposerProps = {
  topic: ChatTopic
  value: string
  isOnline: boolean
  isAnswering: boolean
  onChangeText: (text: string) => void
  onSend: () => void
}

/** Accepts text past the limit and blocks sending it, so that a paste is never cut. */
export function Composer({
  topic,
  value,
  isOnline,
  isAnswering,
  onChangeText,
  onSend,
}: ComposerProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const [isFocused, setIsFocused] = useState(false)
  const [contentHeight, setContentHeight] = useState(0)

  // The server counts code points, and `length` counts UTF-16 units.
  const length = [...value.trim()].length
  const isTooLong = length > maxLength
  const hasCounter = length >= counterThreshold
  const statusColor = isTooLong ? "poorText" : "textMuted"
  const offlineText = isOnline ? "" : t("coach.composer.offline")
  const statusText = isTooLong
    ? t("coach.composer.tooLong", { limit: maxLength })
    : offlineText
  useAnnouncement(isTooLong && statusText)
  const oneLineHeight =
    typography.body.lineHeight * fontScale + 2 * inputPadding

  return (
    <View style={styles.composer}>
      {(hasCounter || !isOnline) && (
        <View style={styles.status}>
          <Text variant="caption" color={statusColor} style={styles.filling}>
            {statusText}
          </Text>
          {hasCounter && (
            <Text variant="captionStrong" color={statusColor}>
              {t("coach.composer.counter", { length, limit: maxLength })}
            </Text>
          )}
        </View>
      )}
      <View
        style={[
          styles.field,
          isFocused && styles.focusedField,
          isTooLong && styles.invalidField,
        ]}
      >
        <TextInput
          multiline
          aria-label={t("coach.composer.label")}
          placeholder={t(`coach.composer.placeholders.${topic}`)}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          maxFontSizeMultiplier={fontScaleLimits.content}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onContentSizeChange={({ nativeEvent }) =>
            setContentHeight(nativeEvent.contentSize.height)
          }
          style={[
            styles.input,
            value === ""
              ? { height: oneLineHeight }
              : { minHeight: oneLineHeight, height: contentHeight },
          ]}
        />
        <IconButton
          variant="primary"
          size={38}
          icon={ArrowUp}
          label={t("coach.composer.send")}
          isDisabled={length === 0 || isTooLong || isAnswering || !isOnline}
          onPress={onSend}
        />
      </View>
    </View>
  )
}
