import {
  createAccount,
  expect,
  scriptNumbers,
  test,
} from "test/support/playwright"

const budgetQuote = "We set aside eighteen thousand dollars for the year."

test("acceptance 7: an answer cites a call, and the citation opens that segment", async ({
  page,
  app,
}) => {
  const account = await createAccount()
  const contact = await account.createContact()
  await account.placeCall({ contactId: contact.id })
  await account.placeCall({ phoneE164: scriptNumbers.secondDiscovery })
  await app.launch(account)

  await page.getByRole("tab", { name: "Coach" }).click()
  await page.getByRole("tab", { name: "Ask my calls" }).click()
  await page.getByLabel("Your question").fill("Which budget did Dana give?")
  await page.getByRole("button", { name: "Send" }).click()
  await page.getByRole("button", { name: budgetQuote }).click()

  await expect(page.getByRole("tab", { name: "Transcript" })).toHaveAttribute(
    "aria-selected",
    "true"
  )
  await expect(page.getByText(budgetQuote, { exact: true })).toBeInViewport()
})

test("deleting a conversation in the history clears the tab", async ({
  page,
  app,
}) => {
  const question = "How do I close on a firm next step?"
  await app.launch(await createAccount())
  await app.openScreen("Coach")
  await page.getByRole("button", { name: question }).click()
  await expect(
    page.getByRole("button", { name: "New conversation" })
  ).toBeEnabled()

  await page.getByRole("button", { name: "Past conversations" }).click()
  await page.getByRole("button", { name: `Delete “${question}”` }).click()
  await page.getByRole("button", { name: "Delete conversation" }).click()
  await page.getByRole("button", { name: "Ask Coach" }).click()

  await expect(page.getByText("What’s on your mind?")).toBeVisible()
})
