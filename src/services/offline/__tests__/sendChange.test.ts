import { api, type FollowUpInput, type NewContact } from "services/api"
import { sessionExpired, signedIn, signedOut } from "store/auth"
import {
  contactQueued,
  followUpEdited,
  followUpRebased,
  selectChanges,
} from "store/syncQueue"
import {
  dropResponse,
  refuseRequest,
  type FakeRequest,
} from "test/support/fakeServer"
import {
  buildAnalysis,
  buildCallDetail,
  buildSignInResult,
  buildUser,
} from "test/support/fixtures"
import {
  runTimers,
  startRuntime,
  type RuntimeOptions,
} from "test/support/startRuntime"

const callId = "call-1"
const retryDelayMs = 10_000
const queueEdit = (text: string) =>
  followUpEdited({ id: callId, text, baseText: "Draft" })
const queueContact = (id: string) =>
  contactQueued({ id, name: "Dana", phoneE164: "+14155550132" })

/** Starts against a server that follows the contract's rules for both changes. */
async function startSync(options?: RuntimeOptions) {
  const stored = {
    text: "Draft",
    contactIds: new Set<string>(),
    lostResponseCount: 0,
  }
  const getReply = () => (stored.lostResponseCount-- > 0 ? dropResponse() : {})

  function updateFollowUp({ body }: FakeRequest) {
    const { text, baseText } = body as FollowUpInput
    if (![text, baseText].includes(stored.text)) {
      return refuseRequest(409, "follow_up_conflict")
    }
    stored.text = text
    return getReply()
  }

  const runtime = await startRuntime({
    isOnline: false,
    ...options,
    handlers: {
      "PUT /calls/:callId/follow-up": updateFollowUp,
      "GET /calls/:callId": () =>
        buildCallDetail({
          analysis: buildAnalysis({ followUpEdited: stored.text }),
        }),
      "POST /contacts": ({ body }: FakeRequest) => {
        stored.contactIds.add((body as NewContact).id)
        return getReply()
      },
    },
  })

  async function reconnect() {
    runtime.device.setNetwork("wifi")
    await runTimers()
  }
  const getChanges = () => selectChanges(runtime.store.getState())
  return { ...runtime, stored, reconnect, getChanges }
}

test("an offline edit is sent once on reconnect and leaves the queue", async () => {
  const { store, server, reconnect, getChanges } = await startSync()
  store.dispatch(queueEdit("First"))
  store.dispatch(queueEdit("Second"))

  await reconnect()

  const actual = server
    .getRequests("PUT /calls/:id/follow-up")
    .map(({ body }) => body)
  expect(actual).toEqual([{ text: "Second", baseText: "Draft" }])
  expect(getChanges()).toEqual([])
})

test("an edit survives a restart between the edit and the reconnect", async () => {
  const { store, disk } = await startSync()
  store.dispatch(queueEdit("Edited"))

  const { stored, reconnect } = await startSync({ disk, user: null })
  await reconnect()

  expect(stored.text).toBe("Edited")
})

test("a lost response repeats the contact under the same ID before the next change", async () => {
  const { store, server, stored, reconnect } = await startSync()
  stored.lostResponseCount = 1
  store.dispatch(queueContact("first"))
  store.dispatch(queueContact("second"))

  await reconnect()
  await runTimers(retryDelayMs)

  const actual = server
    .getRequests("POST /contacts")
    .map(({ body }) => (body as NewContact).id)
  expect(actual).toEqual(["first", "first", "second"])
})

test("an edit after a lost response does not conflict with its own earlier text", async () => {
  const { store, stored, reconnect, getChanges } = await startSync()
  stored.lostResponseCount = 1
  store.dispatch(queueEdit("First"))
  await reconnect()

  store.dispatch(queueEdit("Second"))
  await runTimers(retryDelayMs)

  expect(stored.text).toBe("Second")
  expect(getChanges()).toEqual([])
})

test("a stored edit stays queued while the cached call shows the earlier text", async () => {
  const { store, server, reconnect, getChanges } = await startSync()
  await reconnect()
  await store.dispatch(api.endpoints.getCall.initiate({ callId }))
  server.setHandlers({ "GET /calls/:callId": dropResponse() })

  store.dispatch(queueEdit("Edited"))
  await runTimers()

  expect(getChanges()).toMatchObject([{ status: "pending", text: "Edited" }])
})

test("a rejected edit leaves the queue once its call is found deleted", async () => {
  const { store, server, reconnect, getChanges } = await startSync()
  server.setHandlers({
    "PUT /calls/:callId/follow-up": refuseRequest(404, "not_found"),
    "GET /calls/:callId": refuseRequest(404, "not_found"),
  })
  store.dispatch(queueEdit("Edited"))
  await reconnect()
  expect(getChanges()).toMatchObject([{ status: "rejected" }])

  await store.dispatch(api.endpoints.getCall.initiate({ callId }))

  expect(getChanges()).toEqual([])
})

test("an edit that conflicts keeps both texts", async () => {
  const { store, stored, reconnect, getChanges } = await startSync()
  store.dispatch(queueEdit("Mine"))
  stored.text = "Theirs"

  await reconnect()

  expect(getChanges()).toMatchObject([
    { status: "conflict", text: "Mine", serverText: "Theirs" },
  ])
})

test("a conflict that is rebased overwrites the other text", async () => {
  const { store, stored, reconnect } = await startSync()
  store.dispatch(queueEdit("Mine"))
  stored.text = "Theirs"
  await reconnect()

  store.dispatch(followUpRebased({ id: callId, serverText: "Theirs" }))
  await runTimers()

  expect(stored.text).toBe("Mine")
})

test("a rejected change keeps its error", async () => {
  const { store, server, reconnect, getChanges } = await startSync()
  server.setHandlers({
    "POST /contacts": refuseRequest(409, "duplicate_contact"),
  })
  store.dispatch(queueContact("duplicate"))

  await reconnect()

  expect(getChanges()).toMatchObject([
    { status: "rejected", error: { code: "duplicate_contact" } },
  ])
})

test("a rejected change does not block the next", async () => {
  const { store, server, stored, reconnect, getChanges } = await startSync()
  server.setHandlers({
    "POST /contacts": refuseRequest(409, "duplicate_contact"),
  })
  store.dispatch(queueContact("duplicate"))
  store.dispatch(queueEdit("Edited"))

  await reconnect()

  expect(stored.text).toBe("Edited")
  expect(getChanges()).toMatchObject([{ id: "duplicate" }])
})

test("a 500 response leaves the change pending", async () => {
  const { store, server, reconnect, getChanges } = await startSync()
  server.setHandlers({ "POST /contacts": refuseRequest(500, "internal") })
  store.dispatch(queueContact("first"))

  await reconnect()

  expect(getChanges()).toMatchObject([{ status: "pending" }])
})

test("an expired session keeps the queue for the same account", async () => {
  const user = buildUser()
  const { store, stored, reconnect } = await startSync({ user })
  store.dispatch(queueEdit("Edited"))
  store.dispatch(sessionExpired())

  store.dispatch(signedIn(buildSignInResult(user)))
  await reconnect()

  expect(stored.text).toBe("Edited")
})

test("a second account on the phone does not send the first account's queue", async () => {
  const { store, stored, reconnect } = await startSync()
  store.dispatch(queueContact("first"))
  store.dispatch(sessionExpired())

  store.dispatch(signedIn(buildSignInResult(buildUser())))
  await reconnect()

  expect(stored.contactIds).toEqual(new Set())
})

test("sign-out empties the queue", async () => {
  const { store, getChanges } = await startSync()
  store.dispatch(queueEdit("Edited"))

  store.dispatch(signedOut())

  expect(getChanges()).toEqual([])
})
