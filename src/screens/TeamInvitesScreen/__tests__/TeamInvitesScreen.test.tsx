import { screen } from "@testing-library/react-native"

import { fillFields, pressControl } from "test/support/formActions"
import { renderTeamScreen } from "test/support/renderTeamScreen"

test("a mistyped email stays in the field with its reason", async () => {
  const skipped = [{ email: "noah.x.com", reason: "invalid_email" }]
  await renderTeamScreen("TeamInvites", {
    handlers: { "POST /team/invites": { invites: [], skipped } },
  })
  fillFields({ Emails: "jo@x.com, noah.x.com" })

  await pressControl("Send invites")

  expect(screen.getByLabelText("Emails")).toHaveDisplayValue("noah.x.com")
  expect(
    screen.getByText("noah.x.com isn’t an email address.")
  ).toBeOnTheScreen()
})
