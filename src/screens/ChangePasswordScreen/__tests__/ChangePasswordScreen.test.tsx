import { screen } from "@testing-library/react-native"

import { refuseRequest, type Handler } from "test/support/fakeServer"
import { fillFields, pressControl } from "test/support/formActions"
import { renderScreen } from "test/support/renderScreen"

async function submitChange(reply: Handler) {
  await renderScreen("ChangePassword", {
    handlers: { "PUT /auth/password": reply },
  })
  fillFields({
    "Current password": "previous",
    "New password": "correct horse",
  })
  await pressControl("Save password")
}

test("an accepted change is confirmed in a toast", async () => {
  await submitChange(undefined)

  expect(screen.getByText("Your password is changed.")).toBeOnTheScreen()
})

test("wrong_password is shown at the current password field", async () => {
  await submitChange(refuseRequest(422, "wrong_password"))

  expect(
    screen.getByHintText("That isn’t your current password.")
  ).toHaveDisplayValue("previous")
})
