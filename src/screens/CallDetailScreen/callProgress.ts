import { differenceInMinutes } from "date-fns/differenceInMinutes"

import type { Call, CallDetail } from "services/api"

const justEndedMinutes = 10

export type Panel =
  "overview" | "feedback" | "scorecard" | "summary" | "transcript"

export function hasTranscript({ state, failureReason }: Call): boolean {
  return (
    state === "analysing" ||
    state === "ready" ||
    state === "too_short" ||
    failureReason === "analysis_failed"
  )
}

/** True while the rep is likely to be working through a list of calls. */
export function hasJustEnded({ endedAt }: Call): boolean {
  return (
    !!endedAt && differenceInMinutes(Date.now(), endedAt) < justEndedMinutes
  )
}

/** The panels that have content, or will have once processing ends. */
export function getPanels({ call, metrics }: CallDetail): [Panel, ...Panel[]] {
  if (call.status === "ready" || call.status === "processing") {
    return ["feedback", "scorecard", "summary", "transcript"]
  }
  if (!hasTranscript(call)) return ["overview"]
  return call.status === "failed" && metrics.length > 0
    ? ["overview", "scorecard", "transcript"]
    : ["overview", "transcript"]
}
