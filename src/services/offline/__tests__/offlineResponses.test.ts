import { api } from "services/api"
import { refetchOptions } from "services/api/requestOptions"
import { sessionExpired, signedOut } from "store/auth"
import { eventReceived, selectIsServerReachable } from "store/connection"
import {
  dropResponse,
  failAtProxy,
  refuseRequest,
} from "test/support/fakeServer"
import { buildCall, buildCallDetail, buildContact } from "test/support/fixtures"
import {
  runTimers,
  startRuntime,
  type TestRuntime,
} from "test/support/startRuntime"

const {
  getCall,
  listCalls,
  deleteCall,
  listContacts,
  getContact,
  getAudioAddress,
} = api.endpoints
const detail = buildCallDetail()
const otherCall = buildCall()
const callId = detail.call.id
const dana = buildContact()
const marcus = buildContact({
  name: "Marcus Lee",
  company: "Halden",
  phoneE164: "+12125550188",
})

async function startWithLoadedData() {
  const runtime = await startRuntime({
    handlers: {
      "GET /calls": { items: [detail.call, otherCall] },
      "GET /calls/:callId": detail,
      "GET /calls/:callId/audio-address": { path: "/v1/audio" },
      "DELETE /calls/:callId": undefined,
      "GET /contacts": { items: [dana, marcus] },
    },
  })
  const { dispatch } = runtime.store
  await dispatch(listCalls.initiate({}, refetchOptions))
  await dispatch(getCall.initiate({ callId }, refetchOptions))
  await dispatch(getAudioAddress.initiate({ callId }, refetchOptions))
  await dispatch(listContacts.initiate({}, refetchOptions))
  return runtime
}

async function restartOffline({ disk }: TestRuntime) {
  await runTimers()
  const { store } = await startRuntime({ disk, user: null, isOnline: false })
  return store
}

const readDisk = ({ disk }: TestRuntime) =>
  [...disk.values()].flatMap((file) => [...file.values()]).join()

test("a loaded call is readable after a restart with no connection", async () => {
  const store = await restartOffline(await startWithLoadedData())

  const { data } = await store.dispatch(getCall.initiate({ callId }))

  expect(data).toEqual(detail)
})

test("a signed audio address is not cached", async () => {
  const store = await restartOffline(await startWithLoadedData())

  const { error } = await store.dispatch(getAudioAddress.initiate({ callId }))

  expect(error).toEqual({ code: "offline" })
})

test.each(["marc", "HALDEN", "(212) 555"])(
  "a contact search for %s is answered from the cached pages",
  async (query) => {
    const store = await restartOffline(await startWithLoadedData())

    const { data } = await store.dispatch(listContacts.initiate({ query }))

    expect(data).toEqual({ items: [marcus] })
  }
)

test("a contact that was loaded only in a list opens offline", async () => {
  const store = await restartOffline(await startWithLoadedData())

  const { data } = await store.dispatch(
    getContact.initiate({ contactId: dana.id })
  )

  expect(data).toEqual(dana)
})

test("a request without a response marks the server unreachable", async () => {
  const { store, server } = await startWithLoadedData()
  server.setHandlers({ "GET /calls/:callId": dropResponse() })

  await store.dispatch(getCall.initiate({ callId }, refetchOptions))

  expect(selectIsServerReachable(store.getState())).toBe(false)
})

test.each([
  ["the server does not respond", dropResponse()],
  ["a proxy cannot reach the server", failAtProxy()],
])("the cache answers when %s", async (_, reply) => {
  const { store, server } = await startWithLoadedData()
  server.setHandlers({ "GET /calls/:callId": reply })

  const { isSuccess } = await store.dispatch(
    getCall.initiate({ callId }, refetchOptions)
  )

  expect(isSuccess).toBe(true)
})

test("a deleted call leaves the cached list", async () => {
  const runtime = await startWithLoadedData()
  await runtime.store.dispatch(deleteCall.initiate({ callId }))
  const store = await restartOffline(runtime)

  const { data } = await store.dispatch(listCalls.initiate({}))

  expect(data).toEqual({ items: [otherCall] })
})

test("a call_deleted event removes every mention of the call from storage", async () => {
  const runtime = await startWithLoadedData()

  runtime.store.dispatch(eventReceived({ type: "call_deleted", callId }))
  await runTimers()

  expect(readDisk(runtime)).not.toContain(callId)
})

test("a 404 response removes the cached copy", async () => {
  const runtime = await startWithLoadedData()
  runtime.server.setHandlers({
    "GET /calls/:callId": refuseRequest(404, "not_found"),
  })

  await runtime.store.dispatch(getCall.initiate({ callId }, refetchOptions))

  expect(readDisk(runtime)).not.toContain("Hi Dana")
})

test.each([signedOut(), sessionExpired()])(
  "$type removes the account's data from storage",
  async (action) => {
    const runtime = await startWithLoadedData()

    runtime.store.dispatch(action)
    await runTimers()

    expect(readDisk(runtime)).not.toMatch(/Dana|sam@example|refresh-1/)
  }
)
