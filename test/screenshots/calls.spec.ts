import { subHours } from "date-fns"

import type { Call } from "services/api"

import { buildCall, buildContact, longName } from "test/support/fixtures"
import {
  captureScreen,
  createAccount,
  expect,
  test,
} from "test/support/playwright"

const rows: [name: string | undefined, ageHours: number, Partial<Call>][] = [
  ["Marcus Lee", 0, { state: "analysing", status: "processing" }],
  [
    "Dana Whitfield",
    0.5,
    { overall: 72, overallBand: "good", durationSec: 756 },
  ],
  [
    "Priya Raman",
    0.8,
    { status: "unanswered", endReason: "no_answer", durationSec: 0 },
  ],
  [longName, 24, { overall: 100, overallBand: "good", durationSec: 4440 }],
  ["Elena Rossi", 24.2, { overall: 58, overallBand: "warn" }],
  [undefined, 24.4, { status: "too_short", durationSec: 18 }],
  ["Aiko Mori", 96, { status: "failed" }],
  ["Luis Ortega", 96.2, { overall: 41, overallBand: "poor" }],
]

const calls = rows.map(([name, ageHours, fields]) =>
  buildCall({
    contact: name ? buildContact({ name }) : undefined,
    startedAt: subHours(Date.now(), ageHours).toISOString(),
    ...fields,
  })
)

test("Calls without data", async ({ app, page }) => {
  const account = await createAccount()
  await app.launch(account)
  await expect(page.getByText("No calls yet")).toBeVisible()
  await captureScreen(page, "calls-empty")

  await app.holdRequests("GET /calls")
  await app.launch(account)
  await captureScreen(page, "calls-loading", { isLoading: true })

  await app.failRequests("GET /calls")
  await app.launch(account)
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible()
  await captureScreen(page, "calls-error")

  await app.setOffline(true)
  await page.getByRole("button", { name: "Retry" }).click()
  await captureScreen(page, "calls-offline")
})

test("Calls with filters and search", async ({ app, page }) => {
  const account = await createAccount()
  await account.createContact()
  await app.stubResponse("GET /calls", { items: calls })
  await app.launch(account)
  await expect(page.getByText("Marcus Lee")).toBeVisible()
  await captureScreen(page, "calls-filled")

  await page.getByRole("button", { name: "State" }).click()
  await captureScreen(page, "calls-state-filter")
  await page.getByRole("radio", { name: "Any state" }).click()

  await page.getByRole("button", { name: "Contact", exact: true }).click()
  await captureScreen(page, "calls-contact-filter")
  await page.keyboard.press("Escape")

  const search = page.getByRole("searchbox", { name: "Search calls" })
  await search.fill("penguin")
  await expect(page.getByText("Nothing found")).toBeVisible()
  await captureScreen(page, "calls-search-empty")

  const segment = {
    speaker: "contact",
    startMs: 341_000,
    text: "We set aside eighteen thousand for this, and that’s the whole budget.",
  }
  await app.stubResponse("GET /call-search", {
    items: [{ call: calls[1], segment }, { call: calls[4] }],
  })
  await search.fill("budget")
  await expect(page.getByText("2 results")).toBeVisible()
  await captureScreen(page, "calls-search")

  await app.openScreen("ObjectionCalls", {
    objectionType: "price",
    startedAfter: subHours(Date.now(), 720).toISOString(),
  })
  await captureScreen(page, "objection-calls")

  await app.stubResponse("GET /calls", { items: [] })
  await app.openScreen("ObjectionCalls", {
    objectionType: "timing",
    startedAfter: subHours(Date.now(), 720).toISOString(),
  })
  await captureScreen(page, "objection-calls-empty")
})
