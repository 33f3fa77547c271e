import { parsePhoneNumberFromString } from "libphonenumber-js"

import { i18n } from "locales"

/** National format for a number of `region`, otherwise international format. */
export function formatPhoneNumber(
  { phoneE164, extension }: { phoneE164: string; extension?: string },
  region: string
): string {
  const parsed = parsePhoneNumberFromString(phoneE164)
  const number =
    parsed?.format(parsed.country === region ? "NATIONAL" : "INTERNATIONAL") ??
    phoneE164
  return extension
    ? i18n.t("common.phoneWithExtension", { number, extension })
    : number
}
