import { screen } from "@testing-library/react-native"

import type { Contact } from "services/api"
import { refuseRequest, type Handlers } from "test/support/fakeServer"
import { buildCall, buildContact } from "test/support/fixtures"
import { pressControl } from "test/support/formActions"
import {
  advanceTime,
  getCurrentRoute,
  renderScreen,
} from "test/support/renderScreen"

async function renderContact(handlers?: Handlers, fields?: Partial<Contact>) {
  const contact = buildContact(fields)
  const runtime = await renderScreen("ContactDetail", {
    params: { contactId: contact.id },
    handlers: {
      "GET /contacts/:contactId": contact,
      "GET /contacts/:contactId/disc-profile": { isUpdating: false },
      "GET /calls": { items: [] },
      ...handlers,
    },
  })
  await advanceTime()
  return runtime
}

async function deleteContact() {
  await pressControl("More")
  await pressControl("Delete contact")
  await pressControl("Delete contact")
  await advanceTime()
}

test("acceptance 8: a contact with one ready call shows a low-confidence profile that sums to 100", async () => {
  const call = buildCall()
  const profile = {
    d: 22,
    i: 10,
    s: 20,
    c: 48,
    primary: "C",
    confidence: "low",
    phrases: [],
    basedOnCallIds: [call.id],
  }

  await renderContact({
    "GET /calls": { items: [call] },
    "GET /contacts/:contactId/disc-profile": { profile, isUpdating: false },
  })

  expect(screen.getByText("Low confidence")).toBeOnTheScreen()
  const shares = screen
    .getAllByLabelText(/, \d+%$/)
    .map((row) => Number(row.props["aria-label"].replace(/\D/g, "")))
  expect(shares.reduce((sum, share) => sum + share)).toBe(100)
})

test("a failed call history offers Retry under the contact", async () => {
  await renderContact({ "GET /calls": refuseRequest(500, "internal") })

  expect(screen.getByText("Dana Whitfield")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen()
})

test("a Do not call contact cannot be called", async () => {
  await renderContact({}, { doNotCall: true })

  expect(
    screen.getByRole("button", { name: "Call Dana Whitfield" })
  ).toBeDisabled()
})

test("a confirmed deletion leaves the screen", async () => {
  await renderContact({ "DELETE /contacts/:contactId": undefined })

  await deleteContact()

  expect(getCurrentRoute().name).not.toBe("ContactDetail")
})

test("a failed deletion shows the reason and stays", async () => {
  await renderContact({
    "DELETE /contacts/:contactId": refuseRequest(500, "internal"),
  })

  await deleteContact()

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen()
  expect(getCurrentRoute().name).toBe("ContactDetail")
})
