import {
  api,
  getPagesTag,
  type Call,
  type ListCallsApiArg,
  type Page,
} from "services/api"
import { refetchOptions } from "services/api/requestOptions"
import { callClosed, selectActiveCallId } from "../activeCall"
import { eventReceived } from "../connection"
import type { AppDispatch, RootState, StartListening } from "../createAppStore"

type Store = { dispatch: AppDispatch; getState(): RootState }
type Filters = Omit<ListCallsApiArg, "cursor">

const { getRunningQueryThunk, selectCachedArgsForQuery, updateQueryData } =
  api.util

const hasCall = ({ items }: Page<Call>, callId: string) =>
  items.some(({ id }) => id === callId)

/**
 * Returns `newPage` extended to the end of `oldPage`, where the next page
 * starts: a new call displaces the last one. Returns undefined if `newPage`
 * reaches past that end.
 */
function mergePages(oldPage: Page<Call>, newPage: Page<Call>) {
  const lastId = newPage.items.at(-1)?.id
  const lastIndex = oldPage.items.findIndex(({ id }) => id === lastId)
  if (lastIndex < 0) {
    return undefined
  }
  const displacedCalls = oldPage.items.slice(lastIndex + 1)
  return { ...oldPage, items: [...newPage.items, ...displacedCalls] }
}

async function fetchPage({ dispatch }: Store, request: ListCallsApiArg) {
  // A request in flight can predate the change, and would be joined.
  await dispatch(getRunningQueryThunk("listCalls", request))
  const { data, isSuccess } = await dispatch(
    api.endpoints.listCalls.initiate(request, refetchOptions)
  )
  return isSuccess ? data : undefined
}

/**
 * Refetches the page that holds the call, which is the first for a new call.
 * Resolves to false if that does not bring the list up to date.
 */
async function refetchPage(store: Store, filters: Filters, callId: string) {
  const readList = () =>
    api.endpoints.callPages.select(filters)(store.getState())
  await store.dispatch(getRunningQueryThunk("callPages", filters))
  const { pages = [], pageParams = [] } = readList().data ?? {}
  const index = Math.max(
    pages.findIndex((page) => hasCall(page, callId)),
    0
  )
  const cursor = pageParams[index]
  const newPage = await fetchPage(store, {
    ...filters,
    cursor: cursor || undefined,
  })
  if (!newPage || !hasCall(newPage, callId)) {
    return false
  }

  // A list that is loading would overwrite the page with its earlier copy.
  const { data, isLoading } = readList()
  const isUnchanged = !isLoading && data?.pageParams[index] === cursor
  const oldPage = isUnchanged ? data?.pages[index] : undefined
  const mergedPage = oldPage && mergePages(oldPage, newPage)
  if (!mergedPage) {
    return false
  }
  store.dispatch(
    updateQueryData("callPages", filters, (list) => {
      list.pages[index] = mergedPage
    })
  )
  return true
}

function refreshLists(store: Store, callId: string) {
  const lists = selectCachedArgsForQuery(store.getState(), "callPages")
  return Promise.all(
    lists.map(async (filters) => {
      if (!(await refetchPage(store, filters, callId))) {
        const tag = getPagesTag("CallPages", filters)
        store.dispatch(api.util.invalidateTags([tag]))
      }
    })
  )
}

/**
 * Keeps the paged lists of calls current. A call changes about ten times on its
 * way to `ready`, and invalidating a list refetches every page that it loaded.
 */
export function listenToCallPages(startListening: StartListening) {
  startListening({
    actionCreator: eventReceived,
    async effect({ payload: { type, callId } }, store) {
      if (type === "call_updated" && callId) {
        await refreshLists(store, callId)
      }
    },
  })

  // The remaining listeners keep the lists current without the WebSocket.
  startListening({
    actionCreator: callClosed,
    async effect(_, store) {
      const callId = selectActiveCallId(store.getOriginalState())
      if (callId) {
        await refreshLists(store, callId)
      }
    },
  })

  const { hangUpCall, retryAnalysis, setCallContact, setCallOutcome } =
    api.endpoints
  for (const endpoint of [
    hangUpCall,
    retryAnalysis,
    setCallContact,
    setCallOutcome,
  ]) {
    startListening({
      matcher: endpoint.matchFulfilled,
      effect: ({ meta }, store) =>
        void refreshLists(store, meta.arg.originalArgs.callId),
    })
  }
}
