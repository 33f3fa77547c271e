import { screen } from "@testing-library/react-native"

import { refuseRequest } from "test/support/fakeServer"
import { buildUser } from "test/support/fixtures"
import { fillFields, pressControl } from "test/support/formActions"
import { renderScreen } from "test/support/renderScreen"

const user = buildUser({ isEmailVerified: false })
const handlers = {
  "POST /auth/email-verification": undefined,
  "POST /auth/email-verification/confirm": { ...user, isEmailVerified: true },
}

test("opening the screen requests one code", async () => {
  const { server } = await renderScreen("VerifyEmail", { user, handlers })

  expect(server.getRequests("POST /auth/email-verification")).toHaveLength(1)
})

test("a failed code request is shown", async () => {
  await renderScreen("VerifyEmail", {
    user,
    handlers: {
      "POST /auth/email-verification": refuseRequest(429, "rate_limited"),
    },
  })

  expect(screen.getByRole("alert")).toHaveTextContent(/Too many attempts/)
})

test("an accepted code is confirmed in a toast", async () => {
  await renderScreen("VerifyEmail", { user, handlers })

  fillFields({ "6-digit code": "123456" })
  await pressControl("Verify email")

  expect(screen.getByText("Your email is verified.")).toBeOnTheScreen()
})
