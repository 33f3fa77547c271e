import { fireEvent, screen } from "@testing-library/react-native"

import { buildConversation, buildMessage } from "test/support/coachFixtures"
import {
  holdResponse,
  refuseRequest,
  type Handler,
} from "test/support/fakeServer"
import { createId } from "test/support/fixtures"
import { advanceTime, renderScreen } from "test/support/renderScreen"

const renderStoredThread = (handler: Handler) =>
  renderScreen("CoachThread", {
    params: { threadId: createId() },
    handlers: { "GET /coach/threads/:threadId": handler },
  })

test("a question about a segment carries its call and start time", async () => {
  const askRoute = "POST /coach/threads/:threadId/questions"
  const params = { callId: createId(), segmentStartMs: 61_000 }
  const { server } = await renderScreen("CoachThread", {
    params,
    handlers: { [askRoute]: holdResponse },
  })

  fireEvent.press(screen.getByText("What could I have said instead?"))
  await advanceTime()

  expect(server.getRequests(askRoute)[0]?.body).toMatchObject({
    ...params,
    mode: "coach",
  })
})

test("a stored thread shows its messages", async () => {
  await renderStoredThread(buildConversation({ text: "Eighteen thousand." }))

  expect(screen.getByText("Eighteen thousand.")).toBeOnTheScreen()
})

test("a question whose answer was deleted says so", async () => {
  const messages = [buildMessage({ role: "user" })]

  await renderStoredThread({ ...buildConversation(), messages })

  expect(screen.getByText(/answer was removed/)).toBeOnTheScreen()
})

test("a deleted thread shows no composer", async () => {
  await renderStoredThread(refuseRequest(404, "not_found"))

  expect(screen.getByText("This conversation is gone")).toBeOnTheScreen()
  expect(screen.queryByLabelText("Your question")).toBeNull()
})

test("a failed load offers Retry", async () => {
  await renderStoredThread(refuseRequest(500, "internal"))

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen()
})
