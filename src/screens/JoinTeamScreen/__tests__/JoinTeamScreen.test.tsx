import { screen } from "@testing-library/react-native"

import { refuseRequest } from "test/support/fakeServer"
import { fillFields, pressControl } from "test/support/formActions"
import { renderScreen } from "test/support/renderScreen"

test.each([
  ["invite_expired", /has expired/],
  ["invite_used", /already been used/],
  ["invite_revoked", /was withdrawn/],
  ["invite_wrong_email", /for a different email/],
] as const)("%s has its own message", async (code, expected) => {
  await renderScreen("JoinTeam", {
    handlers: { "POST /team/join": refuseRequest(422, code) },
  })
  fillFields({ "Invite code": "ABCD2345" })

  await pressControl("Join team")

  expect(screen.getByText(expected)).toBeOnTheScreen()
})
