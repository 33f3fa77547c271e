import { buildCall } from "test/support/fixtures"
import { renderScreen } from "test/support/renderScreen"

test("the request names the objection type and period", async () => {
  const params = {
    objectionType: "price",
    startedAfter: "2026-01-01T05:00:00Z",
  } as const
  const { server } = await renderScreen("ObjectionCalls", {
    params,
    handlers: { "GET /calls": { items: [buildCall()] } },
  })

  expect(server.getRequests("GET /calls").at(-1)?.params).toEqual(params)
})
