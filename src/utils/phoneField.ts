import { i18n } from "locales"
import type { ApiError } from "services/api/errors"

import { parsePhoneInput } from "./phoneNumber"

const invalidNumberError: ApiError = { code: "invalid_phone_number" }

/** Returns the props of a `FormField` for a phone number in `region`. */
export function getPhoneFieldProps(region: string) {
  return {
    label: i18n.t("contacts.form.phone"),
    inputMode: "tel",
    autoComplete: "off",
    rules: {
      required: i18n.t("contacts.form.phoneRequired"),
      validate: (text: unknown) =>
        !!parsePhoneInput(String(text), region) ||
        i18n.t("errors.invalid_phone_number"),
    },
  } as const
}

/** Returns the number in a submitted field, or throws the error that the API would return. */
export function readPhoneField(text: string, region: string) {
  const number = parsePhoneInput(text, region)
  if (!number) throw invalidNumberError
  return number
}
