import type { Analysis } from "services/api"

export function getFollowUpText(analysis: Analysis): string {
  return analysis.followUpEdited ?? analysis.followUpDraft
}
