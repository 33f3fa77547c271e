import type { Speaker, TranscriptSegment } from "services/api"

const bucketCount = 40
const minSpeechShare = 0.4

/** Fractions of the recording, from 0 to 1. */
type LaneSpan = { start: number; end: number }

/**
 * The spans in which `speaker` does much of the talking. Fixed buckets keep a
 * two-hour call as readable, and as cheap to draw, as a short one.
 */
export function buildLaneSpans(
  segments: TranscriptSegment[],
  speaker: Speaker,
  durationMs: number
): LaneSpan[] {
  const bucketMs = durationMs / bucketCount
  const ownSegments = segments.filter((segment) => segment.speaker === speaker)
  const spans: LaneSpan[] = []

  for (let index = 0; index < bucketCount; index++) {
    const speechMs = ownSegments.reduce(
      (sum, { startMs, endMs }) =>
        sum +
        Math.max(
          0,
          Math.min(endMs, (index + 1) * bucketMs) -
            Math.max(startMs, index * bucketMs)
        ),
      0
    )
    if (speechMs <= bucketMs * minSpeechShare) continue

    const span = {
      start: index / bucketCount,
      end: (index + 1) / bucketCount,
    }
    const previous = spans.at(-1)
    if (previous?.end === span.start) previous.end = span.end
    else spans.push(span)
  }
  return spans
}
