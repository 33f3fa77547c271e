import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from "react-native"

import { Icon } from "components/Icon/Icon"
import { IconButton } from "components/IconButton/IconButton"
import { colors, fontScaleLimits } from "styles/theme"

import { styles } from "./styles"

type SearchFieldProps = Omit<TextInputProps, "style"> & {
  value: string
  onChangeText: (text: string) => void
  /** Also the accessibility label. */
  placeholder: string
  style?: StyleProp<ViewStyle>
}

export function SearchField({
  style,
  onFocus,
  onBlur,
  ...props
}: SearchFieldProps) {
  const { t } = useTranslation()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon glyph={Search} size={18} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={styles.input}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon={X}
          label={t("common.actions.clearSearch")}
          color="textMuted"
          onPress={() => props.onChangeText("")}
          style={styles.clearButton}
        />
      )}
    </View>
  )
}
