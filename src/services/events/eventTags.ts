import type { Event } from "services/api"
import { tagTypes, type Tag } from "services/api/baseApi"
import {
  callDeletionTags,
  callSummaryTags,
  contactTags,
  getCallTag,
  getTranscriptTag,
  teamTags,
} from "services/api/tags"

/** Returns the tags of the data that `event` makes stale. */
export function getStaleTags({ type, callId, contactId }: Event): Tag[] {
  switch (type) {
    case "connected":
      // Any event can have been missed while the socket was closed.
      return [...tagTypes]
    case "call_updated":
      return [getCallTag(callId), "CallList", "Brief", "Insights"]
    case "call_ready":
      // The analysis tags the objections in the transcript.
      return [getCallTag(callId), getTranscriptTag(callId), ...callSummaryTags]
    case "call_deleted":
      return [getCallTag(callId), ...callDeletionTags]
    case "contacts_updated":
      return contactTags
    case "disc_updated":
      return [{ type: "DiscProfile", id: contactId }, "Brief"]
    case "user_updated":
      return ["User"]
    case "team_updated":
      return teamTags
    default:
      return []
  }
}
