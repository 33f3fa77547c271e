import { getErrorText } from "services/api/errors"

test("getErrorText names the limit that the server reports", () => {
  const actual = getErrorText({ code: "import_too_many_rows", limit: 20000 })

  expect(actual).toBe(
    "This file has more than 20,000 rows. Split it into smaller files."
  )
})

test("getErrorText uses the plain text of a code that has no detailed one", () => {
  const actual = getErrorText({ code: "capacity_reached", limit: 200 })

  expect(actual).toBe("All lines are busy. Try again in a moment.")
})

test.each([
  ["an unknown code", { code: "added_in_a_later_version" }],
  ["an exception", new TypeError("undefined is not a function")],
])("getErrorText hides %s behind the general text", (_, error) => {
  expect(getErrorText(error)).toBe(
    "Something went wrong on our side. Try again."
  )
})
