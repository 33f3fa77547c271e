import type { Page } from "@playwright/test"

import {
  createAccount,
  expect,
  scriptNumbers,
  test,
} from "test/support/playwright"
import { stubCallList } from "test/support/playwright/callList"

async function scrollUntilVisible(page: Page, text: string) {
  await page.getByText("Prospect 1", { exact: true }).hover()
  await expect(async () => {
    await page.mouse.wheel(0, 100_000)
    await expect(page.getByText(text)).toBeInViewport({ timeout: 500 })
  }).toPass({ intervals: [100] })
}

test("acceptance 1: a new account has no calls and a Keypad button", async ({
  app,
  page,
}) => {
  await app.launch(await createAccount())

  await expect(page.getByText("No calls yet")).toBeVisible()
  await page.getByRole("button", { name: "Open Keypad" }).click()

  await expect(
    page.getByRole("tab", { name: "Keypad", selected: true })
  ).toBeVisible()
})

test("a swipe reveals Delete, which removes the call", async ({
  app,
  page,
}) => {
  const account = await createAccount()
  await account.placeCall({ phoneE164: scriptNumbers.tooShort })
  await app.launch(account)
  const row = page.getByRole("button", { name: /Too short/ })
  await row.hover()
  const { y, height } = (await row.boundingBox())!

  await page.mouse.move(300, y + height / 2)
  await page.mouse.down()
  await page.mouse.move(100, y + height / 2, { steps: 10 })
  await page.mouse.up()
  await page.getByRole("button", { name: "Delete", exact: true }).click()
  await page.getByRole("button", { name: "Delete call" }).click()

  await expect(page.getByText("No calls yet")).toBeVisible()
})

test("the state filter leaves only the calls in that state", async ({
  app,
  page,
}) => {
  const account = await createAccount()
  await account.placeCall({ phoneE164: scriptNumbers.tooShort })
  await account.placeCall({ phoneE164: scriptNumbers.busy })
  await app.launch(account)

  await page.getByRole("button", { name: "State" }).click()
  await page.getByRole("radio", { name: "Unanswered" }).click()

  await expect(page.getByRole("button", { name: /Busy/ })).toBeVisible()
  await expect(page.getByRole("button", { name: /Too short/ })).toBeHidden()
})

test("a search for spoken words opens the call at that segment", async ({
  app,
  page,
}) => {
  const account = await createAccount()
  await account.placeCall()
  await app.launch(account)

  await page.getByRole("searchbox").fill("eighteen thousand")
  await page
    .getByRole("button", { name: /eighteen thousand/ })
    .first()
    .click()

  const segment = page.getByTestId("active-segment")
  await expect(segment).toContainText("eighteen thousand")
  await expect(segment).toBeInViewport()
})

test("scrolling pages through 5,000 calls with fewer than 100 rows mounted", async ({
  app,
  page,
}) => {
  await stubCallList(app, 5000, 1000)
  await app.launch(await createAccount())

  await scrollUntilVisible(page, "Prospect 4999")

  expect(await page.getByText(/^Prospect/).count()).toBeLessThan(100)
})

test("a reconnect at call 1,000 returns the list to call 500", async ({
  app,
  page,
}) => {
  await stubCallList(app, 1000, 100)
  await app.launch(await createAccount())
  await scrollUntilVisible(page, "Prospect 999")

  await app.setOffline(true)
  await expect(page.getByText("Offline · showing saved data")).toBeVisible()
  await app.setOffline(false)

  await expect(page.getByText("Prospect 499")).toBeInViewport()
})
