import { act, fireEvent, screen } from "@testing-library/react-native"

import { buildReadyDetail } from "test/support/callFixtures"
import { refuseRequest, type Handlers } from "test/support/fakeServer"
import { buildAnalysis } from "test/support/fixtures"
import { pressControl } from "test/support/formActions"
import { renderCallDetail } from "test/support/renderCallDetail"
import { advanceTime, getCurrentRoute } from "test/support/renderScreen"

const saveRoute = "PUT /calls/:callId/follow-up"

function buildDetail(followUpEdited?: string) {
  return {
    ...buildReadyDetail({ id: "call-1" }),
    analysis: buildAnalysis({ followUpDraft: "Draft text", followUpEdited }),
  }
}

async function renderSummary(handlers?: Handlers) {
  const runtime = await renderCallDetail(buildDetail(), { handlers })
  await pressControl("Summary", "tab")
  return runtime
}

async function typeFollowUp(text: string) {
  await pressControl("Edit")
  fireEvent.changeText(screen.getByLabelText("Message"), text)
  await advanceTime()
}

async function saveFollowUp(text: string) {
  await typeFollowUp(text)
  await pressControl("Save")
  await advanceTime()
}

async function renderConflict() {
  const runtime = await renderSummary({
    [saveRoute]: refuseRequest(409, "follow_up_conflict"),
  })
  runtime.server.setHandlers({
    "GET /calls/:callId": buildDetail("Server text"),
  })
  await saveFollowUp("Local text")
  return runtime
}

test("acceptance 9: an offline edit is pending, and persists after the reconnect", async () => {
  const { server, device } = await renderSummary()
  act(() => device.setNetwork("none"))
  await saveFollowUp("Local text")
  expect(screen.getByText("Saved, will sync")).toBeOnTheScreen()

  server.setHandlers({
    [saveRoute]: undefined,
    "GET /calls/:callId": buildDetail("Local text"),
  })
  act(() => device.setNetwork("wifi"))
  await advanceTime(1000)

  const actual = server.getRequests(saveRoute).map(({ body }) => body)
  expect(actual).toEqual([{ text: "Local text", baseText: "Draft text" }])
  expect(screen.getByText("Local text")).toBeOnTheScreen()
  expect(screen.queryByText("Saved, will sync")).toBeNull()
})

test("keeping the local text of a conflict sends it over the server's", async () => {
  const { server } = await renderConflict()

  await pressControl("Keep this phone’s text")

  expect(server.getRequests(saveRoute).at(-1)?.body).toEqual({
    text: "Local text",
    baseText: "Server text",
  })
})

test("keeping the server's text of a conflict drops the local text", async () => {
  await renderConflict()

  await pressControl("Keep the other text")

  expect(screen.getByText("Server text")).toBeOnTheScreen()
  expect(screen.queryByText("Local text")).toBeNull()
})

test("a rejected edit stays visible with its reason", async () => {
  await renderSummary({ [saveRoute]: refuseRequest(400, "invalid_input") })

  await saveFollowUp("Local text")

  expect(screen.getByText("Local text")).toBeOnTheScreen()
  expect(screen.getByText(/Your edit didn’t sync\. \w+/)).toBeOnTheScreen()
})

test("text over the limit is refused with the limit", async () => {
  await renderSummary()

  await saveFollowUp("a".repeat(10_001))

  expect(
    screen.getByText("Keep it to 10,000 characters or fewer.")
  ).toBeOnTheScreen()
})

test("leaving the editor with changes waits for a confirmation", async () => {
  await renderSummary()
  await typeFollowUp("Local text")

  await pressControl("Back")
  expect(getCurrentRoute().name).toBe("EditFollowUp")

  await pressControl("Discard")
  expect(getCurrentRoute().name).toBe("CallDetail")
})

test("Copy puts the follow-up on the clipboard", async () => {
  const { services } = await renderSummary()

  await pressControl("Copy")

  expect(services.clipboard.copyText).toHaveBeenCalledWith("Draft text")
})

test("Share opens the share sheet with the follow-up", async () => {
  const { services } = await renderSummary()

  await pressControl("Share")

  expect(services.share.shareText).toHaveBeenCalledWith({
    text: "Draft text",
    subject: "Following up on our call",
  })
})
