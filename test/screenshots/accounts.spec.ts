import {
  captureScreen,
  clickButton,
  createAccount,
  createEmail,
  expect,
  getField,
  test,
} from "test/support/playwright"
import { submitSignIn } from "test/support/playwright/accountSteps"

test("sign-in and sign-up", async ({ page, app }) => {
  await app.launch()
  await expect(page.getByText("Continue with")).toBeVisible()
  await captureScreen(page, "sign-in")

  await submitSignIn(page, createEmail(), "incorrect password")
  await expect(page.getByRole("alert")).toBeVisible()
  await captureScreen(page, "sign-in-refused")

  await app.openScreen("SignUp")
  await captureScreen(page, "sign-up")
  await clickButton(page, "Create account")
  await captureScreen(page, "sign-up-invalid")
})

test("password reset", async ({ page, app }) => {
  await app.launch()
  await app.openScreen("ForgotPassword", { email: createEmail() })
  await captureScreen(page, "forgot-password")

  await clickButton(page, "Send code")
  await expect(page.getByText("Check your email")).toBeVisible()
  await captureScreen(page, "forgot-password-code")
})

test("Onboarding", async ({ page, app }) => {
  await app.launch(await createAccount({ isOnboarded: false }), "undetermined")
  await getField(page, "Your name").fill("Sam Rivera")
  await captureScreen(page, "onboarding-profile")

  await clickButton(page, "Continue")
  await page.getByRole("radio", { name: "SPIN-style" }).click()
  await captureScreen(page, "onboarding-methodology")

  await clickButton(page, "Continue")
  await captureScreen(page, "onboarding-permissions")

  await clickButton(page, "Allow microphone")
  await page.getByRole("checkbox").click()
  await captureScreen(page, "onboarding-permissions-granted")
})

test("Onboarding with a denied microphone", async ({ page, app }) => {
  await app.launch(await createAccount({ isOnboarded: false }), "denied")
  await getField(page, "Your name").fill("Sam Rivera")
  await clickButton(page, "Continue")
  await clickButton(page, "Continue")
  await captureScreen(page, "onboarding-microphone-denied")
})

test("launch with a locked keystore", async ({ page }) => {
  // The preview's keystore reads from localStorage.
  await page.addInitScript(
    `Storage.prototype.getItem = () => { throw new Error("the keystore is locked") }`
  )
  await page.goto("/")
  await expect(page.getByText("Ringside couldn’t start")).toBeVisible()
  await captureScreen(page, "launch-error")
})
