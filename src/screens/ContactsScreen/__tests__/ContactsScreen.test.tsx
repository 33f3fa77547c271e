import { screen } from "@testing-library/react-native"

import { refuseRequest } from "test/support/fakeServer"
import { buildContact, buildLiveCall } from "test/support/fixtures"
import { fillFields, pressControl } from "test/support/formActions"
import { advanceTime, renderScreen } from "test/support/renderScreen"

const dana = buildContact()

test("an empty list offers the import", async () => {
  await renderScreen("Contacts", {
    handlers: { "GET /contacts": { items: [] } },
  })

  expect(
    screen.getByRole("button", { name: "Import contacts" })
  ).toBeOnTheScreen()
})

test("a failed load offers Retry and does not look empty", async () => {
  await renderScreen("Contacts", {
    handlers: { "GET /contacts": refuseRequest(500, "internal") },
  })

  expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen()
  expect(screen.queryByText("No contacts yet")).toBeNull()
})

test("a search without results says that nothing matches", async () => {
  await renderScreen("Contacts", {
    handlers: {
      "GET /contacts": ({ params }) => ({ items: params.query ? [] : [dana] }),
    },
  })

  fillFields({ "Search contacts": "zed" })
  await advanceTime(300)
  await advanceTime()

  expect(screen.getByText("No contact matches")).toBeOnTheScreen()
})

test("the call button of a row starts a call linked to the contact", async () => {
  const { server } = await renderScreen("Contacts", {
    handlers: {
      "GET /contacts": { items: [dana] },
      "POST /calls": { call: buildLiveCall(), answerSdp: "v=0" },
    },
  })

  await pressControl("Call Dana Whitfield")

  expect(server.getRequests("POST /calls")[0]?.body).toMatchObject({
    phoneE164: "+14155550132",
    contactId: dana.id,
  })
})

test("a Do not call contact has no call button", async () => {
  await renderScreen("Contacts", {
    handlers: {
      "GET /contacts": { items: [buildContact({ doNotCall: true })] },
    },
  })

  expect(screen.getByText("Do not call")).toBeOnTheScreen()
  expect(
    screen.queryByRole("button", { name: "Call Dana Whitfield" })
  ).toBeNull()
})

test("a contact created offline shows as pending with no cached list", async () => {
  await renderScreen("Contacts", { isOnline: false })
  await pressControl("New contact")
  fillFields({ Name: "Omar Haddad", "Phone number": "415 555 0133" })

  await pressControl("Save contact")

  expect(screen.getByRole("button", { name: "Omar Haddad" })).toHaveTextContent(
    /Pending/
  )
})
