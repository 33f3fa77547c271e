import { fireEvent, screen } from "@testing-library/react-native"

import { refuseRequest, type Handlers } from "test/support/fakeServer"
import { buildContact, createId } from "test/support/fixtures"
import { fillFields, pressControl } from "test/support/formActions"
import { getCurrentRoute, renderScreen } from "test/support/renderScreen"

const dana = buildContact()
const validFields = {
  Name: " Dana Whitfield ",
  "Phone number": "(415) 555-0132",
}

function renderNewForm(handlers?: Handlers) {
  return renderScreen("ContactForm", {
    handlers: { "POST /contacts": dana, ...handlers },
  })
}

function renderBlockedContactForm() {
  const contact = buildContact({ doNotCall: true })
  return renderScreen("ContactForm", {
    params: { contactId: contact.id },
    handlers: {
      "GET /contacts/:contactId": contact,
      "PUT /contacts/:contactId": contact,
      "POST /blocked-numbers": undefined,
      "DELETE /blocked-numbers": undefined,
    },
  })
}

function setDoNotCall(value: boolean) {
  fireEvent(screen.getByLabelText("Do not call"), "valueChange", value)
}

test("saving sends the number in E.164 with a pasted extension", async () => {
  const { server } = await renderNewForm()
  fillFields({ ...validFields, "Phone number": "415-555-0132 x12" })

  await pressControl("Save contact")

  expect(server.getRequests("POST /contacts")[0]?.body).toEqual({
    id: expect.any(String),
    name: "Dana Whitfield",
    phoneE164: "+14155550132",
    extension: "12",
  })
})

test("an invalid number shows an error and sends nothing", async () => {
  const { server } = await renderNewForm()
  fillFields({ ...validFields, "Phone number": "12" })

  await pressControl("Save contact")

  expect(screen.getByText(/isn’t a valid number/)).toBeOnTheScreen()
  expect(server.getRequests("POST /contacts")).toEqual([])
})

test("a duplicate number offers the existing contact", async () => {
  await renderNewForm({
    "POST /contacts": refuseRequest(409, "duplicate_contact", {
      resourceId: dana.id,
    }),
  })
  fillFields(validFields)
  await pressControl("Save contact")

  await pressControl("View existing contact")

  expect(getCurrentRoute()).toEqual({
    name: "ContactDetail",
    params: { contactId: dana.id },
  })
})

test("a contact created from a call is linked to that call", async () => {
  const callId = createId()
  const { server } = await renderScreen("ContactForm", {
    params: { callId, phoneE164: "+14155550132" },
    handlers: { "POST /contacts": dana, "PUT /calls/:callId/contact": {} },
  })
  fillFields({ Name: "Dana" })

  await pressControl("Save contact")

  expect(server.getRequests(`PUT /calls/${callId}/contact`)).toHaveLength(1)
})

test("a failed block stores no callable contact", async () => {
  const { server } = await renderNewForm({
    "POST /blocked-numbers": refuseRequest(500, "internal"),
  })
  fillFields(validFields)
  setDoNotCall(true)

  await pressControl("Save contact")

  expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen()
  expect(server.getRequests("POST /contacts")).toEqual([])
})

test("changing a blocked contact's number blocks both numbers", async () => {
  const { server } = await renderBlockedContactForm()
  fillFields({ "Phone number": "415 555 0199" })

  await pressControl("Save contact")

  expect(server.getRequests("POST /blocked-numbers")[0]?.body).toEqual({
    phoneE164: "+14155550199",
  })
  expect(server.getRequests("DELETE /blocked-numbers")).toEqual([])
})

test("turning Do not call off clears the block", async () => {
  const { server } = await renderBlockedContactForm()
  setDoNotCall(false)

  await pressControl("Save contact")

  expect(server.getRequests("DELETE /blocked-numbers")).toHaveLength(1)
})

test("leaving with unsaved changes asks first", async () => {
  await renderNewForm()
  fillFields({ Name: "Dana" })

  await pressControl("Back")

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen()
})
