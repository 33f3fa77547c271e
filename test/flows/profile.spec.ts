import type { Page } from "@playwright/test"

import { createAccount, expect, test } from "test/support/playwright"

async function createProfiledContact(callCount: number) {
  const account = await createAccount()
  const { id: contactId } = await account.createContact()
  const callIds: string[] = []
  while (callIds.length < callCount) {
    callIds.push((await account.placeCall({ contactId })).call.id)
  }
  return { account, contactId, callIds }
}

async function sumDiscShares(page: Page) {
  const rows = await page.getByRole("img", { name: /, \d+%$/ }).all()
  const labels = await Promise.all(
    rows.map((row) => row.getAttribute("aria-label"))
  )
  return labels.reduce((sum, label) => sum + Number(label?.match(/\d+/)), 0)
}

test("acceptance 8: one ready call gives a low-confidence profile that sums to 100", async ({
  page,
  app,
}) => {
  const { account, contactId } = await createProfiledContact(1)
  await app.launch(account)

  await app.openScreen("ContactDetail", { contactId })

  await expect(page.getByText("Low confidence")).toBeVisible()
  expect(await sumDiscShares(page)).toBe(100)
})

test("acceptance 11: a deleted call leaves the list and the profile is recomputed", async ({
  page,
  app,
}) => {
  const { account, contactId, callIds } = await createProfiledContact(2)
  await app.launch(account)
  await app.openScreen("ContactDetail", { contactId })
  await expect(
    page.getByText("Communication style, based on 2 calls")
  ).toBeVisible()

  await app.openScreen("CallDetail", { callId: callIds[0]! })
  await page.getByRole("button", { name: "Call actions" }).click()
  await page.getByRole("button", { name: "Delete call" }).click()
  await page
    .getByRole("dialog")
    .filter({ hasText: "Delete this call?" })
    .getByRole("button", { name: /^Delete/ })
    .click()

  await expect(
    page.getByText("Communication style, based on 1 call")
  ).toBeVisible()
  await app.openScreen("Calls")
  await expect(
    page.getByRole("button", { name: /Dana Whitfield/ })
  ).toHaveCount(1)
})

test("a deal fact in the brief opens the transcript at its segment", async ({
  page,
  app,
}) => {
  const { account, contactId } = await createProfiledContact(1)
  await app.launch(account)
  await app.openScreen("ContactDetail", { contactId })

  await page.getByRole("button", { name: /^Before you call/ }).click()
  await page.getByRole("button", { name: /^Budget/ }).click()

  await expect(page.getByRole("tab", { name: "Transcript" })).toHaveAttribute(
    "aria-selected",
    "true"
  )
})
