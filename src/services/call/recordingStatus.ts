import type { Call } from "services/api"

type RecordingStatus =
  "notStarted" | "awaitingNotice" | "noticePlaying" | "recording" | "discarded"

/** Derives the recording indicator from the server's state alone. */
export function getRecordingStatus(call: Call): RecordingStatus {
  switch (call.recordingState) {
    case "recording":
      return "recording"
    case "notice_playing":
      return "noticePlaying"
    case "discarded":
      return "discarded"
    case "off":
      // A switchboard cannot consent, so the rep starts the notice.
      return call.state === "live" && call.extension
        ? "awaitingNotice"
        : "notStarted"
  }
}
