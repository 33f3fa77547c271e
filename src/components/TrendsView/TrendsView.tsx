import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "components/Card/Card"
import { Sheet } from "components/Sheet/Sheet"
import { Text } from "components/Text/Text"
import type { MetricKey, Trends } from "services/api"
import { formatAverageLabel } from "utils/formatAverageLabel"

import { MetricCard } from "./components/MetricCard"
import { TrendDetail } from "./components/TrendDetail"
import { WeakestMetricCard } from "./components/WeakestMetricCard"
import { styles } from "./styles"

type TrendsViewProps = {
  trends: Trends
  /** Heads the card that names the weakest metric. */
  weakestLabel: string
}

/** The overall chart, the weakest metric, and a card that opens each other metric's chart. */
export function TrendsView({ trends, weakestLabel }: TrendsViewProps) {
  const { t } = useTranslation()
  const [openKey, setOpenKey] = useState<MetricKey>()
  const findTrend = (key?: MetricKey) =>
    trends.metrics.find(({ average }) => average.key === key)
  const overall = findTrend("overall")
  const weakest = findTrend(trends.weakestMetric)
  const openTrend = findTrend(openKey)

  return (
    <View style={styles.content}>
      {overall && (
        <Card>
          <TrendDetail
            label={t("insights.averageOverall")}
            trend={overall}
            trends={trends}
          />
        </Card>
      )}
      <WeakestMetricCard
        label={weakestLabel}
        metric={weakest?.average}
        onPress={() => setOpenKey(trends.weakestMetric)}
      />
      <View style={styles.grid}>
        {trends.metrics
          .filter((trend) => trend !== overall)
          .map((trend) => (
            <MetricCard
              key={trend.average.key}
              trend={trend}
              onPress={() => setOpenKey(trend.average.key)}
            />
          ))}
      </View>
      <Sheet
        isOpen={!!openTrend}
        title={openKey ? formatAverageLabel(openKey) : ""}
        onClose={() => setOpenKey(undefined)}
      >
        {openTrend && (
          <View style={styles.content}>
            <TrendDetail
              label={t("insights.average")}
              trend={openTrend}
              trends={trends}
            />
            <Text>{t(`insights.tips.${openTrend.average.key}`)}</Text>
          </View>
        )}
      </Sheet>
    </View>
  )
}
