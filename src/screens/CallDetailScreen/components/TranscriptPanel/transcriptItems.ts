import type { Transcript, TranscriptGap, TranscriptSegment } from "services/api"

export type TranscriptItem = TranscriptSegment | TranscriptGap

export function isSegment(item: TranscriptItem): item is TranscriptSegment {
  return "text" in item
}

/** Segments and gaps in the order of the recording. */
export function buildTranscriptItems({
  segments,
  gaps,
}: Transcript): TranscriptItem[] {
  return [...segments, ...gaps].sort(
    (first, second) => first.startMs - second.startMs
  )
}

/** The index of the last item that starts at or before `positionMs`, or -1. */
export function findItemIndex(
  items: TranscriptItem[],
  positionMs: number
): number {
  const nextIndex = items.findIndex((item) => item.startMs > positionMs)
  return (nextIndex === -1 ? items.length : nextIndex) - 1
}

/**
 * Matches `searchText` literally, in any case and with either apostrophe. Its
 * capture group makes `split` return the matches at the odd indexes.
 */
export function buildSearchPattern(searchText: string): RegExp | undefined {
  const source = searchText
    .trim()
    .replace(/[.*+?^${}()|[\]\\]/g, "\\$&")
    .replace(/['’]/g, "['’]")
  return source ? new RegExp(`(${source})`, "i") : undefined
}

export function findMatchingIndexes(
  items: TranscriptItem[],
  pattern: RegExp | undefined
): number[] {
  return items.flatMap((item, index) =>
    isSegment(item) && pattern?.test(item.text) ? [index] : []
  )
}
