import {
  AsYouType,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js"
import { limits } from "services/api/limits.generated"

export type DialableNumber = { phoneE164: string; extension?: string }

const emergencyNumbers = ["911", "112", "999", "000", "110", "111", "119"]
const e164Pattern = /^\+\d{8,15}$/
const extensionSuffixPattern = /^(.*?\d)\W*(?:ext|x|,)\D*(\d*)/i
const extensionPattern = new RegExp(limits.Extension.pattern)

/** Drops the invisible direction marks that surround a copied number. */
function normalizeText(text: string) {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "").trim()
}

/** Reads typed or pasted text. Returns null unless it is a possible number. */
export function parsePhoneInput(
  text: string,
  region: string
): DialableNumber | null {
  const number = parsePhoneNumberFromString(
    normalizeText(text),
    region as CountryCode
  )
  if (!number?.isPossible() || !e164Pattern.test(number.number)) {
    return null
  }
  if (number.ext && !extensionPattern.test(number.ext)) {
    return null
  }
  return { phoneE164: number.number, extension: number.ext }
}

/** Returns the digits of `text` if they are an emergency number. */
export function findEmergencyNumber(text: string): string | undefined {
  const digits = text.replace(/[^\d+*#]/g, "")
  return emergencyNumbers.find((number) => number === digits)
}

/**
 * Reduces text to a dial string: the keys `0-9 + * #`, and then `x` and an
 * extension if there is one.
 */
export function toDialString(text: string): string {
  const [, number = text, extension] = extensionSuffixPattern.exec(text) ?? []
  const keys = number.replace(/[^\d+*#]/g, "")
  const dialString = extension === undefined ? keys : `${keys}x${extension}`
  return dialString.slice(0, limits.PhoneE164.maxLength)
}

/** Formats a complete or partial dial string for display. */
export function formatDialString(dialString: string, region: CountryCode) {
  const [number = "", extension] = dialString.split("x")
  // A short code such as 911 is not an area code, so it stays as typed.
  const isFormattable = /^(\+\d+|\d{4,})$/.test(number)
  const text = isFormattable ? new AsYouType(region).input(number) : number
  return extension === undefined ? text : `${text} x${extension}`
}
