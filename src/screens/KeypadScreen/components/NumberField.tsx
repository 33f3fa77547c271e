import type { CountryCode } from "libphonenumber-js"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import MaskInput, { type Mask } from "react-native-mask-input"

import { Text } from "components/Text/Text"
import { useRegion } from "hooks/useRegion"
import { colors, typography } from "styles/theme"
import { formatDialString, toDialString } from "utils/phoneNumber"

import { styles } from "../styles"
import { RegionButton } from "./RegionButton"

type NumberFieldProps = { value: string; onChange(text: string): void }

// The width of the region button and the gutters.
const reservedWidth = 124
const characterWidthEm = 0.57
const minFontSize = 13
const placeholderFontSize = 20

/** The grouping of a number depends on its digits, so each text has its own mask. */
function createMask(region: CountryCode): Mask {
  return (text = "") =>
    [...formatDialString(toDialString(text), region)].map((character) =>
      /\d/.test(character) ? /\d/ : character
    )
}

export function NumberField({ value, onChange }: NumberFieldProps) {
  const { t } = useTranslation()
  const region = useRegion()
  const { width } = useWindowDimensions()
  const placeholder = t("keypad.numberPlaceholder")
  const text = formatDialString(value, region) || placeholder

  const fittingSize = (width - reservedWidth) / (text.length * characterWidthEm)
  const maxFontSize = value ? typography.display.fontSize : placeholderFontSize
  const textStyle = [
    styles.number,
    !value && styles.placeholder,
    { fontSize: Math.max(Math.min(fittingSize, maxFontSize), minFontSize) },
  ]

  return (
    <View style={styles.numberRow}>
      <RegionButton />
      <View style={styles.numberBox}>
        {/* An input cannot size itself, so this invisible copy gives it a width. */}
        <Text
          aria-hidden
          allowFontScaling={false}
          numberOfLines={1}
          style={[textStyle, styles.numberMeasure]}
        >
          {text}
        </Text>
        <MaskInput
          aria-label={t("keypad.numberLabel")}
          value={value}
          mask={createMask(region)}
          onChangeText={(maskedText) => onChange(maskedText)}
          placeholder={placeholder}
          placeholderTextColor={colors.textMuted}
          inputMode="tel"
          // The keys below type into this field; it takes focus only for a paste.
          showSoftInputOnFocus={false}
          caretHidden
          allowFontScaling={false}
          style={[textStyle, styles.numberInput]}
        />
      </View>
    </View>
  )
}
