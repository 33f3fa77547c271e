import type { Page } from "@playwright/test"

import type { CallDetail } from "services/api"
import { buildLongTranscript } from "test/support/callFixtures"
import {
  callWithoutContact,
  clickButton,
  clickTab,
  createAccount,
  expect,
  getButton,
  hangUp,
  scriptNumbers,
  test,
  waitUntilRecording,
  type PreviewApp,
} from "test/support/playwright"

async function getPlaybackSeconds(page: Page) {
  return Number(await page.getByRole("slider").getAttribute("aria-valuenow"))
}

/** Dials from the Keypad and hangs up, which leads to Call Detail. */
async function completeCall(app: PreviewApp, page: Page, phoneE164: string) {
  await app.launch(await createAccount())
  await clickTab(page, "Keypad")
  await callWithoutContact(page, phoneE164)
  await waitUntilRecording(page)
  await hangUp(page)
}

/** Places a call through the API and opens it. */
async function openCall(app: PreviewApp, phoneE164?: string) {
  const account = await createAccount()
  const { call } = await account.placeCall({ phoneE164 })
  await app.launch(account)
  await app.openScreen("CallDetail", { callId: call.id })
  return { account, callId: call.id }
}

test("acceptance 3: a 3-minute call shows Processing, then four filled panels", async ({
  app,
  page,
}) => {
  await completeCall(app, page, scriptNumbers.discovery)

  await expect(page.getByRole("heading", { name: "Processing" })).toBeVisible()
  await expect(page.getByText("Focus for next call")).toBeVisible()
  await expect(getButton(page, /^Play from/).first()).toBeVisible()
  await clickTab(page, "Scorecard")
  await expect(page.getByLabel(/^Question quality, \d+/)).toBeVisible()
  await clickTab(page, "Summary")
  await expect(page.getByText(/^Hi\b/)).toBeVisible()
  await clickTab(page, "Transcript")
  await expect(getButton(page, /^You 0:/).first()).toBeVisible()
  await expect(getButton(page, /^Contact 0:/).first()).toBeVisible()
})

test("acceptance 4: a call with 15 s of speech is too short and has no scorecard", async ({
  app,
  page,
}) => {
  await completeCall(app, page, scriptNumbers.tooShort)

  await expect(page.getByText("Too short to score")).toBeVisible()
  await expect(page.getByRole("tab", { name: "Scorecard" })).toBeHidden()
})

test("acceptance 5: 60 s of the rep and 40 s of the contact is 60% in the warn band", async ({
  app,
  page,
}) => {
  await openCall(app, scriptNumbers.talkRatio)

  await clickTab(page, "Scorecard")

  await expect(page.getByLabel(/^Talk-to-listen, 60%, Watch/)).toBeVisible()
})

test("acceptance 6: “that's too expensive” is a price objection with a response", async ({
  app,
  page,
}) => {
  await openCall(app, scriptNumbers.priceObjection)

  await expect(page.getByText("Price", { exact: true })).toBeVisible()
  await expect(page.getByText(/^“.*that's too expensive/i)).toBeVisible()
  await expect(page.getByText(/^Try: “.+”$/)).toBeVisible()
})

test("acceptance 9: a follow-up edited offline persists after the sync", async ({
  app,
  page,
}) => {
  const expected = "Hi Dana, the pilot plan is attached."
  const { account, callId } = await openCall(app)
  await clickTab(page, "Summary")
  await app.setOffline(true)
  await clickButton(page, "Edit")
  await page.getByRole("textbox", { name: "Message" }).fill(expected)
  await clickButton(page, "Save")
  await expect(page.getByText("Saved, will sync")).toBeVisible()

  await app.setOffline(false)

  await expect(page.getByText("Edited", { exact: true })).toBeVisible()
  await expect(page.getByText(expected)).toBeVisible()
  const { analysis } = await account.send<CallDetail>(`GET /calls/${callId}`)
  expect(analysis?.followUpEdited).toBe(expected)
})

test("acceptance 12: a failing Analyst ends in failed with Retry analysis", async ({
  app,
  page,
}) => {
  await completeCall(app, page, scriptNumbers.failingAnalyst)

  await expect(page.getByText("Analysis failed")).toBeVisible()
  await expect(getButton(page, "Retry analysis")).toBeVisible()
})

test("a refused audio address is renewed, and playback starts at the timestamp", async ({
  app,
  page,
}) => {
  const { callId } = await openCall(app)
  await page.route(
    /\/audio-address$/,
    (route) =>
      route.fulfill({
        json: { path: `/v1/calls/${callId}/audio?token=expired` },
        headers: { "Access-Control-Allow-Origin": "*" },
      }),
    { times: 1 }
  )

  await getButton(page, /^Play from/)
    .last()
    .click()

  const startSeconds = await getPlaybackSeconds(page)
  expect(startSeconds).toBeGreaterThan(60)
  await expect
    .poll(() => getPlaybackSeconds(page))
    .toBeGreaterThan(startSeconds + 1)
})

test("a press on the seek bar scrolls the transcript to that position", async ({
  app,
  page,
}) => {
  await openCall(app)
  await clickTab(page, "Transcript")

  await page.getByRole("slider").click()

  // The middle of the script is 1:30, inside the segment that starts at 1:19.
  await expect(page.getByTestId("active-segment")).toContainText("1:19")
  await expect(page.getByTestId("active-segment")).toBeInViewport()
})

test("a two-hour transcript opens at a late segment with fewer than 60 rows mounted", async ({
  app,
  page,
}) => {
  await app.stubResponse("GET /calls/:callId/transcript", buildLongTranscript())
  const { callId } = await openCall(app)

  await app.openScreen("CallDetail", { callId, startMs: 6_000_000 })

  await expect(page.getByText("Sentence 2000.")).toBeInViewport()
  expect(await page.getByText(/^Sentence/).count()).toBeLessThan(60)
})

test("a ticked next step survives a restart", async ({ app, page }) => {
  const { account, callId } = await openCall(app)
  await page.getByRole("checkbox").first().click()
  await expect
    .poll(
      async () =>
        (await account.send<CallDetail>(`GET /calls/${callId}`)).analysis
          ?.nextSteps[0]?.completedAt
    )
    .toBeDefined()

  await page.reload()
  await app.openScreen("CallDetail", { callId })

  await expect(page.getByRole("checkbox").first()).toBeChecked()
})

test("an outcome survives a restart", async ({ app, page }) => {
  const { account, callId } = await openCall(app)
  await page.getByRole("radio", { name: "Follow up" }).click()
  await expect
    .poll(() => account.send(`GET /calls/${callId}`))
    .toMatchObject({ call: { outcome: "follow_up" } })

  await page.reload()
  await app.openScreen("CallDetail", { callId })

  await expect(page.getByRole("radio", { name: "Follow up" })).toBeChecked()
})
