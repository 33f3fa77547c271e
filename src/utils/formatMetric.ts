import { i18n } from "locales"
import type { Metric, MetricKey } from "services/api"

import { formatTimestamp } from "./formatDuration"

const missingValue = "–"

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10
}

function formatMetricNumber(key: MetricKey, value: number): string {
  switch (key) {
    case "talkRatio":
    case "openQuestionRatio":
      return String(Math.round(value * 100))
    case "longestMonologueSec":
      return formatTimestamp(Math.round(value) * 1000)
    case "responseLatencyMs":
      return String(roundToTenth(value / 1000))
    case "questionCount":
    case "interruptionCount":
      return String(roundToTenth(value))
    default:
      return String(Math.round(value))
  }
}

/** A value with its unit: "60%", "2:08", "152 wpm", "0.8 s", or "–" for null. */
export function formatMetricValue(
  key: MetricKey,
  value: number | null | undefined
): string {
  if (value === null || value === undefined) return missingValue

  const number = formatMetricNumber(key, value)
  switch (key) {
    case "talkRatio":
    case "openQuestionRatio":
      return `${number}%`
    case "repWordsPerMinute":
      return i18n.t("common.units.wordsPerMinute", { value: number })
    case "responseLatencyMs":
      return i18n.t("common.units.seconds", { value: number })
    default:
      return number
  }
}

/** "Aim for 35–55%". A bound at the end of the scale is left out. */
export function formatMetricTarget({
  key,
  targetMin = 0,
  scaleMax,
  targetMax = scaleMax,
}: Metric): string {
  const max = formatMetricValue(key, targetMax)
  if (targetMin === 0) return i18n.t("common.target.atMost", { max })
  if (targetMax >= scaleMax) {
    return i18n.t("common.target.atLeast", {
      min: formatMetricValue(key, targetMin),
    })
  }
  return i18n.t("common.target.between", {
    min: formatMetricNumber(key, targetMin),
    max,
  })
}
