import { act, screen } from "@testing-library/react-native"
import { BackHandler, Platform } from "react-native"

import { refuseRequest, type Handler } from "test/support/fakeServer"
import { buildSignInResult } from "test/support/fixtures"
import { fillFields, pressControl } from "test/support/formActions"
import { getCurrentRoute, renderScreen } from "test/support/renderScreen"

const values = { "6-digit code": "123456", "New password": "correct horse" }

async function requestCode(confirmationReply?: Handler) {
  const { server } = await renderScreen("ForgotPassword", {
    user: null,
    params: { email: "sam@example.com" },
    handlers: {
      "POST /auth/password-reset": undefined,
      "POST /auth/password-reset/confirm": confirmationReply,
    },
  })
  await pressControl("Send code")
  return server
}

test("the code and a new password sign the user in", async () => {
  const server = await requestCode(buildSignInResult())

  fillFields(values)
  await pressControl("Save and sign in")

  const expected = {
    email: "sam@example.com",
    code: "123456",
    newPassword: "correct horse",
  }
  expect(server.getRequests("POST /auth/password-reset/confirm")).toMatchObject(
    [{ body: expected }]
  )
  expect(getCurrentRoute().name).toBe("Calls")
})

test("invalid_code is shown at the code field", async () => {
  await requestCode(refuseRequest(422, "invalid_code"))

  fillFields(values)
  await pressControl("Save and sign in")

  expect(screen.getByHintText(/wrong or has expired/)).toHaveDisplayValue(
    "123456"
  )
})

test("Send a new code repeats the request", async () => {
  const server = await requestCode()

  await pressControl("Send a new code")

  expect(server.getRequests("POST /auth/password-reset")).toHaveLength(2)
})

test("Android's back button returns from the code to the email", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android")
  const addListener = jest.spyOn(BackHandler, "addEventListener")
  await requestCode()

  act(
    () =>
      void addListener.mock.lastCall![1]({
        type: "hardwareBackPress",
        timeStamp: 0,
      })
  )

  expect(screen.getByRole("button", { name: "Send code" })).toBeOnTheScreen()
  platform.restore()
})
