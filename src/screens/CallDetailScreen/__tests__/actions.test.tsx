import { screen } from "@testing-library/react-native"

import { buildReadyDetail } from "test/support/callFixtures"
import { buildContact, buildUser, createId } from "test/support/fixtures"
import { pressControl } from "test/support/formActions"
import { renderCallDetail } from "test/support/renderCallDetail"
import { advanceTime, getCurrentRoute } from "test/support/renderScreen"

const detail = buildReadyDetail()
const callId = detail.call.id

test("acceptance 11: Delete call returns to a list without the call", async () => {
  const { server } = await renderCallDetail(detail)
  await pressControl("Call actions")
  await pressControl("Delete call")
  server.setHandlers({
    "DELETE /calls/:callId": undefined,
    "GET /calls": { items: [] },
  })

  await pressControl("Delete call")
  await advanceTime()

  expect(getCurrentRoute().name).toBe("Calls")
  expect(screen.getByText("No calls yet")).toBeOnTheScreen()
})

test("Change contact sends the ID of the picked contact", async () => {
  const contact = buildContact({ name: "Tom Okafor" })
  const { server } = await renderCallDetail(detail, {
    handlers: { "GET /contacts": { items: [contact] } },
  })

  await pressControl("Call actions")
  await pressControl("Change contact")
  await advanceTime()
  await pressControl(/Tom Okafor/)

  expect(server.getRequests("PUT /calls/:callId/contact")[0]?.body).toEqual({
    contactId: contact.id,
  })
})

test("a lead shares an insight from one segment", async () => {
  await renderCallDetail(detail, {
    user: buildUser({ teamId: createId(), teamRole: "lead" }),
  })

  await pressControl("Transcript", "tab")
  await pressControl("Actions for Dana at 5:41")
  await pressControl("Share insight with team")

  expect(getCurrentRoute()).toEqual({
    name: "ShareInsight",
    params: { callId, segmentId: "price-objection" },
  })
})

test("a rep is not offered Share insight", async () => {
  await renderCallDetail(detail, {
    user: buildUser({ teamId: createId(), teamRole: "rep" }),
  })

  await pressControl("Call actions")

  expect(screen.getByText("Delete call")).toBeOnTheScreen()
  expect(screen.queryByText("Share insight with team")).toBeNull()
})

test("Call again dials the number of a call that has just ended", async () => {
  const { server } = await renderCallDetail(
    buildReadyDetail({ endedAt: new Date().toISOString() })
  )

  await pressControl("Call again")

  expect(server.getRequests("POST /calls")[0]?.body).toMatchObject({
    phoneE164: "+14155550132",
  })
})
