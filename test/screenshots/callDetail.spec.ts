import type { CallDetail } from "services/api"

import {
  buildReadyDetail,
  buildTranscript,
  buildUnscoredDetail,
} from "test/support/callFixtures"
import { buildContact, createId } from "test/support/fixtures"
import {
  captureScreen,
  clickTab,
  createAccount,
  expect,
  test,
  type PreviewApp,
} from "test/support/playwright"

async function openDetail(app: PreviewApp, detail: CallDetail) {
  await app.stubResponse("GET /calls/:callId", detail)
  await app.openScreen("CallDetail", { callId: detail.call.id })
}

test.beforeEach(async ({ app }) => {
  await app.stubResponse("GET /calls/:callId/transcript", buildTranscript())
  await app.launch(await createAccount())
})

test("Call Detail panels", async ({ app, page }) => {
  const detail = buildReadyDetail({ startedAt: new Date().toISOString() })
  await openDetail(app, detail)
  await captureScreen(page, "call-feedback")
  await clickTab(page, "Scorecard")
  await captureScreen(page, "call-scorecard")
  await page.getByText("Overall score").scrollIntoViewIfNeeded()
  await captureScreen(page, "call-scorecard-end")
  await clickTab(page, "Summary")
  await captureScreen(page, "call-summary")

  await app.openScreen("CallDetail", {
    callId: detail.call.id,
    startMs: 341_000,
  })
  await captureScreen(page, "call-transcript")
  await page.getByRole("searchbox", { name: "Find in transcript" }).fill("cfo")
  await captureScreen(page, "call-transcript-find")
  await page.getByRole("button", { name: "Actions for Dana at 5:41" }).click()
  await captureScreen(page, "call-segment-menu")
})

test("Call Detail actions", async ({ app, page }) => {
  const contact = buildContact({
    name: "Maximiliana Alexandrina Featherstonehaugh-Cholmondeley of Northumberland and Kent",
    company: "Consolidated Intercontinental Freight and Warehousing",
  })
  await openDetail(
    app,
    buildReadyDetail({
      contact,
      endedAt: new Date().toISOString(),
      outcome: "follow_up",
    })
  )
  await captureScreen(page, "call-just-ended-long-text")
  await page.getByRole("button", { name: "Call actions" }).click()
  await captureScreen(page, "call-menu")
  await page.getByRole("button", { name: "Delete call" }).click()
  await captureScreen(page, "call-delete")
})

test("Call Detail follow-up", async ({ app, page }) => {
  const detail = buildReadyDetail()
  await openDetail(app, detail)
  await clickTab(page, "Summary")
  await app.setOffline(true)
  await page.getByRole("button", { name: "Edit" }).click()
  await captureScreen(page, "follow-up-edit")
  await page.getByRole("textbox").fill("Hi Dana, the breakdown is attached.")
  await page.getByRole("button", { name: "Save" }).click()
  await captureScreen(page, "follow-up-pending")

  await app.stubResponse(
    "PUT /calls/:callId/follow-up",
    { code: "follow_up_conflict", message: "stub" },
    409
  )
  await app.stubResponse("GET /calls/:callId", {
    ...detail,
    analysis: {
      ...detail.analysis,
      followUpEdited: "Hi Dana, see you on Tuesday.",
    },
  })
  await app.setOffline(false)
  await expect(page.getByText("From your other device")).toBeVisible()
  await captureScreen(page, "follow-up-conflict")

  await app.stubResponse(
    "PUT /calls/:callId/follow-up",
    { code: "invalid_input", message: "stub" },
    400
  )
  await page.getByRole("button", { name: "Keep this phone’s text" }).click()
  await expect(page.getByText("Discard my edit")).toBeVisible()
  await captureScreen(page, "follow-up-rejected")
})

test("Call Detail without feedback", async ({ app, page }) => {
  const now = new Date().toISOString()
  const answered = { startedAt: now, answeredAt: now, endedAt: now }
  const audio = { audioStatus: "ready", audioDurationMs: 756_000 } as const
  const details = {
    processing: buildUnscoredDetail(
      { ...answered, state: "analysing", status: "processing" },
      { audioStatus: "preparing" }
    ),
    unanswered: buildUnscoredDetail({
      state: "ended",
      status: "unanswered",
      endReason: "no_answer",
      durationSec: 0,
      contact: undefined,
    }),
    "not-recorded": buildUnscoredDetail({
      ...answered,
      state: "ended",
      status: "not_recorded",
      recordingState: "discarded",
    }),
    "too-short": buildUnscoredDetail(
      { ...answered, state: "too_short", status: "too_short", durationSec: 18 },
      audio
    ),
    voicemail: buildUnscoredDetail(
      {
        ...answered,
        state: "too_short",
        status: "too_short",
        outcome: "voicemail",
      },
      audio
    ),
    "no-notice": buildUnscoredDetail({
      state: "failed",
      status: "failed",
      failureReason: "no_consent_notice",
    }),
    failed: buildUnscoredDetail(
      {
        ...answered,
        state: "failed",
        status: "failed",
        failureReason: "analysis_failed",
      },
      { ...audio, canRetryAnalysis: true }
    ),
  }
  for (const [name, detail] of Object.entries(details)) {
    await openDetail(app, detail)
    await captureScreen(page, `call-${name}`, {
      isLoading: name === "processing",
    })
  }
})

test("Call Detail without data", async ({ app, page }) => {
  await app.openScreen("CallDetail", { callId: createId() })
  await captureScreen(page, "call-deleted")
  await app.holdRequests("GET /calls/:callId")
  await app.openScreen("CallDetail", { callId: createId() })
  await captureScreen(page, "call-loading", { isLoading: true })
  await app.failRequests("GET /calls/:callId")
  await app.openScreen("CallDetail", { callId: createId() })
  await captureScreen(page, "call-error")
  await app.setOffline(true)
  await app.openScreen("CallDetail", { callId: createId() })
  await captureScreen(page, "call-offline")
})

test("Call Detail without a transcript", async ({ app, page }) => {
  await app.failRequests("GET /calls/:callId/transcript")
  await openDetail(app, buildReadyDetail())
  await clickTab(page, "Transcript")
  await captureScreen(page, "call-transcript-error")

  await app.holdRequests("GET /calls/:callId/transcript")
  await openDetail(app, buildReadyDetail())
  await clickTab(page, "Transcript")
  await captureScreen(page, "call-transcript-loading", { isLoading: true })
})
