import { screen } from "@testing-library/react-native"

import { fillFields, pressControl } from "test/support/formActions"
import { renderTeamScreen } from "test/support/renderTeamScreen"

import { splitEmails } from "../splitEmails"

test.each([
  [
    "a@x.com, b@x.com;c@x.com\nd@x.com e@x.com",
    ["a@x.com", "b@x.com", "c@x.com", "d@x.com", "e@x.com"],
  ],
  [
    'Jo Alvarez <jo@x.com>; "Kim, Noah" <noah@x.com>',
    ["jo@x.com", "noah@x.com"],
  ],
  ["a@x.com Jo <jo@x.com>", ["a@x.com", "jo@x.com"]],
])("splitEmails reads %j", (text, expected) => {
  expect(splitEmails(text)).toEqual(expected)
})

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
