import { useEffect } from "react"
import type { ViewProps } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"

import { durationsMs } from "styles/theme"

/** Fades in on mount. Reanimated skips the animation under reduced motion. */
export function FadeIn({ style, ...props }: ViewProps) {
  const opacity = useSharedValue(0)
  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.fade }))
  }, [opacity])
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  return <Animated.View style={[style, fade]} {...props} />
}
