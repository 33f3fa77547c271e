import { fillFields, pressControl } from "test/support/formActions"
import { renderScreen } from "test/support/renderScreen"

const handlers = {
  "GET /blocked-numbers": { items: [{ phoneE164: "+14155550132" }] },
  "POST /blocked-numbers": undefined,
  "DELETE /blocked-numbers": undefined,
}

test("a typed number is blocked in E.164", async () => {
  const { server } = await renderScreen("BlockedNumbers", { handlers })
  await pressControl("Add a number")
  fillFields({ "Phone number": "212.555.0188" })

  await pressControl("Block number")

  expect(server.getRequests("POST /blocked-numbers")[0]?.body).toEqual({
    phoneE164: "+12125550188",
  })
})

test("a block is cleared only after confirmation", async () => {
  const { server } = await renderScreen("BlockedNumbers", { handlers })

  await pressControl("Remove (415) 555-0132")
  expect(server.getRequests("DELETE /blocked-numbers")).toHaveLength(0)

  await pressControl("Allow calls")
  expect(server.getRequests("DELETE /blocked-numbers")).toHaveLength(1)
})
