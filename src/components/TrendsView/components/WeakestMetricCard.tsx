import CircleCheck from "lucide-react-native/icons/circle-check"
import { useTranslation } from "react-i18next"

import { Card } from "components/Card/Card"
import { Notice } from "components/Notice/Notice"
import { Text } from "components/Text/Text"
import type { Metric } from "services/api"
import { formatAverageLabel } from "utils/formatAverageLabel"
import { formatMetricTarget, formatMetricValue } from "utils/formatMetric"
import { joinDetails } from "utils/joinDetails"

import { styles } from "../styles"

type WeakestMetricCardProps = {
  label: string
  /** Undefined when every metric is on target. */
  metric?: Metric
  onPress: () => void
}

export function WeakestMetricCard({
  label,
  metric,
  onPress,
}: WeakestMetricCardProps) {
  const { t } = useTranslation()
  if (!metric) {
    return (
      <Notice
        tone="good"
        icon={CircleCheck}
        message={t("insights.allOnTarget")}
      />
    )
  }

  return (
    <Card tone="accent" style={styles.weakestCard} onPress={onPress}>
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Text variant="heading">{formatAverageLabel(metric.key)}</Text>
      <Text>{t(`insights.tips.${metric.key}`)}</Text>
      <Text variant="caption" color="textMuted">
        {joinDetails(
          formatMetricValue(metric.key, metric.value),
          formatMetricTarget(metric)
        )}
      </Text>
    </Card>
  )
}
