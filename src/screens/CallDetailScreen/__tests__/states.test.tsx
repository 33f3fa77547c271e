import { act, screen } from "@testing-library/react-native"

import { navigationRef } from "navigation/navigationRef"
import {
  buildReadyDetail,
  buildUnscoredDetail,
} from "test/support/callFixtures"
import { refuseRequest } from "test/support/fakeServer"
import { pressControl } from "test/support/formActions"
import { renderCallDetail } from "test/support/renderCallDetail"
import {
  advanceTime,
  getCurrentRoute,
  renderScreen,
} from "test/support/renderScreen"

test("acceptance 3: Processing becomes four filled panels on the call_ready event", async () => {
  const detail = buildUnscoredDetail({
    state: "transcribing",
    status: "processing",
  })
  const callId = detail.call.id
  const { server } = await renderCallDetail(detail)
  expect(screen.getByRole("heading", { name: "Processing" })).toBeOnTheScreen()

  server.setHandlers({ "GET /calls/:callId": buildReadyDetail({ id: callId }) })
  act(() => server.sendEvent({ type: "call_ready", callId }))
  await advanceTime()

  expect(screen.getByText(/Ask what the problem costs/)).toBeOnTheScreen()
  await pressControl("Scorecard", "tab")
  expect(screen.getByText("Question quality")).toBeOnTheScreen()
  await pressControl("Summary", "tab")
  expect(screen.getByText(/Does Tuesday at 10/)).toBeOnTheScreen()
  await pressControl("Transcript", "tab")
  expect(screen.getByText(/Thanks for making the time/)).toBeOnTheScreen()
})

test("an analysing call already shows its computed metrics and transcript", async () => {
  const metrics = buildReadyDetail().metrics.filter(
    ({ key }) => key === "talkRatio"
  )
  await renderCallDetail(
    buildUnscoredDetail(
      { state: "analysing", status: "processing" },
      { metrics }
    )
  )

  await pressControl("Scorecard", "tab")
  expect(screen.getByText("60%")).toBeOnTheScreen()
  await pressControl("Transcript", "tab")
  expect(screen.getByText(/Thanks for making the time/)).toBeOnTheScreen()
})

test("acceptance 4: a too_short call has a transcript and no scorecard", async () => {
  await renderCallDetail(
    buildUnscoredDetail({ state: "too_short", status: "too_short" })
  )

  expect(screen.getByText("Too short to score")).toBeOnTheScreen()
  expect(screen.getByRole("tab", { name: "Transcript" })).toBeOnTheScreen()
  expect(screen.queryByRole("tab", { name: "Scorecard" })).toBeNull()
})

test("acceptance 12: a failed analysis offers Retry analysis, which returns to Processing", async () => {
  const detail = buildUnscoredDetail(
    { state: "failed", status: "failed", failureReason: "analysis_failed" },
    { canRetryAnalysis: true }
  )
  const retried = buildUnscoredDetail({
    id: detail.call.id,
    state: "analysing",
    status: "processing",
  })
  const { server } = await renderCallDetail(detail)
  server.setHandlers({
    "POST /calls/:callId/retry-analysis": retried.call,
    "GET /calls/:callId": retried,
  })

  await pressControl("Retry analysis")

  expect(screen.getByText("Writing your feedback")).toBeOnTheScreen()
})

test.each([
  [{ status: "unanswered", endReason: "busy" }, "The line was busy"],
  [
    { status: "not_recorded", recordingState: "discarded" },
    "Recording discarded",
  ],
  [{ status: "too_short", outcome: "voicemail" }, "You reached voicemail"],
  [
    { status: "failed", failureReason: "no_consent_notice" },
    "The recording notice didn’t play",
  ],
] as const)(
  "a call with %j explains itself and offers no retry",
  async (fields, expected) => {
    await renderCallDetail(buildUnscoredDetail({ state: "ended", ...fields }))

    expect(screen.getByRole("heading", { name: expected })).toBeOnTheScreen()
    expect(screen.queryByText("Retry analysis")).toBeNull()
  }
)

test("a not_found response replaces a loaded call with the deleted state", async () => {
  const detail = buildReadyDetail()
  const { server } = await renderCallDetail(detail)

  server.setHandlers({ "GET /calls/:callId": refuseRequest(404, "not_found") })
  act(() => server.sendEvent({ type: "call_deleted", callId: detail.call.id }))
  await advanceTime()

  expect(screen.getByText("This call was deleted")).toBeOnTheScreen()
})

test("Processing ends by polling when no event arrives", async () => {
  const detail = buildUnscoredDetail({
    state: "analysing",
    status: "processing",
  })
  const { server } = await renderCallDetail(detail)
  server.setHandlers({
    "GET /calls/:callId": buildReadyDetail({ id: detail.call.id }),
  })

  await advanceTime(10_000)

  expect(screen.getByText("Focus for next call")).toBeOnTheScreen()
})

test.each([
  ["Contacts", "Contacts"],
  ["Calls", "Keypad"],
] as const)("Next call above %s opens %s", async (origin, expected) => {
  const detail = buildUnscoredDetail({ state: "ended", status: "unanswered" })
  await renderScreen(origin, { handlers: { "GET /calls/:callId": detail } })
  act(() => navigationRef.navigate("CallDetail", { callId: detail.call.id }))
  await advanceTime()

  await pressControl("Next call")

  expect(getCurrentRoute().name).toBe(expected)
})
