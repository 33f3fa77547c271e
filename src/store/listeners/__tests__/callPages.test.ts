import { api, flattenPages, type Event } from "services/api"
import { eventReceived } from "store/connection"
import type { FakeRequest } from "test/support/fakeServer"
import { buildCall } from "test/support/fixtures"
import { runTimers, startRuntime } from "test/support/startRuntime"

const { callPages, deleteCall } = api.endpoints

/** Loads one call for each character of `ids`. A page's cursor is its last ID. */
async function loadPages(ids = "abcdef", pageSize = 2) {
  const calls = [...ids].map((id) => buildCall({ id }))
  const pageCount = ids.length / pageSize
  function listCalls({ params: { cursor } }: FakeRequest) {
    const start = calls.findIndex(({ id }) => id === cursor) + 1
    const items = calls.slice(start, start + pageSize)
    const isLastPage = start + pageSize >= calls.length
    return { items, nextCursor: isLastPage ? undefined : items.at(-1)?.id }
  }
  const { store, server } = await startRuntime({
    handlers: { "GET /calls": listCalls, "DELETE /calls/:callId": undefined },
  })
  const loadNextPage = () =>
    store.dispatch(callPages.initiate({}, { direction: "forward" }))
  await store.dispatch(callPages.initiate({}))
  for (let index = 1; index < pageCount; index++) {
    await loadNextPage()
  }

  async function sendEvent(event: Event) {
    store.dispatch(eventReceived(event))
    await runTimers()
  }
  const getListedCalls = () =>
    flattenPages(callPages.select({})(store.getState()).data)

  return {
    store,
    calls,
    loadNextPage,
    sendEvent,
    reportChange: (callId: string) =>
      sendEvent({ type: "call_updated", callId }),
    reportDeletion(callId: string) {
      calls.splice(
        calls.findIndex(({ id }) => id === callId),
        1
      )
      return sendEvent({ type: "call_deleted", callId })
    },
    /** Delays the next response by 1 s, with the calls as they are at the request. */
    delayNextResponse() {
      server.setHandlers({
        "GET /calls": (request: FakeRequest) => {
          server.setHandlers({ "GET /calls": listCalls })
          const page = listCalls(request)
          return new Promise((resolve) => setTimeout(resolve, 1000, page))
        },
      })
    },
    getListedCalls,
    getListedIds: () =>
      getListedCalls()
        .map(({ id }) => id)
        .join(""),
    getRefetchedCursors: () =>
      server
        .getRequests("GET /calls")
        .slice(pageCount)
        .map(({ params }) => params.cursor),
  }
}

test("a changed call refetches only its page", async () => {
  const { reportChange, getRefetchedCursors } = await loadPages()

  await reportChange("c")

  expect(getRefetchedCursors()).toEqual(["b"])
})

test("a changed call is replaced in the list", async () => {
  const { calls, reportChange, getListedCalls } = await loadPages()
  calls[2]!.status = "failed"

  await reportChange("c")

  expect(getListedCalls()[2]?.status).toBe("failed")
})

test("a new call enters the list without a gap", async () => {
  const { calls, reportChange, getListedIds } = await loadPages()
  calls.unshift(buildCall({ id: "x" }))

  await reportChange("x")

  expect(getListedIds()).toBe("xabcdef")
})

test("a new call and its next change refetch only the first page", async () => {
  const { calls, reportChange, getRefetchedCursors } = await loadPages()
  calls.unshift(buildCall({ id: "x" }))

  await reportChange("x")
  await reportChange("x")

  expect(getRefetchedCursors()).toEqual([undefined, undefined])
})

test("a change to a call that a new call displaced is shown", async () => {
  const { calls, reportChange, getListedCalls } = await loadPages()
  calls.unshift(buildCall({ id: "x" }))
  await reportChange("x")
  calls[2]!.status = "failed"

  await reportChange("b")

  expect(getListedCalls()[2]).toMatchObject({ id: "b", status: "failed" })
})

test("a call that leaves the list causes no duplicate", async () => {
  const { calls, reportChange, getListedIds } = await loadPages()
  calls.shift()

  await reportChange("a")

  expect(getListedIds()).toBe("bcdef")
})

describe("a deleted call", () => {
  test("leaves the list without a request", async () => {
    const { reportDeletion, getListedIds, getRefetchedCursors } =
      await loadPages()

    await reportDeletion("c")

    expect(getListedIds()).toBe("abdef")
    expect(getRefetchedCursors()).toEqual([])
  })

  test("leaves the list when no event follows the request", async () => {
    const { store, calls, getListedIds } = await loadPages()
    calls.splice(2, 1)

    await store.dispatch(deleteCall.initiate({ callId: "c" }))
    await runTimers()

    expect(getListedIds()).toBe("abdef")
  })

  test("that empties its page refetches the list", async () => {
    const { store, reportDeletion } = await loadPages()

    await reportDeletion("a")
    await reportDeletion("b")

    const firstPage = callPages.select({})(store.getState()).data?.pages[0]
    expect(firstPage?.items).toMatchObject([{ id: "c" }, { id: "d" }])
  })

  test("does not widen the next refetch of its page", async () => {
    const list = await loadPages()
    await list.reportDeletion("c")

    await list.reportChange("d")

    expect(list.getRefetchedCursors()).toEqual(["b"])
    expect(list.getListedIds()).toBe("abdef")
  })

  test("is not restored by an earlier request for its page", async () => {
    const list = await loadPages()
    list.delayNextResponse()
    await list.reportChange("c")

    await list.reportDeletion("c")
    await runTimers(1000)

    expect(list.getListedIds()).toBe("abdef")
  })

  test("is not restored by an earlier refetch of the list", async () => {
    const list = await loadPages()
    list.delayNextResponse()
    await list.sendEvent({ type: "connected" })

    await list.reportDeletion("a")
    await runTimers(1000)

    expect(list.getListedIds()).toBe("bcdef")
  })
})

describe("a list of eight pages", () => {
  const ids = "abcdefghijklmnop"

  test.each(["connected", "contacts_updated"] as const)(
    "refetches five pages on %s",
    async (type) => {
      const { sendEvent, getRefetchedCursors } = await loadPages(ids)

      await sendEvent({ type })

      expect(getRefetchedCursors()).toEqual([undefined, "b", "d", "f", "h"])
    }
  )

  test("loads the sixth page next after a refetch", async () => {
    const { sendEvent, loadNextPage, getListedIds } = await loadPages(ids)
    await sendEvent({ type: "connected" })

    await loadNextPage()

    expect(getListedIds()).toBe("abcdefghijkl")
  })
})

test("two calls that are deleted while the list loads both leave it", async () => {
  const { delayNextResponse, sendEvent, reportDeletion, getListedIds } =
    await loadPages("abcdef", 3)
  delayNextResponse()
  await sendEvent({ type: "connected" })

  await reportDeletion("a")
  await reportDeletion("b")
  await runTimers(1000)

  expect(getListedIds()).toBe("cdef")
})
