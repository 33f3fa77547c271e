import type { Page } from "@playwright/test"

import { waitUntilMailed } from "./account"

const codePattern = /^\d{6}$/m

export async function readMailedCode(email: string) {
  const { body } = await waitUntilMailed(email, codePattern)
  return body.match(codePattern)![0]
}

/** Finds a field of the visible screen by its whole label. */
export const getField = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true })

export const clickButton = (page: Page, name: string) =>
  page.getByRole("button", { name, exact: true }).click()

export async function submitSignIn(
  page: Page,
  email: string,
  password: string
) {
  await getField(page, "Email").fill(email)
  await getField(page, "Password").fill(password)
  await clickButton(page, "Sign in")
}
