import { screen } from "@testing-library/react-native"

import { buildReadyDetail } from "test/support/callFixtures"
import { holdResponse, refuseRequest } from "test/support/fakeServer"
import { pressControl } from "test/support/formActions"
import { renderCallDetail } from "test/support/renderCallDetail"
import { getCurrentRoute } from "test/support/renderScreen"

const detail = buildReadyDetail()
const callId = detail.call.id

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

  await pressControl("Practice this objection")

  expect(getCurrentRoute()).toEqual({
    name: "ObjectionDrill",
    params: { type: "price", callId, contactId: detail.call.contactId },
  })
})

test("a next step is checked before the response arrives", async () => {
  await renderCallDetail(detail, {
    handlers: { "PUT /calls/:callId/next-steps/0": holdResponse },
  })

  await pressControl(/Send the cost breakdown/, "checkbox")

  expect(screen.getByRole("checkbox")).toBeChecked()
})

test("a next step is unchecked again when the request fails", async () => {
  await renderCallDetail(detail, {
    handlers: {
      "PUT /calls/:callId/next-steps/0": refuseRequest(500, "internal"),
    },
  })

  await pressControl(/Send the cost breakdown/, "checkbox")

  expect(screen.getByRole("checkbox")).not.toBeChecked()
})

test("a press on the selected outcome clears it", async () => {
  const { server } = await renderCallDetail(
    buildReadyDetail({ outcome: "not_now" })
  )

  await pressControl("Not now", "radio")

  expect(server.getRequests("PUT /calls/:callId/outcome")[0]?.body).toEqual({})
})
