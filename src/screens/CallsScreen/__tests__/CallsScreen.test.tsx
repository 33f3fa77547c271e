import { fireEvent, screen } from "@testing-library/react-native"

import type { Call } from "services/api"
import { refuseRequest, type FakeRequest } from "test/support/fakeServer"
import { buildCall, buildContact } from "test/support/fixtures"
import { pressControl } from "test/support/formActions"
import {
  advanceTime,
  getCurrentRoute,
  renderScreen,
} from "test/support/renderScreen"

const contact = buildContact()
const call = buildCall({ contact, overall: 72, overallBand: "good" })

function renderCalls(items: Call[]) {
  return renderScreen("Calls", {
    handlers: {
      "GET /calls": { items },
      "GET /contacts": { items: [contact] },
    },
  })
}

async function requestDeletion() {
  fireEvent(
    screen.getByRole("button", { name: /Dana Whitfield/ }),
    "accessibilityAction",
    { nativeEvent: { actionName: "delete" } }
  )
  await advanceTime()
}

test("acceptance 1: an account without calls shows the empty state and a Keypad button", async () => {
  await renderCalls([])
  expect(screen.getByText("No calls yet")).toBeOnTheScreen()

  await pressControl("Open Keypad")

  expect(getCurrentRoute().name).toBe("Keypad")
})

test("a row shows the contact, duration, state and score", async () => {
  await renderCalls([call])

  expect(
    screen.getByRole("button", { name: /Dana Whitfield/ })
  ).toHaveTextContent(/3 min.*Ready.*72/)
})

test("an unanswered call without a contact shows its number and end reason", async () => {
  await renderCalls([buildCall({ status: "unanswered", endReason: "busy" })])

  expect(screen.getByText("(415) 555-0132")).toBeOnTheScreen()
  expect(screen.getByText("Busy")).toBeOnTheScreen()
})

test("a failed load shows an error, and Retry loads the calls", async () => {
  const { server } = await renderScreen("Calls", {
    handlers: { "GET /calls": refuseRequest(500, "internal") },
  })
  expect(screen.queryByText("No calls yet")).toBeNull()

  server.setHandlers({ "GET /calls": { items: [call] } })
  await pressControl("Retry")

  expect(screen.getByText("Dana Whitfield")).toBeOnTheScreen()
})

test("the end of the list loads the page at nextCursor", async () => {
  const olderCall = buildCall({ contact: buildContact({ name: "Tom Okafor" }) })
  await renderScreen("Calls", {
    handlers: {
      "GET /calls": ({ params }: FakeRequest) =>
        params.cursor === "page-2"
          ? { items: [olderCall] }
          : { items: [call], nextCursor: "page-2" },
    },
  })
  await advanceTime()

  expect(screen.getByText("Tom Okafor")).toBeOnTheScreen()
})

test("5,000 calls mount fewer than 50 rows", async () => {
  await renderCalls(Array.from({ length: 5000 }, () => buildCall({ contact })))

  expect(screen.getAllByText("Dana Whitfield").length).toBeLessThan(50)
})

test("the state and contact filters combine in the request", async () => {
  const { server } = await renderCalls([buildCall()])

  await pressControl("State")
  await pressControl("Failed", "radio")
  await pressControl("Contact")
  await advanceTime()
  await pressControl(/Dana Whitfield/)

  const actual = server.getRequests("GET /calls").at(-1)?.params
  expect(actual).toEqual({
    status: "failed",
    contactId: contact.id,
    limit: 100,
  })
})

test("a search result opens Call Detail at its segment", async () => {
  const { server } = await renderCalls([call])
  const segment = {
    speaker: "contact",
    startMs: 341_000,
    text: "Eighteen thousand.",
  }
  server.setHandlers({ "GET /call-search": { items: [{ call, segment }] } })

  fireEvent.changeText(screen.getByPlaceholderText(/Search calls/), "eighteen")
  await advanceTime(300)
  await advanceTime()
  await pressControl(/Eighteen thousand/)

  expect(getCurrentRoute()).toEqual({
    name: "CallDetail",
    params: { callId: call.id, startMs: 341_000 },
  })
})

test("the screen reader's delete action removes the call after a confirmation", async () => {
  const { server } = await renderCalls([call])
  await requestDeletion()
  server.setHandlers({
    "DELETE /calls/:callId": undefined,
    "GET /calls": { items: [] },
  })

  await pressControl("Delete call")

  expect(screen.getByText("No calls yet")).toBeOnTheScreen()
})

test("a failed deletion shows its error in the sheet and keeps the call", async () => {
  const { server } = await renderCalls([call])
  await requestDeletion()
  server.setHandlers({
    "DELETE /calls/:callId": refuseRequest(500, "internal"),
  })

  await pressControl("Delete call")

  expect(screen.getByRole("alert")).toBeOnTheScreen()
  expect(screen.getByText("Dana Whitfield")).toBeOnTheScreen()
})
