import {
  AsYouType,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js"
import { limits } from "services/api/limits.generated"

export type DialableNumber = { phoneE164: string; extension?: string }

const emergencyNumbers = ["911", "112", "999", "000", "110", "111", "119"]
const e164Pattern = /^\+\d{8,15}$/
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

/** Reduces text to dial keys: digits, `+`, `*`, `#`, and `x` before an extension. */
export function toDialString(text: string, region: CountryCode): string {
  const number = parsePhoneNumberFromString(normalizeText(text), region)
  const digits = text.replace(/[^\d+*#]/g, "")
  if (!number?.ext) {
    return digits
  }
  const numberEnd = digits.lastIndexOf(number.ext)
  return `${digits.slice(0, numberEnd).replace(/#$/, "")}x${number.ext}`
}

/** Formats a complete or partial dial string for display. */
export function formatDialString(dialString: string, region: CountryCode) {
  const [number = "", extension] = dialString.split("x")
  const isFormattable = /^\+?\d+$/.test(number)
  const text = isFormattable ? new AsYouType(region).input(number) : number
  return extension === undefined ? text : `${text} x${extension}`
}
