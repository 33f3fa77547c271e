import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import type { Metric } from "services/api"
import { colors, tones } from "styles/theme"
import { formatMetricValue } from "utils/formatMetric"

import { styles } from "./styles"

function toPercentage(value: number, scaleMax: number) {
  return `${Math.min(value / scaleMax, 1) * 100}%` as const
}

export function MetricRow({
  metric,
  caption,
}: {
  metric: Metric
  caption: string
}) {
  const { t } = useTranslation()
  const {
    key,
    value,
    band,
    scaleMax,
    targetMin = 0,
    targetMax = scaleMax,
  } = metric
  const name = t(`common.metrics.${key}`)
  const valueText = formatMetricValue(key, value)
  const bandText = band && t(`common.bands.${band}`)

  return (
    <View
      accessible
      role="group"
      aria-label={[name, valueText, bandText, caption]
        .filter(Boolean)
        .join(", ")}
      style={styles.metric}
    >
      <View style={styles.metricHeader}>
        <Text variant="bodyStrong" style={styles.metricName}>
          {name}
        </Text>
        <View style={styles.metricResult}>
          <Text variant="heading" style={styles.metricValue}>
            {valueText}
          </Text>
          {bandText && <Tag label={bandText} tone={band} />}
        </View>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.targetRange,
            {
              left: toPercentage(targetMin, scaleMax),
              right: toPercentage(Math.max(scaleMax - targetMax, 0), scaleMax),
            },
          ]}
        />
        {value !== null && (
          <View style={styles.markerRail}>
            <View
              style={[
                styles.marker,
                {
                  left: toPercentage(value, scaleMax),
                  backgroundColor: colors[tones[band ?? "neutral"].fill],
                },
              ]}
            />
          </View>
        )}
      </View>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </View>
  )
}
