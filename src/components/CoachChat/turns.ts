import type { CoachMessage } from "services/api"
import type { ApiError } from "services/api/errors"

/** A question that the server has not stored: in flight, or failed with `error`. */
export type PendingQuestion = { id: string; text: string; error?: ApiError }

/** A question with its answer. A stored question loses its answer with a call that it cited. */
export type Turn = PendingQuestion & {
  isPending: boolean
  answer?: CoachMessage
}

export function groupTurns(
  messages: CoachMessage[],
  pending?: PendingQuestion
): Turn[] {
  const turns = messages.flatMap(({ id, text, role }, index): Turn[] => {
    const next = messages[index + 1]
    const answer = next?.role === "assistant" ? next : undefined
    return role === "user" ? [{ id, text, isPending: false, answer }] : []
  })
  const isUnstored = pending && !turns.some(({ id }) => id === pending.id)
  return isUnstored ? [...turns, { ...pending, isPending: true }] : turns
}
