import {
  captureScreen,
  createAccount,
  expect,
  test,
} from "test/support/playwright"
import { buildInsights } from "test/support/teamFixtures"

test("Insights with calls", async ({ page, app }) => {
  await app.stubResponse("GET /insights", buildInsights())
  await app.launch(await createAccount())
  await app.openScreen("Insights")
  await expect(page.getByText("Work on this")).toBeVisible()
  await captureScreen(page, "insights")

  await page
    .getByRole("button", { name: "Practice Authority" })
    .scrollIntoViewIfNeeded()
  await captureScreen(page, "insights-objections")

  await page.getByRole("button", { name: "Talk-to-listen" }).click()
  await captureScreen(page, "insights-metric")
})

test("Insights without calls", async ({ page, app }) => {
  await app.launch(await createAccount())
  await app.openScreen("Insights")
  await expect(page.getByText("Your trends start at two calls")).toBeVisible()
  await captureScreen(page, "insights-empty")
})

test("Insights while loading and failing", async ({ page, app }) => {
  await app.holdRequests("GET /insights")
  await app.launch(await createAccount())
  await app.openScreen("Insights")
  await captureScreen(page, "insights-loading", { isLoading: true })

  await app.failRequests("GET /insights")
  await page.getByRole("radio", { name: "7 days" }).click()
  await expect(page.getByText("We couldn’t load this")).toBeVisible()
  await captureScreen(page, "insights-error")

  await app.setOffline(true)
  await page.getByRole("radio", { name: "90 days" }).click()
  await captureScreen(page, "insights-offline")
})
