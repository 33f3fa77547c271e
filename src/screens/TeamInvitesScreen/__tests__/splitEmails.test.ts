import { splitEmails } from "../splitEmails"

test.each([
  [
    "a@x.com, b@x.com;c@x.com\nd@x.com e@x.com",
    ["a@x.com", "b@x.com", "c@x.com", "d@x.com", "e@x.com"],
  ],
  [
    'Jo Alvarez <jo@x.com>; "Kim, Noah" <noah@x.com>',
    ["jo@x.com", "noah@x.com"],
  ],
  ["a@x.com Jo <jo@x.com>", ["a@x.com", "jo@x.com"]],
])("splitEmails reads %j", (text, expected) => {
  expect(splitEmails(text)).toEqual(expected)
})
