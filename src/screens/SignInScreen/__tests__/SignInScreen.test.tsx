import { fireEvent, screen } from "@testing-library/react-native"

import {
  holdResponse,
  refuseRequest,
  type Handlers,
} from "test/support/fakeServer"
import { buildSignInResult } from "test/support/fixtures"
import { fillFields, pressControl } from "test/support/formActions"
import {
  advanceTime,
  getCurrentRoute,
  renderApp,
} from "test/support/renderScreen"

const credentials = { Email: "sam@example.com", Password: "correct horse" }
const provider = {
  id: "work",
  name: "Work",
  issuer: "https://issuer.invalid",
  clientId: "ringside",
  redirectUrl: "com.ringside:/oauth",
}
const providerHandlers = {
  "GET /auth/options": { socialProviders: [provider] },
  "POST /auth/social-sign-in": buildSignInResult(),
}

const renderSignIn = (handlers?: Handlers) =>
  renderApp({ user: null, handlers })

test("valid credentials open Calls", async () => {
  const { server } = await renderSignIn({
    "POST /auth/sign-in": buildSignInResult(),
  })

  fillFields(credentials)
  await pressControl("Sign in")

  expect(server.getRequests("POST /auth/sign-in")).toMatchObject([
    { body: { email: "sam@example.com", password: "correct horse" } },
  ])
  expect(getCurrentRoute().name).toBe("Calls")
})

test("a malformed email is refused without a request", async () => {
  const { server } = await renderSignIn()

  fillFields({ ...credentials, Email: "sam" })
  await pressControl("Sign in")

  expect(screen.getByText("Enter an email like sam@company.com.")).toBeVisible()
  expect(server.getRequests("POST /auth/sign-in")).toEqual([])
})

test("refused credentials show the reason and keep the email", async () => {
  await renderSignIn({
    "POST /auth/sign-in": refuseRequest(401, "invalid_credentials"),
  })

  fillFields(credentials)
  await pressControl("Sign in")

  expect(screen.getByRole("alert")).toHaveTextContent(/don’t match/)
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("sam@example.com")
})

test("the return key sends no second request while one is pending", async () => {
  const { server } = await renderSignIn({ "POST /auth/sign-in": holdResponse })
  fillFields(credentials)
  await pressControl("Sign in")

  fireEvent(screen.getByLabelText("Password"), "submitEditing")
  await advanceTime()

  expect(server.getRequests("POST /auth/sign-in")).toHaveLength(1)
})

test("no social button shows without a configured provider", async () => {
  await renderSignIn()

  expect(screen.queryByRole("button", { name: /Continue with/ })).toBeNull()
})

test("a social login sends the provider's token and nonce", async () => {
  const { server, services } = await renderSignIn(providerHandlers)
  const identity = { identityToken: "token", nonce: "nonce" }
  services.socialLogin.authorize.mockResolvedValue(identity)

  await pressControl("Continue with Work")

  expect(server.getRequests("POST /auth/social-sign-in")).toMatchObject([
    { body: { provider: "work", identityToken: "token", nonce: "nonce" } },
  ])
  expect(getCurrentRoute().name).toBe("Calls")
})

test("a canceled social login shows no error", async () => {
  await renderSignIn(providerHandlers)

  await pressControl("Continue with Work")

  expect(screen.queryByRole("alert")).toBeNull()
  expect(
    screen.getByRole("button", { name: "Continue with Work" })
  ).toBeEnabled()
})

test("a failed social login names the provider", async () => {
  const { services } = await renderSignIn(providerHandlers)
  services.socialLogin.authorize.mockRejectedValue(new Error("no browser"))

  await pressControl("Continue with Work")

  expect(screen.getByRole("alert")).toHaveTextContent(
    /^Work didn’t sign you in/
  )
})
