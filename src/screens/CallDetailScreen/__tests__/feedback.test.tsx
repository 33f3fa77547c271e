import { screen } from "@testing-library/react-native"

import { buildReadyDetail } from "test/support/callFixtures"
import { holdResponse, refuse } from "test/support/fakeServer"
import { buildContact, buildUser, createId } from "test/support/fixtures"
import { advanceTime, getCurrentRoute } from "test/support/renderScreen"

import { pressElement, renderCallDetail } from "./renderCallDetail"

const detail = buildReadyDetail()
const callId = detail.call.id

test("acceptance 5: a talkRatio of 0.6 shows as 60% in the warn band", async () => {
  await renderCallDetail(detail)

  await pressElement("tab", "Scorecard")

  expect(
    screen.getByLabelText("Talk-to-listen, 60%, Watch, Aim for 35–55%")
  ).toBeOnTheScreen()
})

test("a fractional count target is rounded to the counts inside it", async () => {
  await renderCallDetail(detail)

  await pressElement("tab", "Scorecard")

  expect(
    screen.getByLabelText("Questions asked, 11, Good, Aim for 4 or more")
  ).toBeOnTheScreen()
  expect(
    screen.getByLabelText("Interruptions, 5, Poor, Aim for 1 or less")
  ).toBeOnTheScreen()
})

test("acceptance 6: a price objection shows its quote and suggested response", async () => {
  await renderCallDetail(detail)

  expect(screen.getByText("Price")).toBeOnTheScreen()
  expect(screen.getByText(/that’s too expensive/)).toBeOnTheScreen()
  expect(screen.getByText(/Try: “Compared with what\?/)).toBeOnTheScreen()
})

test.each([
  [67, "5 above avg"],
  [72, "At your avg"],
  [80, "8 below avg"],
])(
  "a score of 72 against an average of %d reads %s",
  async (averageOverall, expected) => {
    await renderCallDetail({ ...detail, averageOverall })

    expect(screen.getByText(expected)).toBeOnTheScreen()
  }
)

test("Practice this objection opens the drill for the type, call and contact", async () => {
  await renderCallDetail(detail)

  await pressElement("button", "Practice this objection")

  expect(getCurrentRoute()).toEqual({
    name: "ObjectionDrill",
    params: { type: "price", callId, contactId: detail.call.contactId },
  })
})

test("a next step is checked before the response arrives", async () => {
  await renderCallDetail(detail, {
    handlers: { "PUT /calls/:callId/next-steps/0": holdResponse },
  })

  await pressElement("checkbox", /Send the cost breakdown/)

  expect(screen.getByRole("checkbox")).toBeChecked()
})

test("a next step is unchecked again when the request fails", async () => {
  await renderCallDetail(detail, {
    handlers: { "PUT /calls/:callId/next-steps/0": refuse(500, "internal") },
  })

  await pressElement("checkbox", /Send the cost breakdown/)

  expect(screen.getByRole("checkbox")).not.toBeChecked()
})

test("a press on the selected outcome clears it", async () => {
  const { server } = await renderCallDetail(
    buildReadyDetail({ outcome: "not_now" })
  )

  await pressElement("radio", "Not now")

  expect(server.getRequests("PUT /calls/:callId/outcome")[0]?.body).toEqual({})
})

test("acceptance 11: Delete call returns to a list without the call", async () => {
  const { server } = await renderCallDetail(detail)
  await pressElement("button", "Call actions")
  await pressElement("button", "Delete call")
  server.setHandlers({
    "DELETE /calls/:callId": undefined,
    "GET /calls": { items: [] },
  })

  await pressElement("button", "Delete call")
  await advanceTime()

  expect(getCurrentRoute().name).toBe("Calls")
  expect(screen.getByText("No calls yet")).toBeOnTheScreen()
})

test("Change contact sends the ID of the picked contact", async () => {
  const contact = buildContact({ name: "Tom Okafor" })
  const { server } = await renderCallDetail(detail, {
    handlers: { "GET /contacts": { items: [contact] } },
  })

  await pressElement("button", "Call actions")
  await pressElement("button", "Change contact")
  await advanceTime()
  await pressElement("button", /Tom Okafor/)

  expect(server.getRequests("PUT /calls/:callId/contact")[0]?.body).toEqual({
    contactId: contact.id,
  })
})

test("a lead shares an insight from one segment", async () => {
  await renderCallDetail(detail, {
    user: buildUser({ teamId: createId(), teamRole: "lead" }),
  })

  await pressElement("tab", "Transcript")
  await pressElement("button", "Actions for Dana at 5:41")
  await pressElement("button", "Share insight with team")

  expect(getCurrentRoute()).toEqual({
    name: "ShareInsight",
    params: { callId, segmentId: "price-objection" },
  })
})

test("a rep is not offered Share insight", async () => {
  await renderCallDetail(detail, {
    user: buildUser({ teamId: createId(), teamRole: "rep" }),
  })

  await pressElement("button", "Call actions")

  expect(screen.getByText("Delete call")).toBeOnTheScreen()
  expect(screen.queryByText("Share insight with team")).toBeNull()
})

test("Call again dials the number of a call that has just ended", async () => {
  const { server } = await renderCallDetail(
    buildReadyDetail({ endedAt: new Date().toISOString() })
  )

  await pressElement("button", "Call again")

  expect(server.getRequests("POST /calls")[0]?.body).toMatchObject({
    phoneE164: "+14155550132",
  })
})
