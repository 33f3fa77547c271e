import type { Page } from "@playwright/test"

/** Picks a file with `content` on the open Import contacts screen. */
export async function chooseCsvFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent("filechooser")
  await page
    .getByRole("button", { name: /^Choose (a CSV|another) file$/ })
    .click()
  const buffer = Buffer.from(content)
  await (
    await fileChooser
  ).setFiles({ name: "q1-prospects.csv", mimeType: "text/csv", buffer })
}

/** Fills and submits the form, starting on the open Contacts screen. */
export async function submitNewContact(
  page: Page,
  name: string,
  phone: string
) {
  await page.getByRole("button", { name: "New contact" }).click()
  await page.getByRole("textbox", { name: "Name", exact: true }).fill(name)
  await page.getByRole("textbox", { name: "Phone number" }).fill(phone)
  await page.getByRole("button", { name: "Save contact" }).click()
}
