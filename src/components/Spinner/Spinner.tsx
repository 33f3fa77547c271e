import LoaderCircle from "lucide-react-native/icons/loader-circle"
import { useEffect } from "react"
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

import { Icon } from "components/Icon/Icon"
import { durationsMs, type ColorName } from "styles/theme"

type SpinnerProps = { size?: number; color?: ColorName }

export function Spinner({ size, color = "accent" }: SpinnerProps) {
  const degrees = useSharedValue(0)
  useEffect(() => {
    degrees.set(
      withRepeat(
        withTiming(360, { duration: durationsMs.pulse, easing: Easing.linear }),
        -1
      )
    )
  }, [degrees])
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }))

  return (
    <Animated.View style={rotation}>
      <Icon glyph={LoaderCircle} size={size} color={color} />
    </Animated.View>
  )
}
