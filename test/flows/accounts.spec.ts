import { readFile } from "node:fs/promises"

import {
  clickButton,
  createAccount,
  createEmail,
  expect,
  getField,
  test,
} from "test/support/playwright"
import {
  readMailedCode,
  submitSignIn,
} from "test/support/playwright/accountSteps"

test("sign-up leads through Onboarding and the team step to the Keypad", async ({
  page,
  app,
}) => {
  await app.launch()
  await page.getByRole("link", { name: "Create an account" }).click()
  await getField(page, "Email").fill(createEmail())
  await getField(page, "Password").fill("correct horse battery")
  await clickButton(page, "Create account")

  await getField(page, "Your name").fill("Sam Rivera")
  await clickButton(page, "Continue")
  await page.getByRole("radio", { name: "SPIN-style" }).click()
  await clickButton(page, "Continue")
  await clickButton(page, "Allow microphone")
  await page.getByRole("checkbox").click()
  await clickButton(page, "Start calling")
  await clickButton(page, "Back")

  await expect(
    page.getByRole("tab", { name: "Keypad", selected: true })
  ).toBeVisible()
})

test("a sign-in survives a restart", async ({ page, app }) => {
  const { email, password } = await createAccount()
  await app.launch()
  await submitSignIn(page, email, password)
  await expect(page.getByRole("tab", { name: "Calls" })).toBeVisible()

  await page.reload()

  await expect(page.getByRole("tab", { name: "Calls" })).toBeVisible()
})

test("a sign-out survives a restart", async ({ page, app }) => {
  await app.launch(await createAccount())
  await clickButton(page, "Settings")
  await clickButton(page, "Sign out")
  await expect(page.getByText("Sign in to Ringside.")).toBeVisible()

  await page.reload()

  await expect(page.getByText("Sign in to Ringside.")).toBeVisible()
})

test("a mailed code resets the password and signs in", async ({
  page,
  app,
}) => {
  const { email } = await createAccount()
  await app.launch()
  await getField(page, "Email").fill(email)
  await clickButton(page, "Forgot password?")
  await clickButton(page, "Send code")

  await getField(page, "6-digit code").fill(await readMailedCode(email))
  await getField(page, "New password").fill("a replacement password")
  await clickButton(page, "Save and sign in")

  await expect(page.getByRole("tab", { name: "Calls" })).toBeVisible()
})

test("a mailed code verifies the email", async ({ page, app }) => {
  const account = await createAccount()
  await app.launch(account)
  await clickButton(page, "Settings")
  await clickButton(page, "Verify email")

  await getField(page, "6-digit code").fill(await readMailedCode(account.email))
  await clickButton(page, "Verify email")

  await expect(page.getByText("Your email is verified.")).toBeVisible()
  expect(await account.send("GET /me")).toMatchObject({ isEmailVerified: true })
})

test("a first social login leads to Onboarding", async ({ page, app }) => {
  await app.launch()
  page.once("dialog", (dialog) => dialog.accept(createEmail()))

  await clickButton(page, "Continue with Dev Login")

  await expect(page.getByText("Welcome to Ringside")).toBeVisible()
})

test("a revoked sign-in returns to Sign in with an explanation", async ({
  page,
  app,
}) => {
  const account = await createAccount()
  await app.launch(account)

  await account.send("POST /auth/sign-out")

  await expect(
    page.getByText("You were signed out on this phone.")
  ).toBeVisible()
})

test("the export holds the profile, a contact and an analysed call", async ({
  page,
  app,
}) => {
  const account = await createAccount()
  const contact = await account.createContact()
  await account.placeCall({ contactId: contact.id })
  await app.launch(account)
  await clickButton(page, "Settings")

  const download = page.waitForEvent("download")
  await page.getByRole("button", { name: "Export my data" }).click()

  const actual = JSON.parse(
    await readFile(await (await download).path(), "utf8")
  )
  expect(actual).toMatchObject({
    profile: { email: account.email },
    contacts: [{ name: "Dana Whitfield" }],
    calls: [{ contactId: contact.id, state: "ready" }],
  })
})

test("Delete my data signs out and blocks sign-in", async ({ page, app }) => {
  const account = await createAccount()
  await app.launch(account)
  await clickButton(page, "Settings")

  await clickButton(page, "Delete my data")
  await clickButton(page, "Delete everything")

  await expect(page.getByText("your data is being erased")).toBeVisible()
  await submitSignIn(page, account.email, account.password)
  await expect(
    page.getByText("That email and password don’t match.")
  ).toBeVisible()
})
