import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Svg, { Polyline } from "react-native-svg"

import { Card } from "components/Card/Card"
import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import { useFontScale } from "hooks/useFontScale"
import type { MetricTrend } from "services/api"
import { colors } from "styles/theme"
import { formatAverageLabel } from "utils/formatAverageLabel"
import { formatMetricValue } from "utils/formatMetric"

import { styles } from "../styles"

const sparklineHeight = 26
// Two cards fit a row at 320 points, and one with large text.
const minWidth = 130

export function MetricCard({
  trend,
  onPress,
}: {
  trend: MetricTrend
  onPress: () => void
}) {
  const { t } = useTranslation()
  const { key, value, band } = trend.average
  const flexBasis = minWidth * useFontScale()

  return (
    <Card style={[styles.metricCard, { flexBasis }]} onPress={onPress}>
      <Text variant="caption" color="textMuted" style={styles.metricLabel}>
        {formatAverageLabel(key)}
      </Text>
      <View style={styles.row}>
        <Text variant="subtitle">{formatMetricValue(key, value)}</Text>
        {band && <Tag label={t(`common.bands.${band}`)} tone={band} />}
      </View>
      <Sparkline values={trend.points.map((point) => point.value)} />
    </Card>
  )
}

/** The shape of the days that have calls, without axes. */
function Sparkline({ values }: { values: number[] }) {
  const middle = (Math.max(...values) + Math.min(...values)) / 2
  const range = Math.max(...values) - Math.min(...values) || 1
  const points = values.map(
    (value, index) => `${index},${(middle - value) / range}`
  )

  return (
    <Svg
      aria-hidden
      width="100%"
      height={sparklineHeight}
      viewBox={`0 -0.6 ${Math.max(1, values.length - 1)} 1.2`}
      preserveAspectRatio="none"
    >
      <Polyline
        points={points.join(" ")}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  )
}
