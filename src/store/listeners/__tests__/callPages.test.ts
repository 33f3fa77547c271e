import { api, flattenPages } from "services/api"
import { eventReceived } from "store/connection"
import type { FakeRequest } from "test/support/fakeServer"
import { buildCall } from "test/support/fixtures"
import { runTimers, startRuntime } from "test/support/startRuntime"

const { callPages } = api.endpoints
const pageSize = 2

/** Loads the calls `a` to `f` in three pages, whose cursor is the last ID. */
async function loadThreePages() {
  const calls = [..."abcdef"].map((id) => buildCall({ id }))
  function listCalls({ params: { cursor } }: FakeRequest) {
    const start = calls.findIndex(({ id }) => id === cursor) + 1
    const items = calls.slice(start, start + pageSize)
    const isLastPage = start + pageSize >= calls.length
    return { items, nextCursor: isLastPage ? undefined : items.at(-1)?.id }
  }
  const { store, server } = await startRuntime({
    handlers: { "GET /calls": listCalls },
  })
  await store.dispatch(callPages.initiate({}))
  await store.dispatch(callPages.initiate({}, { direction: "forward" }))
  await store.dispatch(callPages.initiate({}, { direction: "forward" }))

  return {
    calls,
    async reportChange(callId: string) {
      store.dispatch(eventReceived({ type: "call_updated", callId }))
      await runTimers()
    },
    getListedCalls: () =>
      flattenPages(callPages.select({})(store.getState()).data),
    getRefetchedCursors: () =>
      server
        .getRequests("GET /calls")
        .slice(3)
        .map(({ params }) => params.cursor),
  }
}

test("a changed call refetches only its page", async () => {
  const { reportChange, getRefetchedCursors } = await loadThreePages()

  await reportChange("c")

  expect(getRefetchedCursors()).toEqual(["b"])
})

test("a changed call is replaced in the list", async () => {
  const { calls, reportChange, getListedCalls } = await loadThreePages()
  calls[2]!.status = "failed"

  await reportChange("c")

  expect(getListedCalls()[2]?.status).toBe("failed")
})

test("a new call enters the list without a gap", async () => {
  const { calls, reportChange, getListedCalls } = await loadThreePages()
  calls.unshift(buildCall({ id: "x" }))

  await reportChange("x")

  expect(
    getListedCalls()
      .map(({ id }) => id)
      .join("")
  ).toBe("xabcdef")
})

test("a new call and its next change refetch only the first page", async () => {
  const { calls, reportChange, getRefetchedCursors } = await loadThreePages()
  calls.unshift(buildCall({ id: "x" }))

  await reportChange("x")
  await reportChange("x")

  expect(getRefetchedCursors()).toEqual([undefined, undefined])
})

test("a change to a call that a new call displaced is shown", async () => {
  const { calls, reportChange, getListedCalls } = await loadThreePages()
  calls.unshift(buildCall({ id: "x" }))
  await reportChange("x")
  calls[2]!.status = "failed"

  await reportChange("b")

  expect(getListedCalls()[2]).toMatchObject({ id: "b", status: "failed" })
})

test("a call that leaves the list causes no duplicate", async () => {
  const { calls, reportChange, getListedCalls } = await loadThreePages()
  calls.shift()

  await reportChange("a")

  expect(
    getListedCalls()
      .map(({ id }) => id)
      .join("")
  ).toBe("bcdef")
})
