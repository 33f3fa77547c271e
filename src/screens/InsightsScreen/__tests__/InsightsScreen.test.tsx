import { screen } from "@testing-library/react-native"

import { refuseRequest, type Handler } from "test/support/fakeServer"
import { pressControl } from "test/support/formActions"
import { getCurrentRoute, renderScreen } from "test/support/renderScreen"
import { buildInsights } from "test/support/teamFixtures"

const renderInsights = (response: Handler = buildInsights()) =>
  renderScreen("Insights", { handlers: { "GET /insights": response } })

test("one analysed call shows the empty state", async () => {
  await renderInsights(buildInsights({ totalCallCount: 1 }))

  expect(screen.getByText("Your trends start at two calls")).toBeOnTheScreen()
})

test("the overall score shows its change from the previous period", async () => {
  await renderInsights()

  expect(screen.getByText("67")).toBeOnTheScreen()
  expect(
    screen.getByLabelText("Up 5 from the previous period")
  ).toBeOnTheScreen()
})

test("the weakest metric is named as the thing to work on", async () => {
  await renderInsights()

  expect(
    screen.getByRole("button", { name: /Work on this/ })
  ).toHaveTextContent(/Commitment language/)
})

test("a period chip requests that many days", async () => {
  const { server } = await renderInsights()

  await pressControl("7 days", "radio")

  expect(String(server.getRequests("GET /insights").at(-1)?.params.days)).toBe(
    "7"
  )
})

test("a metric card opens its target range", async () => {
  await renderInsights()

  await pressControl(/Talk-to-listen/)

  expect(screen.getByText("Aim for 35–55%")).toBeOnTheScreen()
})

test("an objection opens its calls of the period", async () => {
  await renderInsights()

  await pressControl("Price, 17 calls")

  expect(getCurrentRoute()).toEqual({
    name: "ObjectionCalls",
    params: { objectionType: "price", startedAfter: "2026-02-26T00:00:00Z" },
  })
})

test("an objection opens its drill", async () => {
  await renderInsights()

  await pressControl("Practice Timing")

  expect(getCurrentRoute()).toEqual({
    name: "ObjectionDrill",
    params: { type: "timing" },
  })
})

test("a failed load offers Retry", async () => {
  await renderInsights(refuseRequest(500, "internal"))

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen()
})
