import { act, fireEvent, screen } from "@testing-library/react-native"

import type { CoachConversation, QuestionInput } from "services/api"
import { buildCitation, buildConversation } from "test/support/coachFixtures"
import {
  holdResponse,
  refuseRequest,
  type Handler,
} from "test/support/fakeServer"
import { pressControl } from "test/support/formActions"
import { getCurrentRoute, renderScreen } from "test/support/renderScreen"

const askRoute = "POST /coach/threads/:threadId/questions"
const question = "What budget did Dana give?"

const buildAnswerHandlers = (conversation: CoachConversation) => ({
  [askRoute]: conversation,
  "GET /coach/threads/:threadId": conversation,
})

async function renderMemoryMode(handlers: Record<string, Handler> = {}) {
  const runtime = await renderScreen("Coach", { handlers })
  fireEvent.press(screen.getByRole("tab", { name: "Ask my calls" }))
  const getQuestions = () =>
    runtime.server
      .getRequests(askRoute)
      .map(({ path, body }) => ({ path, ...(body as QuestionInput) }))
  return { ...runtime, getQuestions }
}

const getInput = () => screen.getByLabelText("Your question")
const getSendButton = () => screen.getByRole("button", { name: "Send" })

async function askQuestion(text = question) {
  fireEvent.changeText(getInput(), text)
  await pressControl("Send")
}

test("acceptance 7: a citation opens Call Detail at its segment", async () => {
  const citation = buildCitation({ startMs: 341_000 })
  await renderMemoryMode(
    buildAnswerHandlers(buildConversation({ citations: [citation] }))
  )

  await askQuestion()
  await pressControl(/We set aside eighteen thousand/)

  expect(getCurrentRoute()).toEqual({
    name: "CallDetail",
    params: { callId: citation.callId, startMs: 341_000 },
  })
})

test("a sample question is sent in the selected mode", async () => {
  const { getQuestions } = await renderMemoryMode({ [askRoute]: holdResponse })

  await pressControl("Who raised price this month?")

  expect(getQuestions()).toMatchObject([
    { text: "Who raised price this month?", mode: "memory" },
  ])
})

test("a pending answer shows the typing indicator and blocks a second question", async () => {
  await renderMemoryMode({ [askRoute]: holdResponse })

  await askQuestion()
  fireEvent.changeText(getInput(), "And Marcus?")

  expect(screen.getByLabelText("Coach is answering")).toBeOnTheScreen()
  expect(getSendButton()).toBeDisabled()
})

test("a suggested question continues the thread", async () => {
  const { getQuestions } = await renderMemoryMode(
    buildAnswerHandlers(
      buildConversation({ suggestedQuestions: ["Who signs off?"] })
    )
  )
  await askQuestion()

  await pressControl("Who signs off?")

  const [first, second] = getQuestions()
  expect(second).toMatchObject({ path: first?.path, text: "Who signs off?" })
})

test("a new conversation uses another thread", async () => {
  const { getQuestions } = await renderMemoryMode(
    buildAnswerHandlers(buildConversation())
  )
  await askQuestion()

  await pressControl("New conversation")
  await askQuestion()

  expect(new Set(getQuestions().map(({ path }) => path)).size).toBe(2)
})

describe("after a timeout", () => {
  const handlers = { [askRoute]: refuseRequest(503, "coach_busy") }

  test("the question stays with the busy message", async () => {
    await renderMemoryMode(handlers)

    await askQuestion()

    expect(screen.getByText(question)).toBeOnTheScreen()
    expect(screen.getByText("Coach is busy, try again")).toBeOnTheScreen()
  })

  test("Retry repeats the request with the same IDs", async () => {
    const { server, getQuestions } = await renderMemoryMode(handlers)
    await askQuestion()
    server.setHandlers(
      buildAnswerHandlers(buildConversation({ text: "Eighteen." }))
    )

    await pressControl("Retry")

    const [expected, actual] = getQuestions()
    expect(actual).toEqual(expected)
    expect(screen.getByText("Eighteen.")).toBeOnTheScreen()
  })

  test("Edit returns the question to the composer", async () => {
    await renderMemoryMode(handlers)
    await askQuestion()

    await pressControl("Edit")

    expect(getInput()).toHaveDisplayValue(question)
  })
})

test("1,000 characters outside the basic plane can be sent", async () => {
  await renderMemoryMode()

  fireEvent.changeText(getInput(), "😀".repeat(1000))

  expect(screen.getByText("1,000 / 1,000")).toBeOnTheScreen()
  expect(getSendButton()).toBeEnabled()
})

test("1,001 characters block sending and name the limit", async () => {
  await renderMemoryMode()

  fireEvent.changeText(getInput(), "a".repeat(1001))

  expect(screen.getByText(/Shorten .* to 1,000 characters/)).toBeOnTheScreen()
  expect(getSendButton()).toBeDisabled()
})

test("going offline blocks sending and keeps the draft", async () => {
  const { device } = await renderMemoryMode()
  fireEvent.changeText(getInput(), question)

  act(() => device.setNetwork("none"))

  expect(getSendButton()).toBeDisabled()
  expect(getInput()).toHaveDisplayValue(question)
})

test("each mode keeps its own conversation", async () => {
  await renderMemoryMode(
    buildAnswerHandlers(buildConversation({ text: "Eighteen." }))
  )
  await askQuestion()

  fireEvent.press(screen.getAllByRole("tab", { name: "Coach" })[0]!)
  expect(screen.queryByText("Eighteen.")).toBeNull()
  fireEvent.press(screen.getByRole("tab", { name: "Ask my calls" }))

  expect(screen.getByText("Eighteen.")).toBeOnTheScreen()
})

test("the drill card opens Objection Drill", async () => {
  await renderScreen("Coach")

  await pressControl(/Objection Drill/)

  expect(getCurrentRoute().name).toBe("ObjectionDrill")
})

test("the drill opens from a conversation that has begun", async () => {
  await renderScreen("Coach", {
    handlers: buildAnswerHandlers(buildConversation()),
  })
  await askQuestion()

  await pressControl("Objection Drill")

  expect(getCurrentRoute().name).toBe("ObjectionDrill")
})
