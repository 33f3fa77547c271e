import { screen } from "@testing-library/react-native"

import { buildUser } from "test/support/fixtures"
import { fillFields, pressControl } from "test/support/formActions"
import { getCurrentRoute, renderScreen } from "test/support/renderScreen"

test("a saved name shows in Settings", async () => {
  const user = buildUser()
  const { server } = await renderScreen("Settings", { user })
  const savedUser = { ...user, displayName: "Sam Okafor" }
  server.setHandlers({ "PATCH /me": savedUser, "GET /me": savedUser })
  await pressControl(/Sam Rivera/)

  fillFields({ "Your name": "Sam Okafor" })
  await pressControl("Save")

  expect(getCurrentRoute().name).toBe("Settings")
  expect(screen.getByText("Sam Okafor")).toBeVisible()
})

test("leaving with an unsaved name asks first", async () => {
  await renderScreen("EditProfile")
  fillFields({ "Your name": "Sam Okafor" })

  await pressControl("Back")

  expect(screen.getByText("Discard your changes?")).toBeVisible()
})
