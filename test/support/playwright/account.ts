import { randomUUID } from "node:crypto"
import { expect } from "@playwright/test"

import type {
  CallDetail,
  Contact,
  ContactInput,
  SignInResult,
  TokenPair,
  User,
  UserUpdate,
} from "services/api"

import { scriptNumbers } from "./scriptNumbers"

export type Account = Awaited<ReturnType<typeof createAccount>>

// A valid offer whose media never connects. The fake provider does not need it to.
const offerSdp = [
  "v=0",
  "o=- 1 2 IN IP4 127.0.0.1",
  "s=-",
  "t=0 0",
  "a=group:BUNDLE 0",
  "m=audio 9 UDP/TLS/RTP/SAVPF 0",
  "c=IN IP4 0.0.0.0",
  "a=ice-ufrag:flow",
  "a=ice-pwd:flowflowflowflowflowflow",
  `a=fingerprint:sha-256 ${Array(32).fill("AB").join(":")}`,
  "a=setup:actpass",
  "a=mid:0",
  "a=sendrecv",
  "a=rtcp-mux",
  "a=rtpmap:0 PCMU/8000",
  "",
].join("\r\n")

const pollOptions = { intervals: [100], timeout: 60_000 }

/** `route` has the form `POST /contacts`. Throws unless the status is 2xx. */
async function sendRequest<Data>(
  route: string,
  body?: object,
  tokens?: TokenPair
) {
  const [method, path] = route.split(" ")
  const response = await fetch(`${process.env.API_URL}/v1${path}`, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { "Content-Type": "application/json" }),
      ...(tokens && { Authorization: `Bearer ${tokens.accessToken}` }),
    },
  })
  const text = await response.text()
  if (!response.ok) {
    throw new Error(`${route} returned ${response.status}: ${text}`)
  }
  return (text ? JSON.parse(text) : undefined) as Data
}

export const createEmail = () => `rep-${randomUUID().slice(0, 8)}@example.com`

/** Signs up a user through the API, and by default completes Onboarding. */
export async function createAccount({
  isOnboarded = true,
  ...profile
}: UserUpdate & { isOnboarded?: boolean } = {}) {
  const email = createEmail()
  const password = "correct horse battery"
  const device = { installationId: randomUUID(), name: "iPhone" }
  const { tokens } = await sendRequest<SignInResult>("POST /auth/sign-up", {
    email,
    password,
    device,
  })
  const send = <Data = unknown>(route: string, body?: object) =>
    sendRequest<Data>(route, body, tokens)

  const user = isOnboarded
    ? await send<User>("PATCH /me", {
        displayName: "Sam Rivera",
        role: "rep",
        methodology: "spin",
        acceptsConsent: true,
        ...profile,
      })
    : await send<User>("GET /me")

  const createContact = (fields?: Partial<ContactInput>) =>
    send<Contact>("POST /contacts", {
      id: randomUUID(),
      name: "Dana Whitfield",
      company: "Northwind Logistics",
      phoneE164: scriptNumbers.discovery,
      ...fields,
    })

  async function waitUntilCall(
    id: string,
    isReached: (detail: CallDetail) => boolean
  ) {
    const getDetail = () => send<CallDetail>(`GET /calls/${id}`)
    await expect
      .poll(async () => isReached(await getDetail()), pollOptions)
      .toBe(true)
    return getDetail()
  }

  /** Dials a script, hangs up once it is recorded, and waits for the result. */
  async function placeCall({
    phoneE164 = scriptNumbers.discovery,
    contactId,
  }: { phoneE164?: string; contactId?: string } = {}) {
    const id = randomUUID()
    await send("POST /calls", { id, phoneE164, contactId, offerSdp })
    await waitUntilCall(
      id,
      ({ call }) =>
        call.recordingState === "recording" || call.status !== "active"
    )
    await send(`POST /calls/${id}/hang-up`)
    return waitUntilCall(
      id,
      ({ call, audioStatus }) =>
        call.status !== "processing" && audioStatus !== "preparing"
    )
  }

  return { email, password, tokens, user, send, createContact, placeCall }
}
