import { act, fireEvent, render, screen } from "@testing-library/react-native"

import { App } from "App"
import { createFakeServer } from "test/support/fakeServer"
import { createFakeServices } from "test/support/fakeServices"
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

test("App offers Retry after a keystore failure, and then starts", async () => {
  const { transport } = createFakeServer()
  const { services } = createFakeServices(transport, new Map())
  jest
    .spyOn(services.keystore, "readSecret")
    .mockRejectedValueOnce(new Error("the keystore is locked"))
  render(<App services={services} />)
  await advanceTime()

  fireEvent.press(screen.getByRole("button", { name: "Retry" }))
  await advanceTime()

  expect(getCurrentRoute().name).toBe("SignIn")
})
