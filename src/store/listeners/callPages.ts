import { api, getPagesTag, type ListCallsApiArg } from "services/api"
import { refetchOptions } from "services/api/requestOptions"
import { eventReceived } from "../connection"
import type { AppDispatch, RootState, StartListening } from "../createAppStore"

type Store = { dispatch: AppDispatch; getState(): RootState }
type Filters = Omit<ListCallsApiArg, "cursor">

const { getRunningQueryThunk, selectCachedArgsForQuery, updateQueryData } =
  api.util

/**
 * Refetches the page that holds the call. Resolves to false if that is not
 * enough, because a call has entered or left the list.
 */
async function refetchPage(store: Store, filters: Filters, callId: string) {
  const selectList = api.endpoints.callPages.select(filters)
  await store.dispatch(getRunningQueryThunk("callPages", filters))
  const list = selectList(store.getState()).data
  const index =
    list?.pages.findIndex(({ items }) =>
      items.some(({ id }) => id === callId)
    ) ?? -1
  if (!list || index < 0) {
    return false
  }

  // A request in flight can predate the change, and would be joined.
  const request = { ...filters, cursor: list.pageParams[index] || undefined }
  await store.dispatch(getRunningQueryThunk("listCalls", request))
  const { data: page, isSuccess } = await store.dispatch(
    api.endpoints.listCalls.initiate(request, refetchOptions)
  )

  // A list that is loading will overwrite the page with its earlier copy.
  const { data, isLoading } = selectList(store.getState())
  const hasSameBounds =
    data?.pageParams[index] === list.pageParams[index] &&
    data?.pages[index]?.nextCursor === page?.nextCursor
  if (!isSuccess || isLoading || !hasSameBounds) {
    return false
  }
  store.dispatch(
    updateQueryData("callPages", filters, ({ pages }) => {
      pages[index] = page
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

  // The WebSocket can be closed while these requests succeed.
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
