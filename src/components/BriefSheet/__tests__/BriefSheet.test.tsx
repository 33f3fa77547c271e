import { fireEvent, screen } from "@testing-library/react-native"

import type { Brief } from "services/api"
import { refuseRequest } from "test/support/fakeServer"
import { createId } from "test/support/fixtures"
import { advanceTime, renderComponent } from "test/support/renderScreen"

import { BriefSheet } from "../BriefSheet"

const route = "GET /contacts/:contactId/brief"
const stepRoute = "PUT /calls/:callId/next-steps/1"
const source = { callId: createId(), callStartedAt: "2026-01-04T15:30:00Z" }
const brief: Brief = {
  discType: "D",
  lastCall: { ...source, bullets: ["They run 40 trucks."] },
  openNextSteps: [
    { ...source, startMs: 1000, stepIndex: 1, text: "Send the quote." },
  ],
  dealFacts: [
    { ...source, startMs: 341_000, kind: "budget", text: "$18,000 a year." },
  ],
  objections: [
    {
      ...source,
      startMs: 2000,
      objectionType: "price",
      text: "Too expensive.",
    },
  ],
}

function renderSheet(handlers: Record<string, object>, isOpen = true) {
  return renderComponent(
    <BriefSheet contactId={createId()} isOpen={isOpen} onClose={jest.fn()} />,
    { handlers }
  )
}

async function completeStep() {
  fireEvent.press(
    screen.getByRole("button", { name: "Mark as done: Send the quote." })
  )
  await advanceTime()
}

test("a closed sheet loads the brief", async () => {
  const { server } = await renderSheet({ [route]: brief }, false)

  expect(server.getRequests(route)).toHaveLength(1)
})

test("the sheet shows the tip, summary, steps, timed facts and objections", async () => {
  await renderSheet({ [route]: brief })

  for (const expected of [
    /Lead with the result/,
    "They run 40 trucks.",
    "Send the quote.",
    "$18,000 a year.",
    "5:41",
    "“Too expensive.”",
  ]) {
    expect(screen.getByText(expected)).toBeOnTheScreen()
  }
})

test("a brief without a call shows the empty state", async () => {
  await renderSheet({
    [route]: { openNextSteps: [], dealFacts: [], objections: [] },
  })

  expect(screen.getByText("Nothing to catch up on yet")).toBeOnTheScreen()
})

test("a completed step leaves the brief", async () => {
  const { server } = await renderSheet({ [route]: brief, [stepRoute]: {} })
  server.setHandlers({ [route]: { ...brief, openNextSteps: [] } })

  await completeStep()

  expect(server.getRequests(stepRoute)[0]?.body).toEqual({ isCompleted: true })
  expect(screen.queryByText("Send the quote.")).toBeNull()
})

test("a step that fails to save stays, with an error", async () => {
  await renderSheet({
    [route]: brief,
    [stepRoute]: refuseRequest(500, "internal"),
  })

  await completeStep()

  expect(screen.getByText("Send the quote.")).toBeOnTheScreen()
  expect(screen.getByRole("alert")).toBeOnTheScreen()
})
