import { act, screen } from "@testing-library/react-native"

import { buildUser, createId } from "test/support/fixtures"
import {
  advanceTime,
  getCurrentRoute,
  renderApp,
} from "test/support/renderScreen"

test.each([
  ["SignIn", null],
  // The first step of Onboarding's own stack.
  ["Profile", buildUser({ consentAcceptedAt: undefined })],
  ["Calls", buildUser()],
])("the first route is %s for the matching user", async (expected, user) => {
  await renderApp({ user })

  expect(getCurrentRoute().name).toBe(expected)
})

test("the Team tab appears on the user_updated event that brings a teamId", async () => {
  const user = buildUser()
  const { server } = await renderApp({ user })
  expect(screen.queryByRole("tab", { name: "Team" })).toBeNull()

  server.setHandlers({
    "GET /me": { ...user, teamId: createId(), teamRole: "rep" },
  })
  act(() => server.sendEvent({ type: "user_updated" }))
  await advanceTime()

  expect(screen.getByRole("tab", { name: "Team" })).toBeOnTheScreen()
})
