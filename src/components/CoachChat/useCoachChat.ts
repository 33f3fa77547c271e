import { skipToken } from "@reduxjs/toolkit/query"
import { useState } from "react"
import { AccessibilityInfo } from "react-native"

import {
  api,
  useAskCoachMutation,
  useGetCoachThreadQuery,
  type CoachMode,
} from "services/api"
import { toApiError } from "services/api/errors"
import { useServices } from "services/device/ServicesContext"
import { useAppDispatch } from "store/hooks"

import { groupTurns, type PendingQuestion } from "./turns"

type ChatOptions = {
  mode: CoachMode
  /** A stored thread. Without it, the first answer creates one. */
  threadId?: string
  callId?: string
  segmentStartMs?: number
}

export type CoachChatState = ReturnType<typeof useCoachChat>

/** Holds one conversation: its stored messages, the draft, and the question in flight. */
export function useCoachChat(options: ChatOptions) {
  const { ids, locale } = useServices()
  const dispatch = useAppDispatch()
  const [threadId, setThreadId] = useState(
    () => options.threadId ?? ids.createId()
  )
  const [answeredThreadId, setAnsweredThreadId] = useState(options.threadId)
  const [draft, setDraft] = useState("")
  const [pending, setPending] = useState<PendingQuestion>()
  const [askCoach] = useAskCoachMutation()

  const query = useGetCoachThreadQuery(
    threadId === answeredThreadId ? { threadId } : skipToken
  )
  const isDeleted = toApiError(query.error).code === "not_found"
  const conversation = isDeleted ? undefined : query.currentData
  const turns = groupTurns(conversation?.messages ?? [], pending)
  const isAnswering = !!pending && !pending.error

  // A retry keeps the ID, so a response that was lost does not store the question twice.
  async function sendQuestion(text: string, id = ids.createId()) {
    setPending({ id, text })
    const { data, error } = await askCoach({
      threadId,
      questionInput: {
        id,
        text,
        mode: options.mode,
        callId: options.callId,
        segmentStartMs: options.segmentStartMs,
        timeZone: locale.getTimeZone(),
      },
    })
    if (!data) return setPending({ id, text, error: toApiError(error) })

    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: "getCoachThread", arg: { threadId }, value: data },
      ])
    )
    setAnsweredThreadId(threadId)
    setPending(undefined)
    AccessibilityInfo.announceForAccessibility(data.messages.at(-1)?.text ?? "")
  }

  return {
    query,
    thread: conversation?.thread,
    isDeleted,
    turns,
    isAnswering,
    hasUnsentText: draft.trim() !== "" || !!pending?.error,
    draft,
    setDraft,
    sendQuestion,
    sendDraft() {
      setDraft("")
      sendQuestion(draft.trim())
    },
    editFailedQuestion() {
      setDraft([pending?.text, draft].filter(Boolean).join("\n"))
      setPending(undefined)
    },
    startNewThread() {
      setThreadId(ids.createId())
      setPending(undefined)
    },
  }
}
