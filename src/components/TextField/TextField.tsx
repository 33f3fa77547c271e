import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useState, type ReactNode, type Ref } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View, type TextInputProps } from "react-native"

import { IconButton } from "components/IconButton/IconButton"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import { colors, fontScaleLimits } from "styles/theme"

import { styles } from "./styles"

export type TextFieldProps = TextInputProps & {
  label: string
  hint?: string
  errorText?: string
  /** Shown before the input, on the same underline. */
  leading?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  hint,
  errorText,
  leading,
  secureTextEntry,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  useAnnouncement(errorText)

  return (
    <View>
      <Text
        variant="label"
        color={isFocused ? "accent" : "textMuted"}
        aria-hidden
      >
        {label}
      </Text>
      <View
        style={[
          styles.underline,
          isFocused && styles.focused,
          !!errorText && styles.invalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={errorText ?? hint}
          maxFontSizeMultiplier={fontScaleLimits.content}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(
              isRevealed
                ? "common.actions.hidePassword"
                : "common.actions.showPassword"
            )}
            color="textMuted"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
      {errorText ? (
        <Text
          role="alert"
          variant="caption"
          color="poorText"
          style={styles.message}
        >
          {errorText}
        </Text>
      ) : (
        !!hint && (
          <Text variant="caption" color="textMuted" style={styles.message}>
            {hint}
          </Text>
        )
      )}
    </View>
  )
}
