import { i18n } from "locales"
import type { MetricKey } from "services/api"

/** The name of a metric's average, in which the two counts are rates. */
export function formatAverageLabel(key: MetricKey): string {
  const label = i18n.t(`common.metrics.${key}`)
  return key === "questionCount" || key === "interruptionCount"
    ? i18n.t("insights.perTenMinutes", { label })
    : label
}
