import { screen } from "@testing-library/react-native"

import { refuseRequest, type Handler } from "test/support/fakeServer"
import { buildSignInResult, buildUser } from "test/support/fixtures"
import { fillFields, pressControl } from "test/support/formActions"
import { renderScreen } from "test/support/renderScreen"

const newAccount = buildSignInResult(
  buildUser({ consentAcceptedAt: undefined })
)

async function submitSignUp(password: string, reply: Handler = newAccount) {
  const handlers = { "POST /auth/sign-up": reply }
  await renderScreen("SignUp", { user: null, handlers })
  fillFields({ Email: "sam@example.com", Password: password })
  await pressControl("Create account")
}

test("a password of exactly 72 bytes leads to Onboarding", async () => {
  await submitSignUp("é".repeat(36))

  expect(screen.getByText("Welcome to Ringside")).toBeVisible()
})

test.each([
  ["7 characters", "🔑".repeat(7), /at least 8 characters/],
  ["74 bytes", "é".repeat(37), /at most 72 characters/],
])("a password of %s names the limit", async (_, password, expected) => {
  await submitSignUp(password)

  expect(screen.getByRole("alert")).toHaveTextContent(expected)
})

test("email_taken is shown at the email field", async () => {
  await submitSignUp("correct horse", refuseRequest(409, "email_taken"))

  expect(screen.getByHintText(/already exists/)).toHaveDisplayValue(
    "sam@example.com"
  )
})
