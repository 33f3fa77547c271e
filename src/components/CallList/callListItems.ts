import { startOfDay } from "date-fns/startOfDay"

import type { Call } from "services/api"

export type CallListItem =
  | { kind: "day"; key: string; date: string }
  | { kind: "call"; key: string; call: Call }

/** Inserts a header before the first call of each local day. `calls` is sorted by time. */
export function groupCallsByDay(calls: Call[]): CallListItem[] {
  const items: CallListItem[] = []
  let previousDayKey = ""
  for (const call of calls) {
    const dayKey = String(startOfDay(call.startedAt).getTime())
    if (dayKey !== previousDayKey)
      items.push({ kind: "day", key: dayKey, date: call.startedAt })
    items.push({ kind: "call", key: call.id, call })
    previousDayKey = dayKey
  }
  return items
}
