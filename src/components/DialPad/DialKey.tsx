import { useTranslation } from "react-i18next"
import { Pressable } from "react-native"

import { Text } from "components/Text/Text"
import { useServices } from "services/device/ServicesContext"

import { styles } from "./styles"

type DialKeyProps = {
  value: string
  size: number
  onKeyPress(key: string): void
  hasPlusKey?: boolean
  isDark?: boolean
}

const keyLetters: Record<string, string> = {
  2: "ABC",
  3: "DEF",
  4: "GHI",
  5: "JKL",
  6: "MNO",
  7: "PQRS",
  8: "TUV",
  9: "WXYZ",
}

export function DialKey({
  value,
  size,
  onKeyPress,
  hasPlusKey,
  isDark,
}: DialKeyProps) {
  const { t } = useTranslation()
  const { haptics } = useServices()
  const isPlusKey = hasPlusKey && value === "0"
  const spokenNames: Record<string, string> = {
    "*": t("keypad.keys.star"),
    "#": t("keypad.keys.pound"),
  }

  return (
    <Pressable
      role="button"
      aria-label={spokenNames[value] ?? value}
      accessibilityHint={isPlusKey ? t("keypad.keys.zeroHint") : undefined}
      onPressIn={() => haptics.playTick()}
      onPress={() => onKeyPress(value)}
      onLongPress={isPlusKey ? () => onKeyPress("+") : undefined}
      style={({ pressed }) => [
        styles.key,
        isDark && styles.darkKey,
        pressed && (isDark ? styles.pressedDarkKey : styles.pressedKey),
        { width: size, height: size },
      ]}
    >
      <Text
        allowFontScaling={false}
        color={isDark ? "textInverse" : "text"}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.48 }}
      >
        {value}
      </Text>
      <Text
        aria-hidden
        allowFontScaling={false}
        variant="label"
        color={isDark ? "textInverseMuted" : "textMuted"}
        style={styles.letters}
      >
        {isPlusKey ? "+" : keyLetters[value]}
      </Text>
    </Pressable>
  )
}
