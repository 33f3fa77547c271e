import { screen } from "@testing-library/react-native"

import type { Role } from "services/api"
import type { MicrophoneStatus } from "services/device/microphone"
import { dropResponse } from "test/support/fakeServer"
import { buildUser } from "test/support/fixtures"
import { fillFields, pressControl } from "test/support/formActions"
import { getCurrentRoute, renderApp } from "test/support/renderScreen"

const user = buildUser({ displayName: "", consentAcceptedAt: undefined })

const acceptConsent = () => pressControl(/I agree/, "checkbox")
const getFinishButton = () =>
  screen.getByRole("button", { name: "Start calling" })

async function openLastStep(
  microphoneStatus: MicrophoneStatus,
  role: Role = "rep"
) {
  const handlers = { "PATCH /me": buildUser({ id: user.id, role }) }
  const runtime = await renderApp({ user, microphoneStatus, handlers })
  fillFields({ "Your name": "Sam Rivera" })
  await pressControl(role === "lead" ? /^Team lead/ : /^Rep/, "radio")
  await pressControl("Continue")
  await pressControl(/^MEDDIC/, "radio")
  await pressControl("Continue")
  return runtime
}

test("a blank name stops at the first step", async () => {
  await renderApp({ user })

  fillFields({ "Your name": "  " })
  await pressControl("Continue")

  expect(screen.getByRole("alert")).toHaveTextContent("Enter your name.")
})

test("finishing requires the consent", async () => {
  await openLastStep("granted")

  expect(getFinishButton()).toBeDisabled()
})

test("finishing requires the microphone", async () => {
  await openLastStep("undetermined")
  await acceptConsent()
  expect(getFinishButton()).toBeDisabled()

  await pressControl("Allow microphone")

  expect(getFinishButton()).toBeEnabled()
})

test("a denied microphone offers the phone's settings", async () => {
  const { services } = await openLastStep("denied")

  await pressControl("Open Settings")

  expect(services.microphone.openSettings).toHaveBeenCalledTimes(1)
})

test("finishing saves the answers of every step", async () => {
  const { server } = await openLastStep("granted", "lead")
  await acceptConsent()

  await pressControl("Start calling")

  const expected = {
    displayName: "Sam Rivera",
    role: "lead",
    methodology: "meddic",
    acceptsConsent: true,
  }
  expect(server.getRequests("PATCH /me")[0]?.body).toEqual(expected)
})

test.each([
  ["lead", "CreateTeam"],
  ["rep", "JoinTeam"],
] as const)("the role %s leads to a skippable %s", async (role, name) => {
  await openLastStep("granted", role)
  await acceptConsent()

  await pressControl("Start calling")

  expect(getCurrentRoute()).toEqual({ name, params: { isSkippable: true } })
})

test("a failed save is shown and can be repeated", async () => {
  const { server } = await openLastStep("granted")
  server.setHandlers({ "PATCH /me": dropResponse() })
  await acceptConsent()

  await pressControl("Start calling")

  expect(screen.getByText(/No connection/)).toBeVisible()
  expect(getFinishButton()).toBeEnabled()
})
