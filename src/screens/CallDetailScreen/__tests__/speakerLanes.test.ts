import { buildSegment } from "test/support/callFixtures"

import { buildLaneSpans } from "../components/Player/speakerLanes"

test("buildLaneSpans merges adjacent buckets and leaves out the other speaker", () => {
  const segments = [
    buildSegment({ startMs: 0, endMs: 10_000 }),
    buildSegment({ startMs: 10_000, endMs: 30_000, speaker: "contact" }),
    buildSegment({ startMs: 30_000, endMs: 40_000 }),
  ]

  expect(buildLaneSpans(segments, "rep", 40_000)).toEqual([
    { start: 0, end: 0.25 },
    { start: 0.75, end: 1 },
  ])
})
