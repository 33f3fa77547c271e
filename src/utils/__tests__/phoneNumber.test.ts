import {
  findEmergencyNumber,
  formatDialString,
  parsePhoneInput,
  toDialString,
} from "utils/phoneNumber"

// The server parses the same cases.
import cases from "../../../server/internal/phone/testdata/phone-numbers.json"

describe.each(cases)(
  "$input in $region",
  ({ input, region, expectedE164, expectedExtension }) => {
    const expected = expectedE164 && {
      phoneE164: expectedE164,
      extension: expectedExtension ?? undefined,
    }

    test("parsePhoneInput returns the expected number", () => {
      expect(parsePhoneInput(input, region)).toEqual(expected)
    })

    test("toDialString preserves the number", () => {
      expect(parsePhoneInput(toDialString(input), region)).toEqual(expected)
    })
  }
)

test("parsePhoneInput rejects an extension of more than 10 digits", () => {
  expect(parsePhoneInput("4155550132 ext. 12345678901", "US")).toBeNull()
})

test.each(["911", "112", "999", "000", "110", "111", "119"])(
  "findEmergencyNumber recognizes %s",
  (number) => {
    expect(findEmergencyNumber(number)).toBe(number)
  }
)

test("findEmergencyNumber ignores a longer number with an emergency prefix", () => {
  expect(findEmergencyNumber("9115550132")).toBeUndefined()
})

test.each([
  ["911", "911"],
  ["41555", "(415) 55"],
  ["+442079460958", "+44 20 7946 0958"],
  ["4155550132x", "(415) 555-0132 x"],
  ["*67#", "*67#"],
])("formatDialString formats %s as %s", (dialString, expected) => {
  expect(formatDialString(dialString, "US")).toBe(expected)
})
