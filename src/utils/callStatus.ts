import { i18n } from "locales"
import type { Call, CallStatus } from "services/api"
import type { Tone } from "styles/theme"

export const callStatusTones: Record<CallStatus, Tone> = {
  active: "accent",
  processing: "accent",
  ready: "good",
  too_short: "neutral",
  failed: "poor",
  unanswered: "neutral",
  not_recorded: "neutral",
}

/** The status, or its cause for an unanswered call and a voicemail. */
export function getCallStatusLabel({
  status,
  endReason,
  outcome,
}: Call): string {
  if (status === "unanswered" && endReason)
    return i18n.t(`common.endReasons.${endReason}`)
  if (status === "too_short" && outcome === "voicemail")
    return i18n.t("common.outcomes.voicemail")
  return i18n.t(`common.callStatuses.${status}`)
}
