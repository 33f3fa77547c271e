import Info from "lucide-react-native/icons/info"
import { useTranslation } from "react-i18next"

import { Notice } from "components/Notice/Notice"
import { ScrollContent } from "components/Screen/Screen"
import type { CallDetail, MetricKey } from "services/api"

import { CoverageTags } from "./CoverageTags"
import { getMetricCaption } from "./metricCaption"
import { MetricRow } from "./MetricRow"
import { styles } from "./styles"

const primaryMetrics: MetricKey[] = [
  "talkRatio",
  "questionQuality",
  "commitmentLanguage",
  "longestMonologueSec",
]
const secondaryMetrics: MetricKey[] = [
  "repWordsPerMinute",
  "questionCount",
  "openQuestionRatio",
  "interruptionCount",
  "responseLatencyMs",
  "overall",
]

type ScorecardPanelProps = {
  detail: CallDetail
  onOpenTimestamp: (startMs: number) => void
}

export function ScorecardPanel({
  detail,
  onOpenTimestamp,
}: ScorecardPanelProps) {
  const { t } = useTranslation()
  const { call, analysis, metrics } = detail

  function renderMetric(key: MetricKey) {
    const metric = metrics.find((candidate) => candidate.key === key)
    return (
      metric && (
        <MetricRow
          key={key}
          metric={metric}
          caption={getMetricCaption(metric, detail)}
        />
      )
    )
  }

  return (
    <ScrollContent>
      {!analysis && (
        <Notice
          tone="accent"
          icon={Info}
          message={t("callDetail.scorecard.pending")}
          style={styles.notice}
        />
      )}
      {primaryMetrics.map(renderMetric)}
      {analysis && (
        <CoverageTags
          methodology={call.methodology}
          coverage={analysis.coverage}
          onOpenTimestamp={onOpenTimestamp}
        />
      )}
      {secondaryMetrics.map(renderMetric)}
    </ScrollContent>
  )
}
