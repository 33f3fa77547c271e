import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg, { Circle, Path, Rect } from "react-native-svg"

import { colors } from "styles/theme"

export function Logo({ size = 64 }: { size?: number }) {
  const { t } = useTranslation()

  return (
    <View accessible role="img" aria-label={t("common.appName")}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={20} fill={colors.accent} />
        <Circle
          cx={32}
          cy={32}
          r={19}
          fill="none"
          stroke={colors.textInverse}
          strokeWidth={3.5}
        />
        <Path
          d="M25 29v6M32 24v16M39 28v8"
          stroke={colors.textInverse}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  )
}
