import type {
  Call,
  CallDetail,
  Metric,
  Transcript,
  TranscriptSegment,
} from "services/api"

import { buildAnalysis, buildCall, buildContact, createId } from "./fixtures"

const metrics: Metric[] = [
  {
    key: "overall",
    value: 72,
    band: "good",
    targetMin: 70,
    targetMax: 100,
    scaleMax: 100,
  },
  {
    key: "talkRatio",
    value: 0.6,
    band: "warn",
    targetMin: 0.35,
    targetMax: 0.55,
    scaleMax: 1,
  },
  {
    key: "questionQuality",
    value: 78,
    band: "good",
    targetMin: 70,
    targetMax: 100,
    scaleMax: 100,
  },
  {
    key: "commitmentLanguage",
    value: 74,
    band: "good",
    targetMin: 70,
    targetMax: 100,
    scaleMax: 100,
  },
  {
    key: "longestMonologueSec",
    value: 128,
    band: "warn",
    targetMax: 90,
    scaleMax: 240,
  },
  {
    key: "repWordsPerMinute",
    value: 152,
    band: "good",
    targetMin: 130,
    targetMax: 180,
    scaleMax: 260,
  },
  {
    key: "questionCount",
    value: 11,
    band: "good",
    targetMin: 3.78,
    scaleMax: 15,
  },
  {
    key: "openQuestionRatio",
    value: 0.64,
    band: "good",
    targetMin: 0.5,
    scaleMax: 1,
  },
  {
    key: "interruptionCount",
    value: 5,
    band: "poor",
    targetMax: 1.26,
    scaleMax: 8,
  },
  {
    key: "responseLatencyMs",
    value: 820,
    band: "good",
    targetMin: 600,
    scaleMax: 2000,
  },
]

/** A call with Dana Whitfield that has a price objection at 5:41 and playable audio. */
export function buildReadyDetail(callFields?: Partial<Call>): CallDetail {
  return {
    call: buildCall({
      contact: buildContact(),
      durationSec: 756,
      answeredAt: "2026-01-05T15:00:05Z",
      overall: 72,
      overallBand: "good",
      objectionTypes: ["price"],
      ...callFields,
    }),
    analysis: buildAnalysis({
      focus: "Ask what the problem costs before you name a price.",
      landed: [
        {
          text: "Your question about late routes got Dana talking for a full minute.",
          startMs: 108_000,
        },
      ],
      refine: [
        {
          text: "You spoke for 2 minutes straight. Pause and check in.",
          startMs: 204_000,
        },
      ],
      objections: [
        {
          type: "price",
          quote: "Honestly, that’s too expensive for us.",
          suggestedResponse:
            "Compared with what? Let’s set it against what late routes cost you.",
          startMs: 341_000,
        },
      ],
      nextSteps: [
        { text: "Send the cost breakdown by Friday.", startMs: 680_000 },
      ],
      summaryBullets: [
        "Northwind runs 40 trucks and loses about 6 hours a week to late routes.",
        "Budget is $18,000 a year; the CFO signs.",
      ],
      dealFacts: [
        { kind: "budget", text: "$18,000 a year", startMs: 341_000 },
        { kind: "decision_maker", text: "The CFO", startMs: 358_000 },
      ],
      coverage: [
        { element: "situation", startMs: 20_000 },
        { element: "problem", startMs: 108_000 },
        { element: "implication" },
        { element: "need_payoff" },
      ],
      followUpDraft:
        "Hi Dana,\n\nThanks for walking me through your routes today. I’ll send the cost breakdown by Friday so you can share it with your CFO.\n\nDoes Tuesday at 10 still work?",
    }),
    scorecard: {
      talkRatio: 0.6,
      questionCount: 11,
      openQuestionRatio: 0.64,
      questionQuality: 78,
      commitmentLanguage: 74,
      longestMonologueSec: 128,
      repWordsPerMinute: 152,
      interruptionCount: 5,
      responseLatencyMs: 820,
      overall: 72,
    },
    metrics,
    averageOverall: 67,
    audioStatus: "ready",
    audioDurationMs: 756_000,
    canRetryAnalysis: false,
  }
}

/** A call with Dana Whitfield that has no analysis. */
export function buildUnscoredDetail(
  callFields: Partial<Call>,
  fields?: Partial<CallDetail>
): CallDetail {
  return {
    call: buildCall({ contact: buildContact(), ...callFields }),
    metrics: [],
    audioStatus: "none",
    audioDurationMs: 0,
    canRetryAnalysis: false,
    ...fields,
  }
}

export function buildSegment(
  fields: Partial<TranscriptSegment>
): TranscriptSegment {
  return {
    id: createId(),
    speaker: "rep",
    startMs: 0,
    endMs: 1000,
    text: "Hello.",
    hasOpenQuestion: false,
    ...fields,
  }
}

/** The transcript of `buildReadyDetail`. */
export function buildTranscript(): Transcript {
  const segments: Partial<TranscriptSegment>[] = [
    { startMs: 0, endMs: 50_000, text: "Thanks for making the time today." },
    {
      startMs: 108_000,
      endMs: 115_000,
      text: "What happens when a route runs late?",
      hasOpenQuestion: true,
    },
    {
      startMs: 116_000,
      endMs: 200_000,
      speaker: "contact",
      text: "We lose about six hours a week, and the CFO has noticed.",
    },
    {
      startMs: 204_000,
      endMs: 340_000,
      text: "For a fleet your size it comes to twenty-four thousand a year, with onboarding included.",
    },
    {
      id: "price-objection",
      startMs: 341_000,
      endMs: 351_000,
      speaker: "contact",
      text: "Honestly, that’s too expensive for us. We set aside eighteen thousand for this.",
      objectionType: "price",
    },
    {
      startMs: 352_000,
      endMs: 357_000,
      text: "That’s helpful to know. How did you land on that number?",
      hasOpenQuestion: true,
    },
    {
      startMs: 358_000,
      endMs: 480_000,
      speaker: "contact",
      text: "It’s what we paid for the last system, and our CFO doesn’t want to go above it without a clear return.",
    },
    {
      startMs: 680_000,
      endMs: 750_000,
      text: "I’ll send the cost breakdown by Friday.",
    },
  ]
  return {
    segments: segments.map(buildSegment),
    gaps: [{ startMs: 480_000, endMs: 510_000 }],
  }
}

/** Two hours in 2,400 segments of 3 s, each reading "Sentence INDEX." */
export function buildLongTranscript(): Transcript {
  const segments = Array.from({ length: 2400 }, (_, index) =>
    buildSegment({
      speaker: index % 2 === 0 ? "rep" : "contact",
      startMs: index * 3000,
      endMs: index * 3000 + 2800,
      text: `Sentence ${index}.`,
    })
  )
  return { segments, gaps: [] }
}
