import {
  captureScreen,
  createAccount,
  expect,
  test,
} from "test/support/playwright"
import {
  chooseCsvFile,
  submitNewContact,
} from "test/support/playwright/contacts"

const longName =
  "Alexandria Wolfeschlegelsteinhausen-Montgomery de la Cruz y Fernández the Second"
const prospects = [
  "Name,Company,Fax,Phone,Do Not Call",
  "Aiko Mori,Kestrel Freight,415-555-0190,415-555-0141,",
  `${longName},International Consolidated Cold Chain and Warehousing,,415-555-0142,`,
  "Ben Carter,Harbor Foods,,415-555-0143,yes",
  "Dana Whitfield,Northwind Logistics,,415-555-0132,",
  "Elena Rossi,,,+44 20 7946 0958,",
  "Marcus Lee,Brightline,,4.15556E+09,",
  "Priya Raman,Atlas Parts,,555-0144,",
  "Dee Whitfield,,,415-555-0132,",
].join("\n")

test("import, list and blocked numbers", async ({ page, app }) => {
  await app.launch(await createAccount())
  await app.openScreen("BlockedNumbers")
  await expect(page.getByText("No blocked numbers")).toBeVisible()
  await captureScreen(page, "blocked-numbers-empty")
  await app.openScreen("Contacts")
  await expect(page.getByText("No contacts yet")).toBeVisible()
  await captureScreen(page, "contacts-empty")

  await page.getByRole("button", { name: "Import contacts" }).click()
  await captureScreen(page, "contact-import")
  await chooseCsvFile(page, "Name,Account,Desk\nDana,Northwind,4155550132")
  await expect(page.getByText(/couldn’t find the phone/)).toBeVisible()
  await captureScreen(page, "contact-import-problem")
  await chooseCsvFile(page, prospects)
  await expect(page.getByText("Aiko Mori")).toBeVisible()
  await captureScreen(page, "contact-import-preview")
  await page.getByRole("tab", { name: /^Skipped/ }).click()
  await captureScreen(page, "contact-import-skipped")
  await page.getByRole("tab", { name: "Columns" }).click()
  await captureScreen(page, "contact-import-columns")
  await page.getByRole("button", { name: "Import 5 contacts" }).click()
  await expect(page.getByText("5 contacts added")).toBeVisible()
  await captureScreen(page, "contact-import-done")

  await page.getByRole("button", { name: "Done" }).click()
  await expect(page.getByText("Kestrel Freight", { exact: true })).toBeVisible()
  await captureScreen(page, "contacts")
  await app.openScreen("BlockedNumbers")
  await expect(page.getByRole("button", { name: /^Remove/ })).toBeVisible()
  await captureScreen(page, "blocked-numbers")
})

test("form and offline queue", async ({ page, app }) => {
  const account = await createAccount()
  await account.createContact({ phoneE164: "+14155550132" })
  await app.launch(account)
  await app.openScreen("Contacts")
  await submitNewContact(page, "Omar Haddad", "415 555 0132")
  await expect(page.getByText("View existing contact")).toBeVisible()
  await captureScreen(page, "contact-form-duplicate")

  await app.setOffline(true)
  await page.getByRole("button", { name: "Save contact" }).click()
  await expect(page.getByText("Pending")).toBeVisible()
  await captureScreen(page, "contacts-pending")
  await app.setOffline(false)
  await page.getByRole("button", { name: /Not saved/ }).click()
  await captureScreen(page, "contacts-rejected")
})

test("detail", async ({ page, app }) => {
  const account = await createAccount()
  const dana = await account.createContact({
    email: "dana@example.com",
    notes: "Met at the expo. Call mornings.",
  })
  const blocked = await account.createContact({
    name: longName,
    phoneE164: "+442079460958",
  })
  await account.send("POST /blocked-numbers", { phoneE164: blocked.phoneE164 })
  await account.placeCall({ contactId: dana.id })
  await app.launch(account)

  await app.openScreen("ContactDetail", { contactId: blocked.id })
  await expect(page.getByText(/^Profile available/)).toBeVisible()
  await captureScreen(page, "contact-detail-blocked")
  await app.openScreen("ContactDetail", { contactId: dana.id })
  await expect(page.getByText("Low confidence")).toBeVisible()
  await captureScreen(page, "contact-detail")
  await page.getByText("Call history").scrollIntoViewIfNeeded()
  await captureScreen(page, "contact-detail-history")
  await page.getByRole("button", { name: "Edit contact" }).click()
  await captureScreen(page, "contact-form")
})
