import type { ContactPage } from "services/api"
import { createAccount, expect, test } from "test/support/playwright"
import {
  chooseCsvFile,
  submitNewContact,
} from "test/support/playwright/contacts"

test("a Windows-1252 file with an unknown phone header imports once its column is chosen", async ({
  page,
  app,
}) => {
  await app.launch(await createAccount())
  await app.openScreen("Contacts")
  await page.getByRole("button", { name: "Import contacts" }).click()
  await chooseCsvFile(
    page,
    Buffer.from(
      "Name;Desk;Do Not Call\nJosé Muñoz;212.555.0188;yes\n",
      "latin1"
    )
  )

  await page.getByRole("button", { name: /^Desk/ }).click()
  await page.getByRole("radio", { name: "Phone" }).click()
  await page.getByRole("button", { name: "Import 1 contact" }).click()
  await page.getByRole("button", { name: "Done" }).click()

  await expect(
    page.getByRole("button", { name: /José Muñoz.*Do not call/ })
  ).toBeVisible()
})

test("a contact created offline syncs once after reconnecting", async ({
  page,
  app,
}) => {
  const account = await createAccount()
  await app.launch(account)
  await app.openScreen("Contacts")
  await app.setOffline(true)
  await submitNewContact(page, "Omar Haddad", "415 555 0133")
  await expect(page.getByText("Pending")).toBeVisible()

  await app.setOffline(false)

  await expect(
    page.getByRole("button", { name: "Call Omar Haddad" })
  ).toBeVisible()
  const { items } = await account.send<ContactPage>("GET /contacts")
  expect(items.map(({ name }) => name)).toEqual(["Omar Haddad"])
})

test("a queued contact rejected as a duplicate can be corrected and saved", async ({
  page,
  app,
}) => {
  const account = await createAccount()
  await account.createContact({ phoneE164: "+14155550132" })
  await app.launch(account)
  await app.openScreen("Contacts")
  await app.setOffline(true)
  await submitNewContact(page, "Omar Haddad", "415 555 0132")
  await expect(page.getByText("Pending")).toBeVisible()
  await app.setOffline(false)

  await page.getByRole("button", { name: /Omar Haddad.*Not saved/ }).click()
  await page.getByRole("button", { name: "Edit and save again" }).click()
  await page.getByRole("textbox", { name: "Phone number" }).fill("415 555 0133")
  await page.getByRole("button", { name: "Save contact" }).click()

  await expect(page.getByRole("heading", { name: "Omar Haddad" })).toBeVisible()
  await expect(page.getByText("Not saved")).toHaveCount(0)
})
