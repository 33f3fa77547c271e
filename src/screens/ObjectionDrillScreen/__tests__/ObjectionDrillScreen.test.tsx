import { act, fireEvent, screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import { navigationRef } from "navigation/navigationRef"
import type { Grade, RecentObjection } from "services/api"
import { refuseRequest } from "test/support/fakeServer"
import { buildContact, buildUser, createId } from "test/support/fixtures"
import { pressControl } from "test/support/formActions"
import { renderScreen } from "test/support/renderScreen"

const recentObjection: RecentObjection = {
  callId: createId(),
  callStartedAt: "2026-01-04T15:30:00Z",
  contactName: "Dana Whitfield",
  type: "timing",
  quote: "Not before the audit.",
  suggestedResponse: "When does the audit end?",
  startMs: 5000,
}
const grade: Grade = {
  score: 75,
  band: "good",
  feedback: "You asked first.",
  betterResponse: "Compared with what?",
}

function renderDrill({
  handlers,
  ...options
}: Parameters<typeof renderScreen<"ObjectionDrill">>[1] = {}) {
  return renderScreen("ObjectionDrill", {
    user: buildUser({ methodology: "spin" }),
    handlers: {
      "GET /drills/recent-objections": { items: [recentObjection] },
      "POST /drills/grades": grade,
      ...handlers,
    },
    ...options,
  })
}

async function typeAnswer(text: string) {
  await pressControl("Try my answer")
  fireEvent.changeText(screen.getByLabelText("Your answer"), text)
}

test("offline, the drill shows the response of the user's methodology", async () => {
  await renderDrill({ isOnline: false })

  expect(
    screen.getByText(/check it against your own numbers/)
  ).toBeOnTheScreen()
})

test("a contact's DISC type changes the response and its explanation", async () => {
  const contact = buildContact({ name: "Dana Whitfield" })
  await renderDrill({
    params: { contactId: contact.id },
    handlers: {
      "GET /contacts/:contactId": contact,
      "GET /contacts/:contactId/disc-profile": {
        isUpdating: false,
        profile: { primary: "C" },
      },
    },
  })

  expect(screen.getByText("For Dana · C type")).toBeOnTheScreen()
  expect(screen.getByText(/check every assumption/)).toBeOnTheScreen()
  expect(screen.getByText(/Dana decides on evidence/)).toBeOnTheScreen()
})

test("selecting a type starts at its first prompt", async () => {
  await renderDrill()
  await pressControl("Next")

  await pressControl("Timing", "radio")

  expect(screen.getByText("“Call me back next quarter.”")).toBeOnTheScreen()
})

test("the prompt count includes the recent objections of the type", async () => {
  await renderDrill()

  await pressControl("Timing", "radio")

  expect(screen.getByText("1 of 4")).toBeOnTheScreen()
})

test("callId opens that call's objection", async () => {
  await renderDrill({
    params: { type: "timing", callId: recentObjection.callId },
  })

  expect(screen.getByText("“Not before the audit.”")).toBeOnTheScreen()
  expect(screen.getByText("“When does the audit end?”")).toBeOnTheScreen()
})

test("Next wraps from the last prompt to the first", async () => {
  await renderDrill({
    params: { type: "timing", callId: recentObjection.callId },
  })

  await pressControl("Next")

  expect(screen.getByText("1 of 4")).toBeOnTheScreen()
})

test("a submitted answer is graded against the shown objection", async () => {
  const { server } = await renderDrill()
  await typeAnswer(" Why is that? ")

  await pressControl("Get feedback")

  expect(server.getRequests("POST /drills/grades")[0]?.body).toEqual({
    objectionType: "price",
    objection: "That’s too expensive for what we need right now.",
    response: "Why is that?",
  })
  expect(screen.getByText("You asked first.")).toBeOnTheScreen()
})

test.each([
  [" ", "Type your answer first."],
  ["a".repeat(1001), "Keep it to 1,000 characters or fewer."],
])("invalid answer %# is refused without a request", async (text, expected) => {
  const { server } = await renderDrill()
  await typeAnswer(text)

  await pressControl("Get feedback")

  expect(screen.getByText(expected)).toBeOnTheScreen()
  expect(server.getRequests("POST /drills/grades")).toEqual([])
})

test("a failed grading shows the error and keeps the answer", async () => {
  await renderDrill({
    handlers: { "POST /drills/grades": refuseRequest(503, "coach_busy") },
  })
  await typeAnswer("Why is that?")

  await pressControl("Get feedback")

  expect(screen.getByText(/Coach is busy, try again/)).toBeOnTheScreen()
  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue(
    "Why is that?"
  )
})

test("returning to the model response keeps the draft", async () => {
  await renderDrill()
  await typeAnswer("Why is that?")

  await pressControl("Back")
  await pressControl("Try my answer")

  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue(
    "Why is that?"
  )
})

test("offline, grading is disabled with an explanation", async () => {
  await renderDrill({ isOnline: false })

  await pressControl("Try my answer")

  expect(screen.getByRole("button", { name: "Get feedback" })).toBeDisabled()
  expect(screen.getByText(/Feedback needs a connection/)).toBeOnTheScreen()
})

test("the system back action closes the answer form and keeps the draft", async () => {
  await renderDrill()
  await typeAnswer("Why is that?")

  act(() => navigationRef.goBack())
  await pressControl("Try my answer")

  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue(
    "Why is that?"
  )
})

test("leaving the drill with a draft asks for confirmation", async () => {
  await renderDrill()
  await typeAnswer("Why is that?")
  await pressControl("Back")

  await pressControl("Back")

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
})

test("a field error is announced to the screen reader", async () => {
  await renderDrill()
  await typeAnswer(" ")

  await pressControl("Get feedback")

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Type your answer first."
  )
})
