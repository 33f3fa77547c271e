import type { MemberBenchmark, MetricKey } from "services/api"

/** Without a key, members stay in the server's order, which is by name. */
export type MemberSort = { key?: MetricKey; isDescending: boolean }

/** Members without the value come last in either direction. */
export function sortMembers(
  members: MemberBenchmark[],
  { key, isDescending }: MemberSort
): MemberBenchmark[] {
  if (!key) return isDescending ? [...members].reverse() : members

  const getRank = ({ values }: MemberBenchmark) => {
    const value = values.find((candidate) => candidate.key === key)?.value
    if (value === undefined || value === null) return Number.MAX_VALUE
    return isDescending ? -value : value
  }
  return [...members].sort((first, second) => getRank(first) - getRank(second))
}
