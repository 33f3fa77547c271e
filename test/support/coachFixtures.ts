import type {
  Citation,
  CoachConversation,
  CoachMessage,
  CoachThread,
} from "services/api"

import { createId } from "./fixtures"

const createdAt = "2026-01-05T15:00:00Z"

export function buildCitation(fields?: Partial<Citation>): Citation {
  return {
    callId: createId(),
    startMs: 341_000,
    speaker: "contact",
    quote: "We set aside eighteen thousand for this.",
    contactName: "Dana Whitfield",
    phoneE164: "+14155550132",
    callStartedAt: createdAt,
    ...fields,
  }
}

export function buildThread(fields?: Partial<CoachThread>): CoachThread {
  return {
    id: createId(),
    mode: "memory",
    title: "What budget did Dana give?",
    createdAt,
    updatedAt: createdAt,
    ...fields,
  }
}

export function buildMessage(fields?: Partial<CoachMessage>): CoachMessage {
  return {
    id: createId(),
    role: "assistant",
    text: "Dana set aside eighteen thousand.",
    citations: [],
    suggestedQuestions: [],
    createdAt,
    ...fields,
  }
}

/** One question, the thread's title, and its answer. */
export function buildConversation(
  answer?: Partial<CoachMessage>,
  thread = buildThread()
): CoachConversation {
  const question = buildMessage({ role: "user", text: thread.title })
  return { thread, messages: [question, buildMessage(answer)] }
}
