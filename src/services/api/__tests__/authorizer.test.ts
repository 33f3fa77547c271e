import { api } from "services/api"
import {
  selectIsSessionExpired,
  selectUser,
  signedIn,
  signedOut,
} from "store/auth"
import {
  dropResponse,
  refuseRequest,
  type FakeRequest,
  type Handler,
} from "test/support/fakeServer"
import { buildSignInResult } from "test/support/fixtures"
import { runTimers, startRuntime } from "test/support/startRuntime"

const { getTeam, listInvites, changePassword } = api.endpoints
const newTokens = { accessToken: "access-2", refreshToken: "refresh-2" }

const requireNewToken = ({ accessToken }: FakeRequest) =>
  accessToken === "access-2"
    ? { name: "West" }
    : refuseRequest(401, "unauthorized")

function startWithExpiredToken(refreshHandler: Handler) {
  return startRuntime({
    handlers: {
      "GET /team": requireNewToken,
      "GET /team/invites": requireNewToken,
      "POST /auth/refresh": refreshHandler,
    },
  })
}

const delayReply = (reply: object) => () =>
  new Promise<object>((resolve) => setTimeout(resolve, 1000, reply))

test("a request with an expired token is repeated with the refreshed token", async () => {
  const { store } = await startWithExpiredToken(newTokens)

  const { data } = await store.dispatch(getTeam.initiate())

  expect(data).toEqual({ name: "West" })
})

test("concurrent 401 responses share one refresh", async () => {
  const { store, server } = await startWithExpiredToken(newTokens)

  await Promise.all([
    store.dispatch(getTeam.initiate()),
    store.dispatch(listInvites.initiate()),
  ])

  expect(server.getRequests("POST /auth/refresh")).toHaveLength(1)
})

test("a rejected refresh token expires the session", async () => {
  const { store } = await startWithExpiredToken(
    refuseRequest(401, "unauthorized")
  )

  await store.dispatch(getTeam.initiate())

  expect(selectIsSessionExpired(store.getState())).toBe(true)
})

test.each([
  ["a network error", dropResponse()],
  ["a 503 response", refuseRequest(503, "unavailable")],
  ["a 429 response", refuseRequest(429, "rate_limited")],
])("%s during the refresh keeps the user signed in", async (_, reply) => {
  const { store } = await startWithExpiredToken(reply)

  await store.dispatch(getTeam.initiate())

  expect(selectUser(store.getState())).not.toBeNull()
})

test("a 401 with another code than unauthorized starts no refresh", async () => {
  const { store, server } = await startRuntime({
    handlers: { "PUT /auth/password": refuseRequest(401, "wrong_password") },
  })
  const passwordChangeInput = { currentPassword: "a", newPassword: "b" }

  await store.dispatch(changePassword.initiate({ passwordChangeInput }))

  expect(server.getRequests("POST /auth/refresh")).toEqual([])
})

test("a refresh that completes after sign-out stores no tokens", async () => {
  const { store } = await startWithExpiredToken(delayReply(newTokens))
  void store.dispatch(getTeam.initiate())
  await runTimers()

  store.dispatch(signedOut())
  await runTimers(1000)

  expect(store.getState().auth.tokens).toBeNull()
})

test("a response for the previous account is not cached for the next", async () => {
  const { store, device } = await startRuntime({
    handlers: { "GET /team": delayReply({ name: "West" }) },
  })
  void store.dispatch(getTeam.initiate())
  await runTimers()
  store.dispatch(signedOut())
  store.dispatch(signedIn(buildSignInResult()))
  await runTimers(1000)

  device.setNetwork("none")
  const { error } = await store.dispatch(getTeam.initiate())

  expect(error).toEqual({ code: "offline" })
})
