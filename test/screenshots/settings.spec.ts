import { longName } from "test/support/fixtures"
import {
  captureScreen,
  clickButton,
  createAccount,
  expect,
  test,
} from "test/support/playwright"

test("Settings and its sheets", async ({ page, app }) => {
  await app.launch(await createAccount())
  await app.openScreen("Settings")
  await captureScreen(page, "settings")

  await page.getByRole("button", { name: "Methodology" }).click()
  await captureScreen(page, "settings-methodology")
  await page.getByRole("radio", { name: "General" }).click()

  await clickButton(page, "Delete my data")
  await captureScreen(page, "settings-delete")
})

test("Settings of an unverified lead with a long name", async ({
  page,
  app,
}) => {
  const account = await createAccount({ displayName: longName })
  await account.send("POST /team", { name: "West Coast" })
  const user = await account.send<object>("GET /me")
  await app.stubResponse("GET /me", { ...user, needsEmailVerification: true })
  await app.launch(account)
  await app.openScreen("Settings")
  await expect(page.getByText("before your first call").last()).toBeVisible()
  await captureScreen(page, "settings-unverified-lead")
})

for (const [screenName, fileName] of [
  ["EditProfile", "edit-profile"],
  ["VerifyEmail", "verify-email"],
  ["ChangePassword", "change-password"],
  ["Privacy", "privacy"],
] as const) {
  test(screenName, async ({ page, app }) => {
    await app.launch(await createAccount())
    await app.openScreen(screenName)
    await captureScreen(page, fileName)
  })
}

test("Devices", async ({ page, app }) => {
  const account = await createAccount()
  const { email, password, user } = account
  const device = { installationId: user.id, name: "Pixel 9" }
  await account.send("POST /auth/sign-in", { email, password, device })
  await app.launch(account)
  await app.openScreen("Devices")
  await expect(page.getByText("This phone")).toBeVisible()
  await captureScreen(page, "devices")

  await clickButton(page, "Sign out Pixel 9")
  await captureScreen(page, "devices-sign-out")
})
