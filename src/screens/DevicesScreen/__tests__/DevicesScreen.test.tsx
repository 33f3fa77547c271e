import { screen } from "@testing-library/react-native"

import { pressControl } from "test/support/formActions"
import { renderScreen } from "test/support/renderScreen"

const times = {
  createdAt: "2026-01-05T15:00:00Z",
  lastUsedAt: "2026-01-06T15:00:00Z",
}
const phone = { ...times, id: "phone", deviceName: "iPhone", isCurrent: true }
const tablet = { ...times, id: "tablet", deviceName: "iPad", isCurrent: false }
const handlers = { "GET /auth/sessions": { items: [phone, tablet] } }

test("the current device is marked and has no Sign out button", async () => {
  await renderScreen("Devices", { handlers })

  expect(screen.getByText("This phone")).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: "Sign out iPhone" })).toBeNull()
})

test("a device that is signed out leaves the list", async () => {
  const { server } = await renderScreen("Devices", { handlers })
  server.setHandlers({
    "DELETE /auth/sessions/tablet": undefined,
    "GET /auth/sessions": { items: [phone] },
  })

  await pressControl("Sign out iPad")
  await pressControl("Sign out device")

  expect(screen.queryByText("iPad")).toBeNull()
})
