import type {
  Analysis,
  Call,
  CallDetail,
  Contact,
  SignInResult,
  User,
} from "services/api"

const createdAt = "2026-01-05T15:00:00Z"
let idCount = 0

export function createId() {
  idCount += 1
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, "0")}`
}

/** An onboarded rep without a team. */
export function buildUser(fields?: Partial<User>): User {
  return {
    id: createId(),
    email: "sam@example.com",
    isEmailVerified: true,
    needsEmailVerification: false,
    hasPassword: true,
    displayName: "Sam Rivera",
    role: "rep",
    methodology: "spin",
    consentAcceptedAt: createdAt,
    createdAt,
    ...fields,
  }
}

export function buildSignInResult(user = buildUser()): SignInResult {
  return {
    user,
    tokens: { accessToken: "access-1", refreshToken: "refresh-1" },
  }
}

export function buildContact(fields?: Partial<Contact>): Contact {
  return {
    id: createId(),
    name: "Dana Whitfield",
    company: "Northwind Logistics",
    phoneE164: "+14155550132",
    doNotCall: false,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  }
}

/** A `ready` call without a contact. */
export function buildCall(fields?: Partial<Call>): Call {
  return {
    id: createId(),
    contactId: fields?.contact?.id ?? null,
    phoneE164: "+14155550132",
    direction: "outbound",
    state: "ready",
    status: "ready",
    recordingState: "off",
    methodology: "spin",
    startedAt: createdAt,
    durationSec: 180,
    objectionTypes: [],
    ...fields,
  }
}

/** A call that was answered just now and is being recorded. */
export function buildLiveCall(fields?: Partial<Call>): Call {
  return buildCall({
    state: "live",
    status: "active",
    recordingState: "recording",
    answeredAt: new Date().toISOString(),
    durationSec: 0,
    ...fields,
  })
}

export function buildAnalysis(fields?: Partial<Analysis>): Analysis {
  return {
    focus: "Ask what the delay costs before you give the price.",
    landed: [{ text: "You opened with a clear agenda.", startMs: 4000 }],
    refine: [{ text: "You gave the price too early.", startMs: 61000 }],
    objections: [],
    nextSteps: [{ text: "Send the pilot plan.", startMs: 150000 }],
    summaryBullets: ["Late routes cost them two customers."],
    dealFacts: [],
    coverage: [],
    followUpDraft: "Hi Dana, thanks for your time today.",
    modelVersion: "test",
    createdAt,
    ...fields,
  }
}

export function buildCallDetail(fields?: Partial<CallDetail>): CallDetail {
  return {
    call: buildCall(),
    analysis: buildAnalysis(),
    metrics: [],
    audioStatus: "none",
    audioDurationMs: 0,
    canRetryAnalysis: false,
    ...fields,
  }
}

/** A name of 80 characters, the limit. */
export const longName =
  "Maximiliana Featherstonehaugh-Cholmondeley de la Santísima Trinidad y Borbón III"
