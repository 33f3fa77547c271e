import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

import { styles } from "./styles"

const pulseMs = 480
const dotDelaysMs = [0, 160, 320]

function Dot({ delayMs }: { delayMs: number }) {
  const opacity = useSharedValue(0.3)
  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: pulseMs }), -1, true)
    opacity.set(withDelay(delayMs, pulse))
  }, [opacity, delayMs])
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  return <Animated.View style={[styles.dot, fade]} />
}

export function TypingIndicator() {
  const { t } = useTranslation()

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("coach.typing")}
      style={[styles.bubble, styles.answer, styles.dots]}
    >
      {dotDelaysMs.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  )
}
