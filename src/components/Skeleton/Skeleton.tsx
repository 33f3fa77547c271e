import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

import { durationsMs, radii, sizes } from "styles/theme"

import { styles } from "./styles"

type SkeletonProps = { children: ReactNode; style?: StyleProp<ViewStyle> }

/** Pulses its `SkeletonBlock`s together and announces them as one loading element. */
export function Skeleton({ children, style }: SkeletonProps) {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: durationsMs.pulse }), -1, true)
    )
  }, [opacity])
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.states.loading")}
      style={[styles.skeleton, style, pulse]}
    >
      {children}
    </Animated.View>
  )
}

type SkeletonBlockProps = {
  width?: DimensionValue
  height?: number
  radius?: number
  style?: StyleProp<ViewStyle>
}

export function SkeletonBlock({
  width = "100%",
  height = 12,
  radius = radii.tag,
  style,
}: SkeletonBlockProps) {
  return (
    <View
      style={[styles.block, { width, height, borderRadius: radius }, style]}
    />
  )
}

type SkeletonRowsProps = {
  rowCount?: number
  hasAvatar?: boolean
  style?: StyleProp<ViewStyle>
}

/** The skeleton of a list of two-line rows, with gutters. */
export function SkeletonRows({
  rowCount = 8,
  hasAvatar = true,
  style,
}: SkeletonRowsProps) {
  return (
    <Skeleton style={[styles.rows, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasAvatar && (
            <SkeletonBlock
              width={sizes.avatar}
              height={sizes.avatar}
              radius={radii.round}
            />
          )}
          <View style={styles.rowText}>
            <SkeletonBlock width={index % 2 === 0 ? "55%" : "42%"} />
            <SkeletonBlock width="30%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  )
}
