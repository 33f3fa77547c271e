import { act, screen } from "@testing-library/react-native"

import { buildUser } from "test/support/fixtures"
import {
  advanceTime,
  getCurrentRoute,
  renderApp,
} from "test/support/renderScreen"

test("App starts on sign-in when no user is stored", async () => {
  await renderApp({ user: null })

  expect(getCurrentRoute().name).toBe("SignIn")
})

test("App restores the signed-in user after a restart with no connection", async () => {
  const { disk } = await renderApp({ user: buildUser() })
  screen.unmount()

  await renderApp({ user: null, disk, isOnline: false })

  expect(getCurrentRoute().name).toBe("Calls")
  expect(screen.getByText("Offline · showing saved data")).toBeOnTheScreen()
})

test("App opens the call of a tapped notification", async () => {
  const { device } = await renderApp()

  act(() => device.tapNotification("call-1"))
  await advanceTime()

  const expected = { name: "CallDetail", params: { callId: "call-1" } }
  expect(getCurrentRoute()).toEqual(expected)
})
