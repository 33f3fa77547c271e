import {
  captureScreen,
  createAccount,
  expect,
  test,
  type PreviewApp,
} from "test/support/playwright"

test("profile and brief", async ({ page, app }) => {
  const account = await createAccount()
  const { id: contactId } = await account.createContact()
  await account.placeCall({ contactId })
  await app.launch(account)
  await app.openScreen("ContactDetail", { contactId })
  await expect(page.getByText("Low confidence")).toBeVisible()
  await captureScreen(page, "profile")

  await page.getByRole("button", { name: /^Before you call/ }).click()
  await captureScreen(page, "brief")
  await page
    .getByRole("heading", { name: "Past objections" })
    .scrollIntoViewIfNeeded()
  await captureScreen(page, "brief-end")
})

test("contact without a profile", async ({ page, app }) => {
  const account = await createAccount()
  const { id: contactId } = await account.createContact()
  await app.launch(account)
  await app.openScreen("ContactDetail", { contactId })
  await expect(page.getByText(/^Profile available after/)).toBeVisible()
  await captureScreen(page, "profile-empty")
})

const profileRoute = "GET /contacts/:contactId/disc-profile"
const briefRoute = "GET /contacts/:contactId/brief"

const stubsByState: Record<string, (app: PreviewApp) => Promise<unknown>[]> = {
  pending: (app) => [
    app.stubResponse(profileRoute, { isUpdating: true }),
    app.stubResponse(briefRoute, {
      openNextSteps: [],
      dealFacts: [],
      objections: [],
    }),
  ],
  loading: (app) => [
    app.holdRequests(profileRoute),
    app.holdRequests(briefRoute),
  ],
  error: (app) => [
    app.failRequests(profileRoute),
    app.failRequests(briefRoute),
  ],
}

for (const [state, stubRequests] of Object.entries(stubsByState)) {
  test(`profile and brief, ${state}`, async ({ page, app }) => {
    const account = await createAccount()
    const { id: contactId } = await account.createContact()
    await account.placeCall({ contactId })
    await app.launch(account)
    await Promise.all(stubRequests(app))
    await app.openScreen("ContactDetail", { contactId })
    await captureScreen(page, `profile-${state}`, {
      isLoading: state !== "error",
    })

    await page.getByRole("button", { name: /^Before you call/ }).click()
    await captureScreen(page, `brief-${state}`, {
      isLoading: state !== "error",
    })
  })
}
