import {
  captureScreen,
  createAccount,
  expect,
  test,
} from "test/support/playwright"

test("drill for a contact", async ({ page, app }) => {
  const account = await createAccount()
  const { id: contactId } = await account.createContact()
  await account.placeCall({ contactId })
  await app.launch(account)
  await app.openScreen("ObjectionDrill", { contactId })
  await expect(page.getByText(/^For Dana · /)).toBeVisible()
  await captureScreen(page, "drill")

  for (const position of [2, 3, 4]) {
    await page.getByRole("button", { name: "Next" }).click()
    await expect(page.getByText(`${position} of `)).toBeVisible()
  }
  await captureScreen(page, "drill-own-objection")
})

test("try my answer", async ({ page, app }) => {
  await app.launch(await createAccount({ methodology: "challenger" }))
  await app.openScreen("ObjectionDrill", { type: "think_about_it" })
  await captureScreen(page, "drill-without-contact")

  await page.getByRole("button", { name: "Try my answer" }).click()
  await page.getByRole("button", { name: "Get feedback" }).click()
  await captureScreen(page, "drill-answer-empty")

  await page
    .getByLabel("Your answer")
    .fill("Of course. What would you like to weigh up first?")
  await page.getByRole("button", { name: "Get feedback" }).click()
  await expect(page.getByText("Strong answer")).toBeVisible()
  await captureScreen(page, "drill-grade")

  await page.getByRole("button", { name: "Try again" }).click()
  await app.failRequests("POST /drills/grades")
  await page.getByRole("button", { name: "Get feedback" }).click()
  await captureScreen(page, "drill-answer-error")

  await app.setOffline(true)
  await captureScreen(page, "drill-answer-offline")
})
