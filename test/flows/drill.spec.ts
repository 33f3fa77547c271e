import { createAccount, expect, test } from "test/support/playwright"

test("a typed answer is graded", async ({ page, app }) => {
  await app.launch(await createAccount())
  await app.openScreen("ObjectionDrill")

  await page.getByRole("button", { name: "Try my answer" }).click()
  await page
    .getByLabel("Your answer")
    .fill("That’s fair. What are you comparing it with?")
  await page.getByRole("button", { name: "Get feedback" }).click()

  await expect(page.getByText("Strong answer")).toBeVisible()
})

test("the objection of a call is a prompt, fitted to the contact", async ({
  page,
  app,
}) => {
  const account = await createAccount()
  const { id: contactId } = await account.createContact()
  const { call } = await account.placeCall({ contactId })
  await app.launch(account)

  await app.openScreen("ObjectionDrill", {
    type: "price",
    contactId,
    callId: call.id,
  })

  await expect(page.getByText("Dana said · Today")).toBeVisible()
  await expect(page.getByText(/^For Dana · [DISC] type$/)).toBeVisible()
})

test("the drill opens offline", async ({ page, app }) => {
  await app.launch(await createAccount({ methodology: "meddic" }))
  await app.setOffline(true)

  await app.openScreen("ObjectionDrill", { type: "authority" })

  await expect(page.getByText(/Does your boss own the budget/)).toBeVisible()
})
