import type { Page } from "@playwright/test"

import { clickButton, getField } from "./controls"
import { waitUntilMailed } from "./mail"

const codePattern = /^\d{6}$/m

export async function readMailedCode(email: string) {
  const { body } = await waitUntilMailed(email, codePattern)
  return body.match(codePattern)![0]
}

export async function submitSignIn(
  page: Page,
  email: string,
  password: string
) {
  await getField(page, "Email").fill(email)
  await getField(page, "Password").fill(password)
  await clickButton(page, "Sign in")
}
