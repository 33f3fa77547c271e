import { createAccount, expect, test } from "test/support/playwright"

test("Insights charts two calls and shows the day's value on touch", async ({
  page,
  app,
}) => {
  const rep = await createAccount()
  await rep.placeCall()
  const { call } = await rep.placeCall()
  await app.launch(rep)
  await page.getByRole("tab", { name: "Insights" }).click()
  const chart = page.getByRole("img", { name: /Overall score by day/ })
  const { width, height } = (await chart.boundingBox())!

  await chart.click({ position: { x: width - 20, y: height / 2 } })

  await expect(chart).toContainText(`Overall score: ${call.overall}`)
})
