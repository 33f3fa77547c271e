import { act, fireEvent, screen } from "@testing-library/react-native"

import { contactQueued } from "store/syncQueue"
import { dropResponse, refuseRequest } from "test/support/fakeServer"
import { buildUser, createId } from "test/support/fixtures"
import { pressControl } from "test/support/formActions"
import {
  advanceTime,
  getCurrentRoute,
  renderScreen,
} from "test/support/renderScreen"

test("a chosen methodology is saved and shown", async () => {
  const user = buildUser()
  const { server } = await renderScreen("Settings", { user })
  const savedUser = { ...user, methodology: "meddic" }
  server.setHandlers({ "PATCH /me": savedUser, "GET /me": savedUser })

  await pressControl(/^Methodology/)
  await pressControl(/^MEDDIC/, "radio")

  expect(server.getRequests("PATCH /me")[0]?.body).toEqual({
    methodology: "meddic",
  })
  expect(
    screen.getByRole("button", { name: /^Methodology/ })
  ).toHaveTextContent(/MEDDIC-style/)
})

test("a user who must verify the email is told so", async () => {
  const user = buildUser({
    isEmailVerified: false,
    needsEmailVerification: true,
  })
  await renderScreen("Settings", { user })

  expect(screen.getByText(/before your first call/)).toBeVisible()
})

test("a user without a password has no Change password row", async () => {
  await renderScreen("Settings", { user: buildUser({ hasPassword: false }) })

  expect(screen.queryByText("Change password")).toBeNull()
})

test("the last lead is told why leaving is refused", async () => {
  await renderScreen("Settings", {
    user: buildUser({ teamId: createId(), teamRole: "lead" }),
    handlers: { "POST /team/leave": refuseRequest(409, "last_lead") },
  })
  await pressControl("Leave team")

  fireEvent.press(screen.getAllByRole("button", { name: "Leave team" })[1]!)
  await advanceTime()

  expect(screen.getByRole("alert")).toHaveTextContent(/A team needs a lead/)
})

test("Sign out works when the server cannot be reached", async () => {
  await renderScreen("Settings", {
    handlers: { "POST /auth/sign-out": dropResponse() },
  })

  await pressControl("Sign out")

  expect(getCurrentRoute().name).toBe("SignIn")
})

test("Sign out warns first when the sync queue is not empty", async () => {
  const { store } = await renderScreen("Settings", { isOnline: false })
  const contact = { id: createId(), name: "Dana", phoneE164: "+14155550132" }
  act(() => void store.dispatch(contactQueued(contact)))

  await pressControl("Sign out")

  expect(screen.getByText(/^1 change made on this phone/)).toBeVisible()
  expect(getCurrentRoute().name).toBe("Settings")
})

test("Export my data opens the share sheet", async () => {
  const { services } = await renderScreen("Settings")

  await pressControl(/^Export my data/)

  expect(services.share.shareFile).toHaveBeenCalledTimes(1)
})

test("Delete my data sends nothing until it is confirmed", async () => {
  const { server } = await renderScreen("Settings")

  await pressControl("Delete my data")

  expect(server.getRequests("DELETE /me")).toHaveLength(0)
})

test("a confirmed deletion signs out", async () => {
  const { server } = await renderScreen("Settings", {
    handlers: { "DELETE /me": undefined },
  })

  await pressControl("Delete my data")
  await pressControl("Delete everything")

  expect(server.getRequests("DELETE /me")).toHaveLength(1)
  expect(getCurrentRoute().name).toBe("SignIn")
})

test("a failed deletion is shown and keeps the user signed in", async () => {
  await renderScreen("Settings", {
    handlers: { "DELETE /me": refuseRequest(500, "internal") },
  })
  await pressControl("Delete my data")

  await pressControl("Delete everything")

  expect(screen.getByRole("alert")).toHaveTextContent(/went wrong/)
  expect(getCurrentRoute().name).toBe("Settings")
})
