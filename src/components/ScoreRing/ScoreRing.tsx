import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import Svg, { Circle, type CircleProps } from "react-native-svg"

import { Text } from "components/Text/Text"
import type { Band } from "services/api"
import { colors, durationsMs, tones } from "styles/theme"

import { styles } from "./styles"

const radius = 45
const circumference = 2 * Math.PI * radius
const circle = { cx: 50, cy: 50, r: radius, strokeWidth: 9, fill: "none" }

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

function FillingArc({
  strokeDashoffset,
  ...props
}: CircleProps & { strokeDashoffset: number }) {
  const offset = useSharedValue(circumference)
  useEffect(() => {
    offset.set(withTiming(strokeDashoffset, { duration: durationsMs.fill }))
  }, [offset, strokeDashoffset])
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: offset.get(),
  }))

  return <AnimatedCircle {...props} animatedProps={animatedProps} />
}

type ScoreRingProps = {
  score: number
  band: Band
  size?: number
  /** Fills from zero on mount. Leave off in recycled list rows. */
  isAnimated?: boolean
}

export function ScoreRing({
  score,
  band,
  size = 42,
  isAnimated = false,
}: ScoreRingProps) {
  const { t } = useTranslation()
  const Arc = isAnimated ? FillingArc : Circle

  return (
    <View
      accessible
      role="img"
      aria-label={t("common.score", { score, band: t(`common.bands.${band}`) })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...circle} stroke={colors.divider} />
          <Arc
            {...circle}
            stroke={colors[tones[band].fill]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            strokeDashoffset={circumference * (1 - score / 100)}
          />
        </Svg>
      </View>
      <Text
        allowFontScaling={false}
        style={[
          styles.score,
          { fontSize: size * 0.33, lineHeight: size * 0.5 },
        ]}
      >
        {score}
      </Text>
    </View>
  )
}
