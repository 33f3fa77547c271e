import { useState } from "react"

import { useIsCompactLayout } from "hooks/useIsCompactLayout"
import type { MemberBenchmark, MetricKey } from "services/api"

import { sortMembers, type MemberSort } from "./sortMembers"

const collapsedRowCount = 8

// A phone is too narrow for ten columns, so the table shows one group at a time.
const columnGroups: MetricKey[][] = [
  ["overall", "talkRatio", "questionQuality", "commitmentLanguage"],
  ["questionCount", "openQuestionRatio", "longestMonologueSec"],
  ["repWordsPerMinute", "interruptionCount", "responseLatencyMs"],
]
const compactColumnGroups: MetricKey[][] = [
  ["overall", "talkRatio"],
  ["questionQuality", "commitmentLanguage"],
  ["questionCount", "openQuestionRatio"],
  ["longestMonologueSec", "repWordsPerMinute"],
  ["interruptionCount", "responseLatencyMs"],
]

export type MemberTable = ReturnType<typeof useMemberTable>

/** The columns, order and rows of the lead's table. */
export function useMemberTable(members: MemberBenchmark[]) {
  const groups = useIsCompactLayout() ? compactColumnGroups : columnGroups
  const [groupIndex, setGroupIndex] = useState(0)
  const [sort, setSort] = useState<MemberSort>({
    key: "overall",
    isDescending: true,
  })
  const [isExpanded, setIsExpanded] = useState(false)
  const sortedMembers = sortMembers(members, sort)

  return {
    keys: groups[groupIndex % groups.length] ?? [],
    sort,
    shownMembers: isExpanded
      ? sortedMembers
      : sortedMembers.slice(0, collapsedRowCount),
    setSort,
    showNextColumns: () => setGroupIndex(groupIndex + 1),
    showAllMembers: () => setIsExpanded(true),
  }
}
