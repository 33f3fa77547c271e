import { fireEvent, screen } from "@testing-library/react-native"

import { buildThread } from "test/support/coachFixtures"
import { refuseRequest } from "test/support/fakeServer"
import {
  advanceTime,
  getCurrentRoute,
  renderScreen,
} from "test/support/renderScreen"

const thread = buildThread({ title: "Who signs off?" })

const renderHistory = (items = [thread]) =>
  renderScreen("CoachHistory", {
    handlers: { "GET /coach/threads": { items } },
  })

async function pressText(text: string) {
  fireEvent.press(screen.getByText(text))
  await advanceTime()
}

async function deleteThread() {
  fireEvent.press(screen.getByLabelText("Delete “Who signs off?”"))
  await pressText("Delete conversation")
}

test("a row opens its thread", async () => {
  await renderHistory()

  await pressText("Who signs off?")

  expect(getCurrentRoute()).toEqual({
    name: "CoachThread",
    params: { threadId: thread.id },
  })
})

test("a confirmed deletion removes the row", async () => {
  const { server } = await renderHistory()
  server.setHandlers({
    [`DELETE /coach/threads/${thread.id}`]: undefined,
    "GET /coach/threads": { items: [] },
  })

  await deleteThread()

  expect(screen.getByText("No conversations yet")).toBeOnTheScreen()
})

test("a failed deletion is shown and keeps the row", async () => {
  const { server } = await renderHistory()
  server.setHandlers({
    "DELETE /coach/threads/:threadId": refuseRequest(500, "internal"),
  })

  await deleteThread()

  expect(screen.getByRole("alert")).toBeOnTheScreen()
  expect(screen.getByText("Who signs off?")).toBeOnTheScreen()
})

test("the empty state leads to the Coach tab", async () => {
  await renderHistory([])

  await pressText("Ask Coach")

  expect(getCurrentRoute().name).toBe("Coach")
})
