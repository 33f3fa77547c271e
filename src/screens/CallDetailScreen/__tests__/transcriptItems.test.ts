import { buildSegment } from "test/support/callFixtures"

import {
  buildSearchPattern,
  findItemIndex,
} from "../components/TranscriptPanel/transcriptItems"

test.each([
  [999, -1],
  [1000, 0],
  [4999, 0],
  [90_000, 1],
])("findItemIndex at %d ms returns %d", (positionMs, expected) => {
  const items = [
    buildSegment({ startMs: 1000 }),
    buildSegment({ startMs: 5000 }),
  ]

  expect(findItemIndex(items, positionMs)).toBe(expected)
})

test.each([
  ["$18 (", "It costs $18 (net)", true],
  ["a.c", "abc", false],
  ["that’s", "That's fine", true],
])("buildSearchPattern(%j) on %j matches: %s", (searchText, text, expected) => {
  expect(buildSearchPattern(searchText)?.test(text)).toBe(expected)
})
