import { api } from "services/api"
import { eventReceived } from "store/connection"
import { holdResponse } from "test/support/fakeServer"
import { buildCallDetail } from "test/support/fixtures"
import { runTimers, startRuntime } from "test/support/startRuntime"

const { contactPages, getCall, getTranscript, getTeam } = api.endpoints
const callId = "call-1"
const callRoute = "GET /calls/:callId"
const transcriptRoute = "GET /calls/:callId/transcript"

async function loadCall() {
  const runtime = await startRuntime({
    handlers: {
      [callRoute]: buildCallDetail(),
      [transcriptRoute]: { segments: [], gaps: [] },
    },
  })
  await runtime.store.dispatch(getCall.initiate({ callId }))
  await runtime.store.dispatch(getTranscript.initiate({ callId }))
  return runtime
}

test.each([
  ["call_updated", 1],
  ["call_ready", 2],
] as const)(
  "%s makes %i transcript requests in all",
  async (type, expected) => {
    const { store, server } = await loadCall()

    store.dispatch(eventReceived({ type, callId }))
    await runTimers()

    expect(server.getRequests(transcriptRoute)).toHaveLength(expected)
  }
)

test("an event refetches its call while another request is pending", async () => {
  const { store, server } = await loadCall()
  server.setHandlers({ "GET /team": holdResponse })
  void store.dispatch(getTeam.initiate())

  store.dispatch(eventReceived({ type: "call_updated", callId }))
  await runTimers()

  expect(server.getRequests(callRoute)).toHaveLength(2)
})

test.each([
  ["call_ready", 1],
  ["contacts_updated", 2],
] as const)(
  "%s makes %i requests in all for a page of contacts",
  async (type, expected) => {
    const { store, server } = await startRuntime()
    await store.dispatch(contactPages.initiate({}))

    store.dispatch(eventReceived({ type, callId }))
    await runTimers()

    expect(server.getRequests("GET /contacts")).toHaveLength(expected)
  }
)
