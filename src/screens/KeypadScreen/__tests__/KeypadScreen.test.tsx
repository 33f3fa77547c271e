import { act, fireEvent, screen } from "@testing-library/react-native"

import type { Contact } from "services/api"
import { createFakeCall } from "test/support/fakeCall"
import { refuseRequest } from "test/support/fakeServer"
import { buildContact, buildUser } from "test/support/fixtures"
import { pressControl } from "test/support/formActions"
import {
  advanceTime,
  getCurrentRoute,
  renderScreen,
} from "test/support/renderScreen"
import type { RuntimeOptions } from "test/support/startRuntime"

const dana = buildContact()

function renderKeypad(contacts: Contact[] = [], options?: RuntimeOptions) {
  const handlers = {
    ...createFakeCall().handlers,
    "GET /contacts": { items: contacts },
  }
  return renderScreen("Keypad", { ...options, handlers })
}

const getNumberField = () => screen.getByLabelText("Phone number")

async function enterNumber(text: string) {
  fireEvent.changeText(getNumberField(), text)
  await advanceTime()
}

test('acceptance 2: "12" shows an invalid-number message and starts no call', async () => {
  const { server } = await renderKeypad()

  for (const name of ["1", "2", "Call"]) {
    await pressControl(name)
  }

  expect(screen.getByText("Invalid number")).toBeOnTheScreen()
  expect(server.getRequests("POST /calls")).toEqual([])
})

describe("number field", () => {
  test("formats the keys as they are pressed", async () => {
    await renderKeypad()

    for (const name of [..."415557", "Delete last digit"]) {
      await pressControl(name)
    }

    expect(getNumberField()).toHaveDisplayValue("(415) 55")
  })

  test("a long press on 0 enters a plus sign", async () => {
    await renderKeypad()

    fireEvent(screen.getByRole("button", { name: "0" }), "longPress")

    expect(getNumberField()).toHaveDisplayValue("+")
  })

  test("Paste extracts the number and its extension from other text", async () => {
    const { services } = await renderKeypad()
    services.clipboard.readText.mockResolvedValue(
      "Office: 212-555-0188 ext. 204"
    )

    await pressControl("Paste")

    expect(getNumberField()).toHaveDisplayValue("(212) 555-0188 x204")
  })

  test("a national number is read in the user's region", async () => {
    const { server } = await renderKeypad([], {
      user: buildUser({ region: "GB" }),
    })

    await enterNumber("020 7946 0958")
    await pressControl("Call")
    await pressControl("Call without a contact")

    expect(server.getRequests("POST /calls")).toMatchObject([
      { body: { phoneE164: "+442079460958" } },
    ])
  })

  test("a search result fills the field", async () => {
    await renderKeypad([dana])
    fireEvent.changeText(screen.getByLabelText("Search contacts"), "dana")
    await advanceTime(500)

    await pressControl(/Dana Whitfield/)

    expect(getNumberField()).toHaveDisplayValue("(415) 555-0132")
  })
})

describe("linking", () => {
  test("Call links a matching contact in one tap", async () => {
    const { server } = await renderKeypad([dana])

    await enterNumber("4155550132")
    await pressControl("Call")

    expect(server.getRequests("POST /calls")).toMatchObject([
      { body: { contactId: dana.id } },
    ])
    expect(getCurrentRoute().name).toBe("ActiveCall")
  })

  test("a contact with another extension does not match", async () => {
    await renderKeypad([dana])

    await enterNumber("4155550132 x9")
    await pressControl("Call")

    expect(screen.getByText("Create a new contact")).toBeOnTheScreen()
  })

  test("Save and call links the new contact", async () => {
    const { server } = await renderKeypad()
    server.setHandlers({ "POST /contacts": dana })
    await enterNumber("4155550132")
    await pressControl("Call")
    await pressControl("Create a new contact")

    fireEvent.changeText(screen.getByLabelText("Name"), "Dana Whitfield")
    await pressControl("Save and call")

    expect(server.getRequests("POST /calls")).toMatchObject([
      { body: { contactId: dana.id } },
    ])
  })
})

describe("blocked calling", () => {
  test("a Do not call contact is not dialled", async () => {
    const { server } = await renderKeypad([{ ...dana, doNotCall: true }])

    await enterNumber("4155550132")
    await pressControl("Call")

    expect(
      screen.getByText("This number is marked Do not call.")
    ).toBeOnTheScreen()
    expect(server.getRequests("POST /calls")).toEqual([])
  })

  test("a refusal keeps the number and shows its reason", async () => {
    const { server } = await renderKeypad([dana])
    server.setHandlers({
      "POST /calls": refuseRequest(503, "capacity_reached"),
    })

    await enterNumber("4155550132")
    await pressControl("Call")

    expect(screen.getByText(/All lines are busy/)).toBeOnTheScreen()
    expect(getNumberField()).toHaveDisplayValue("(415) 555-0132")
  })

  test("Call is disabled with no connection", async () => {
    await renderKeypad([], { isOnline: false })

    expect(screen.getByText("No connection")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Call" })).toBeDisabled()
  })

  test("a denied microphone disables Call", async () => {
    await renderKeypad([], { microphoneStatus: "denied" })

    expect(screen.getByRole("button", { name: "Call" })).toBeDisabled()
  })

  test("a denied microphone offers the phone's settings", async () => {
    const { services } = await renderKeypad([], { microphoneStatus: "denied" })

    await pressControl("Open phone settings")

    expect(services.microphone.openSettings).toHaveBeenCalled()
    expect(screen.getByRole("button", { name: "Call" })).toBeDisabled()
  })

  test("Call is enabled on return from granting the microphone", async () => {
    const { device } = await renderKeypad([], { microphoneStatus: "denied" })

    device.microphoneStatus = "granted"
    act(() => device.resumeApp())
    await advanceTime()

    expect(screen.getByRole("button", { name: "Call" })).toBeEnabled()
  })

  test("an unverified email leads to verification", async () => {
    await renderKeypad([dana], {
      user: buildUser({ needsEmailVerification: true }),
    })

    await enterNumber("4155550132")
    await pressControl("Call")

    expect(getCurrentRoute().name).toBe("VerifyEmail")
  })

  test("an emergency number opens the system dialer, even offline and without a microphone", async () => {
    const { services } = await renderKeypad([], {
      isOnline: false,
      microphoneStatus: "denied",
    })

    await enterNumber("911")
    await pressControl("Call")

    expect(services.dialer.openDialer).toHaveBeenCalledWith("911")
  })
})
