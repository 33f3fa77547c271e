import type { Page } from "@playwright/test"

import type { CallPage, ContactPage } from "services/api"
import {
  callWithoutContact,
  clickButton,
  createAccount,
  expect,
  getButton,
  hangUp,
  pressCall,
  scriptNumbers,
  test,
  waitUntilRecording,
  type PreviewApp,
} from "test/support/playwright"

// Runs in the page, and sums the RTP packets of the latest peer connection.
const packetCounterScript = `
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor() {
      super()
      window.countPackets = async (field) =>
        [...(await this.getStats()).values()]
          .filter(({ type }) => ["inbound-rtp", "outbound-rtp"].includes(type))
          .reduce((sum, report) => sum + (report[field] ?? 0), 0)
    }
  }`

async function waitUntilAudioFlows(page: Page) {
  for (const field of ["packetsSent", "packetsReceived"]) {
    await expect
      .poll(() =>
        page.evaluate<number>(`window.countPackets?.("${field}") ?? 0`)
      )
      .toBeGreaterThan(25)
  }
}

async function openKeypad(app: PreviewApp) {
  const account = await createAccount()
  await app.launch(account)
  await app.openScreen("Keypad")
  return account
}

test.beforeEach(({ page }) => page.addInitScript(packetCounterScript))

test("acceptance 2: an invalid number shows a message and starts no call", async ({
  page,
  app,
}) => {
  const account = await openKeypad(app)

  for (const name of ["1", "2", "Call"]) {
    await clickButton(page, name)
  }

  await expect(page.getByText("Invalid number")).toBeVisible()
  expect(await account.send("GET /calls")).toEqual({ items: [] })
})

test("a call connects WebRTC media and carries audio both ways", async ({
  page,
  app,
}) => {
  await openKeypad(app)

  await callWithoutContact(page, scriptNumbers.discovery)

  await expect.poll(() => app.deviceLog).toContain("media connected")
  await waitUntilAudioFlows(page)
  await expect(
    page.getByRole("img", { name: /^Talk time: you \d+%/ })
  ).toBeVisible()
})

test("a contact that is created from the Keypad is linked to the call", async ({
  page,
  app,
}) => {
  const account = await openKeypad(app)

  await pressCall(page, scriptNumbers.discovery)
  await clickButton(page, "Create a new contact")
  await page.getByRole("textbox", { name: "Name" }).fill("Dana Whitfield")
  await clickButton(page, "Save and call")
  await waitUntilRecording(page)

  const contacts = await account.send<ContactPage>("GET /contacts")
  const calls = await account.send<CallPage>("GET /calls")
  expect(calls.items).toMatchObject([
    { contact: { id: contacts.items[0]?.id, name: "Dana Whitfield" } },
  ])
})

test("a restart during a call returns to it with audio", async ({
  page,
  app,
}) => {
  await openKeypad(app)
  await callWithoutContact(page, scriptNumbers.discovery)
  await waitUntilRecording(page)

  await page.reload()

  await waitUntilRecording(page)
  await waitUntilAudioFlows(page)
})

test("a network change shows Reconnecting until ICE has restarted", async ({
  page,
  app,
}) => {
  await openKeypad(app)
  await callWithoutContact(page, scriptNumbers.discovery)
  await waitUntilRecording(page)

  await app.setOffline(true)
  await expect(page.getByText("Reconnecting…")).toBeVisible()
  const restart = page.waitForResponse(
    (response) =>
      response.url().endsWith("/media") &&
      response.request().method() === "POST"
  )
  await app.setOffline(false)

  expect((await restart).status()).toBe(200)
  await expect(page.getByRole("timer")).toHaveText(/\d\d:\d\d/)
})

test("a call to an extension records only after Play notice and record", async ({
  page,
  app,
}) => {
  await openKeypad(app)
  await callWithoutContact(page, `${scriptNumbers.discovery} ext. 204`)
  await expect(page.getByText("Not recording", { exact: true })).toBeVisible()

  await clickButton(page, "Play notice and record")

  await waitUntilRecording(page)
})

test("a discarded recording leaves the call not recorded", async ({
  page,
  app,
}) => {
  const account = await openKeypad(app)
  await callWithoutContact(page, scriptNumbers.discovery)
  await waitUntilRecording(page)

  for (const name of [
    "More",
    /^Stop and discard recording/,
    "Stop and discard",
  ]) {
    await clickButton(page, name)
  }
  await expect(page.getByText("Not recording · discarded")).toBeVisible()
  await hangUp(page)

  await expect
    .poll(() => account.send("GET /calls"))
    .toMatchObject({ items: [{ status: "not_recorded" }] })
})

test("the return bar leads from another screen back to the call", async ({
  page,
  app,
}) => {
  await openKeypad(app)
  await callWithoutContact(page, scriptNumbers.discovery)
  await waitUntilRecording(page)
  await clickButton(page, "Minimize call")
  await clickButton(page, "Contacts")

  await clickButton(page, /^Return to call.*Recording$/)

  await expect(getButton(page, "Hang up")).toBeVisible()
})

test("a Do not call number without a contact is refused", async ({
  page,
  app,
}) => {
  const account = await openKeypad(app)
  await account.send("POST /blocked-numbers", {
    phoneE164: scriptNumbers.discovery,
  })

  await callWithoutContact(page, scriptNumbers.discovery)

  await expect(
    page.getByText("This number is marked Do not call.")
  ).toBeVisible()
})
