import { act, screen } from "@testing-library/react-native"

import type { DiscProfile } from "services/api"
import { refuseRequest } from "test/support/fakeServer"
import { buildContact, createId } from "test/support/fixtures"
import {
  advanceTime,
  renderComponent,
  renderScreen,
} from "test/support/renderScreen"

import { DiscProfileCard } from "../DiscProfileCard"

const route = "GET /contacts/:contactId/disc-profile"
const contactId = createId()
const profile: DiscProfile = {
  d: 22,
  i: 10,
  s: 20,
  c: 48,
  primary: "C",
  confidence: "low",
  phrases: ["Here’s the data."],
  basedOnCallIds: [createId()],
  updatedAt: "2026-01-04T15:30:00Z",
}

function renderCard(response: object) {
  return renderComponent(<DiscProfileCard contactId={contactId} />, {
    handlers: { [route]: response },
  })
}

test("acceptance 8: a profile from one call shows low confidence and its four shares", async () => {
  await renderCard({ profile, isUpdating: false })

  expect(screen.getByText("Low confidence")).toBeOnTheScreen()
  expect(
    screen.getAllByRole("img").map((row) => row.props["aria-label"])
  ).toEqual([
    "Dominance, 22%",
    "Influence, 10%",
    "Steadiness, 20%",
    "Conscientiousness, 48%",
  ])
})

test("a profile shows its phrases and the approach to its primary type", async () => {
  await renderCard({ profile, isUpdating: false })

  expect(screen.getByText("Here’s the data.")).toBeOnTheScreen()
  expect(screen.getByText(/Bring exact numbers/)).toBeOnTheScreen()
})

test.each([
  [false, "Profile available after first analysed call"],
  [true, "Building the profile"],
])(
  "without a profile and with isUpdating %s, the card says %s",
  async (isUpdating, expected) => {
    await renderCard({ isUpdating })

    expect(screen.getByText(expected)).toBeOnTheScreen()
  }
)

test("a failed load offers Retry", async () => {
  await renderCard(refuseRequest(500, "internal"))

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen()
})

test("acceptance 11: a call_deleted event replaces the profile with the recomputed one", async () => {
  const { server } = await renderScreen("ContactDetail", {
    params: { contactId },
    handlers: {
      "GET /contacts/:contactId": buildContact({ id: contactId }),
      "GET /calls": { items: [] },
      [route]: {
        profile: { ...profile, confidence: "medium" },
        isUpdating: false,
      },
    },
  })
  await advanceTime()
  expect(screen.getByText("Medium confidence")).toBeOnTheScreen()

  server.setHandlers({ [route]: { profile, isUpdating: false } })
  act(() => server.sendEvent({ type: "call_deleted", callId: createId() }))
  await advanceTime(1000)

  expect(screen.getByText("Low confidence")).toBeOnTheScreen()
})
