import type { Page } from "@playwright/test"

import type { ActiveCall, Call } from "services/api"
import { longName } from "test/support/fixtures"
import {
  captureScreen,
  clickButton,
  createAccount,
  expect,
  pressCall,
  scriptNumbers,
  test,
  waitUntilRecording,
  type Account,
  type PreviewApp,
} from "test/support/playwright"

const enterNumber = (page: Page, number: string) =>
  page.getByRole("textbox", { name: "Phone number" }).fill(number)

async function captureWhenVisible(
  page: Page,
  text: string | RegExp,
  name: string
) {
  await expect(
    page.getByText(text).filter({ visible: true }).first()
  ).toBeVisible()
  await captureScreen(page, name)
}

async function openKeypad(app: PreviewApp, account: Account) {
  await app.launch(account)
  await app.openScreen("Keypad")
}

/** Starts a call, and returns a function that overrides its reported state. */
async function startCall(page: Page, app: PreviewApp, name = "Dana Whitfield") {
  const account = await createAccount()
  await account.createContact({ name })
  await openKeypad(app, account)
  await pressCall(page, scriptNumbers.discovery)
  await waitUntilRecording(page)
  const { call } = await account.send<ActiveCall>("GET /active-call")
  const overrideCall = (fields: Partial<Call>) =>
    app.stubResponse("GET /active-call", { call: { ...call, ...fields } })
  return { callId: call?.id, overrideCall }
}

test("Keypad numbers", async ({ page, app }) => {
  const account = await createAccount()
  const contact = await account.createContact()
  await account.placeCall({ contactId: contact.id })
  await account.createContact({
    name: longName,
    phoneE164: "+442079460958",
    extension: "204",
  })
  await account.send("POST /blocked-numbers", { phoneE164: "+442079460958" })
  await openKeypad(app, account)
  await captureWhenVisible(page, "Paste", "keypad-empty")

  await enterNumber(page, "2025550100")
  await captureWhenVisible(page, /Last call/, "keypad-match")
  await enterNumber(page, "+442079460958 x204")
  await captureWhenVisible(page, /Do not call/, "keypad-blocked-long-text")
  await pressCall(page, "12")
  await captureWhenVisible(page, "Invalid number", "keypad-invalid")
  await enterNumber(page, "911")
  await captureWhenVisible(page, "Emergency number", "keypad-emergency")

  await enterNumber(page, "2025550100")
  await app.setOffline(true)
  await captureWhenVisible(page, "No connection", "keypad-offline")
})

test("Keypad search", async ({ page, app }) => {
  const account = await createAccount()
  await account.createContact()
  await account.createContact({ name: longName, phoneE164: "+442079460958" })
  await openKeypad(app, account)
  const searchField = page.getByRole("searchbox", { name: "Search contacts" })

  await searchField.fill("ana")
  await captureWhenVisible(page, "Dana Whitfield", "keypad-search")
  await searchField.fill("zed")
  await captureWhenVisible(page, "No matching contacts", "keypad-search-empty")
  await app.failRequests("GET /contacts")
  await searchField.fill("tom")
  await captureWhenVisible(page, "Retry", "keypad-search-error")
  await searchField.fill("")
  await app.holdRequests("GET /contacts")
  await searchField.fill("ben")
  await captureScreen(page, "keypad-search-loading", { isLoading: true })
})

test("Keypad sheets", async ({ page, app }) => {
  await openKeypad(app, await createAccount())

  await clickButton(page, /^Region/)
  await captureWhenVisible(page, "Afghanistan", "keypad-region")
  await page.getByRole("radio", { name: /^United States/ }).click()
  await pressCall(page, "4155550132")
  await captureWhenVisible(page, "Create a new contact", "keypad-link")
  await clickButton(page, "Create a new contact")
  await clickButton(page, "Save and call")
  await captureWhenVisible(page, "Enter a name.", "keypad-new-contact")
})

test("Keypad prerequisites", async ({ page, app }) => {
  const account = await createAccount()
  await app.stubResponse("GET /me", {
    ...account.user,
    needsEmailVerification: true,
  })
  await app.launch(account, "denied")
  await app.openScreen("Keypad")
  await captureWhenVisible(
    page,
    "Microphone is off",
    "keypad-microphone-denied"
  )

  await clickButton(page, "Open phone settings")
  await captureWhenVisible(page, "Verify your email", "keypad-verify-email")
})

test("Active Call controls", async ({ page, app }) => {
  let sendEvent = (_event: object) => {}
  await page.routeWebSocket(/\/events$/, (socket) => {
    sendEvent = (event) => socket.send(JSON.stringify(event))
  })
  const { callId } = await startCall(page, app)
  await captureScreen(page, "active-call-start")

  const talkTime = {
    repMs: 211_000,
    contactMs: 129_000,
    monologueMs: 90_000,
    isLongMonologue: true,
  }
  sendEvent({ type: "talk_time", callId, talkTime })
  await page.getByRole("switch", { name: "Speaker" }).click()
  await captureWhenVisible(page, /Try a question/, "active-call")

  for (const name of ["Keypad", "2", "0", "4"]) {
    await clickButton(page, name)
  }
  await captureScreen(page, "active-call-keypad")
  await clickButton(page, "Hide keypad")
  await clickButton(page, "More")
  await captureWhenVisible(page, "Replay notice", "active-call-more")
  await clickButton(page, /^Stop and discard recording/)
  await captureWhenVisible(page, "Keep recording", "active-call-discard")
  await clickButton(page, "Keep recording")
  await clickButton(page, "Minimize call")
  await captureWhenVisible(page, "Return to call", "active-call-return-bar")
})

test("Active Call states", async ({ page, app }) => {
  const { overrideCall } = await startCall(page, app, longName)

  await overrideCall({
    timeLimitAt: new Date(Date.now() + 290_000).toISOString(),
  })
  await captureWhenVisible(
    page,
    /time limit/,
    "active-call-time-limit-long-text"
  )
  await overrideCall({
    contact: undefined,
    state: "dialing",
    recordingState: "off",
    answeredAt: undefined,
  })
  await captureWhenVisible(page, "Not recording yet", "active-call-ringing")
  await overrideCall({
    contact: undefined,
    extension: "204",
    recordingState: "off",
  })
  await captureWhenVisible(
    page,
    "Play notice and record",
    "active-call-extension"
  )
  await overrideCall({ recordingState: "discarded" })
  await captureWhenVisible(page, /discarded/, "active-call-discarded")
  await app.setOffline(true)
  await captureWhenVisible(page, "Reconnecting…", "active-call-reconnecting")
})

test("Recovery screen", async ({ page, app }) => {
  app.allowConsoleErrors(/TypeError/)
  await startCall(page, app)

  await app.stubResponse("GET /contacts", { items: [null] })
  await app.openScreen("Contacts")

  await captureWhenVisible(page, /your call is still going/, "recovery")
})
