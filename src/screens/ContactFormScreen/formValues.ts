import type { Contact, ContactInput } from "services/api"
import { formatPhoneNumber } from "utils/formatPhoneNumber"
import { readPhoneField } from "utils/phoneField"

export type ContactFormValues = {
  name: string
  company: string
  phone: string
  extension: string
  email: string
  notes: string
  doNotCall: boolean
}

export function toFormValues(
  contact: Partial<Contact>,
  region: string
): ContactFormValues {
  const { phoneE164 } = contact
  return {
    name: contact.name ?? "",
    company: contact.company ?? "",
    phone: phoneE164 ? formatPhoneNumber({ phoneE164 }, region) : "",
    extension: contact.extension ?? "",
    email: contact.email ?? "",
    notes: contact.notes ?? "",
    doNotCall: contact.doNotCall ?? false,
  }
}

/** An extension pasted with the number applies unless its own field has one. */
export function toContactInput(
  values: ContactFormValues,
  region: string
): ContactInput {
  const number = readPhoneField(values.phone, region)
  return {
    name: values.name.trim(),
    company: values.company.trim() || undefined,
    phoneE164: number.phoneE164,
    extension: values.extension || number.extension,
    email: values.email.trim() || undefined,
    notes: values.notes.trim() || undefined,
  }
}
