import TrendingDown from "lucide-react-native/icons/trending-down"
import TrendingUp from "lucide-react-native/icons/trending-up"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import type { MetricKey, MetricTrend, Trends } from "services/api"
import { formatMetricTarget, formatMetricValue } from "utils/formatMetric"

import { styles } from "../styles"
import { TrendChart } from "./TrendChart"

type TrendDetailProps = { label: string; trend: MetricTrend; trends: Trends }

export function TrendDetail({ label, trend, trends }: TrendDetailProps) {
  const { t } = useTranslation()
  const { average, change, points } = trend

  return (
    <View style={styles.detail}>
      <View style={styles.row}>
        <Text variant="small" color="textMuted">
          {label}
        </Text>
        {change !== undefined && (
          <ChangeTag metricKey={average.key} change={change} />
        )}
      </View>
      <Text variant="display">
        {formatMetricValue(average.key, average.value)}
      </Text>
      {points.length > 0 ? (
        <TrendChart
          trend={trend}
          startDate={trends.startDate}
          endDate={trends.endDate}
        />
      ) : (
        <Text color="textMuted">{t("insights.noValues")}</Text>
      )}
      <View style={styles.row}>
        <View style={styles.legend}>
          <View style={styles.legendSwatch} />
          <Text variant="caption" color="textMuted">
            {formatMetricTarget(average)}
          </Text>
        </View>
        <Text variant="caption" color="textMuted">
          {t("insights.callCount", { count: trends.callCount })}
        </Text>
      </View>
    </View>
  )
}

function ChangeTag({
  metricKey,
  change,
}: {
  metricKey: MetricKey
  change: number
}) {
  const { t } = useTranslation()
  const value = formatMetricValue(metricKey, Math.abs(change))
  if (value === formatMetricValue(metricKey, 0)) {
    return <Tag label={t("insights.noChange")} tone="neutral" />
  }

  const isUp = change > 0
  // A rise is not good in every metric, so only the overall score gets a color.
  const overallTone = isUp ? "good" : "warn"
  return (
    <View
      accessible
      role="img"
      aria-label={t(isUp ? "insights.changeUp" : "insights.changeDown", {
        value,
      })}
    >
      <Tag
        label={t("insights.change", { value })}
        icon={isUp ? TrendingUp : TrendingDown}
        tone={metricKey === "overall" ? overallTone : "neutral"}
      />
    </View>
  )
}
