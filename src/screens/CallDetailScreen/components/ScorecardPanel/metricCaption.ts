import { i18n } from "locales"
import type { CallDetail, Metric } from "services/api"
import { formatMetricTarget, formatMetricValue } from "utils/formatMetric"
import { joinDetails } from "utils/joinDetails"

/** The server scales count targets by the call's length, so their bounds can be fractions. */
function formatCountTarget(metric: Metric): string {
  const targetMin = metric.targetMin && Math.ceil(metric.targetMin)
  const targetMax = metric.targetMax && Math.floor(metric.targetMax)
  return targetMax === 0
    ? i18n.t("callDetail.scorecard.targetNone")
    : formatMetricTarget({ ...metric, targetMin, targetMax })
}

export function getMetricCaption(
  metric: Metric,
  { scorecard, averageOverall }: CallDetail
): string {
  if (metric.value === null) return i18n.t("callDetail.scorecard.noValue")

  if (metric.key === "questionQuality" && scorecard) {
    const { questionCount, openQuestionRatio } = scorecard
    return joinDetails(
      i18n.t("callDetail.scorecard.questions", { count: questionCount }),
      openQuestionRatio !== null &&
        i18n.t("callDetail.scorecard.openShare", {
          share: formatMetricValue("openQuestionRatio", openQuestionRatio),
        })
    )
  }
  if (metric.key === "overall" && averageOverall !== undefined) {
    return i18n.t("callDetail.average.caption", { average: averageOverall })
  }
  const isCount =
    metric.key === "questionCount" || metric.key === "interruptionCount"
  return isCount ? formatCountTarget(metric) : formatMetricTarget(metric)
}
