import {
  api,
  getPagesTag,
  type Call,
  type ListCallsApiArg,
  type Page,
} from "services/api"
import { refetchOptions } from "services/api/requestOptions"
import type { AppDispatch, RootState } from "./createAppStore"

type Store = { dispatch: AppDispatch; getState(): RootState }
type Filters = Omit<ListCallsApiArg, "cursor">

const { getRunningQueryThunk, selectCachedArgsForQuery, updateQueryData } =
  api.util

const maxRefetchedPageCount = 5

const hasCall = ({ items }: Page<Call>, callId: string) =>
  items.some(({ id }) => id === callId)

/**
 * Returns `newPage` ending where `oldPage` ends, because the next page starts
 * there: a new call displaces the last one, and a deletion pulls one in. Returns
 * undefined if neither page holds the other's last call.
 */
function mergePages(oldPage: Page<Call>, newPage: Page<Call>) {
  const findLastCall = (source: Page<Call>, target: Page<Call>) =>
    target.items.findIndex(({ id }) => id === source.items.at(-1)?.id)

  const oldEndIndex = findLastCall(oldPage, newPage)
  if (oldEndIndex >= 0) {
    return { ...oldPage, items: newPage.items.slice(0, oldEndIndex + 1) }
  }
  const newEndIndex = findLastCall(newPage, oldPage)
  if (newEndIndex >= 0) {
    const displacedCalls = oldPage.items.slice(newEndIndex + 1)
    return { ...oldPage, items: [...newPage.items, ...displacedCalls] }
  }
  return undefined
}

const readList = (store: Store, filters: Filters) =>
  api.endpoints.callPages.select(filters)(store.getState())

/** A list that is loading would overwrite a change with its earlier copy. */
async function waitUntilLoaded(store: Store, filters: Filters) {
  await store.dispatch(getRunningQueryThunk("callPages", filters))
}

const readPages = (store: Store, filters: Filters) =>
  readList(store, filters).data ?? { pages: [], pageParams: [] }

function replacePage(
  store: Store,
  filters: Filters,
  index: number,
  page: Page<Call>
) {
  store.dispatch(
    updateQueryData("callPages", filters, (list) => {
      list.pages[index] = page
    })
  )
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
  await waitUntilLoaded(store, filters)
  const { pages, pageParams } = readPages(store, filters)
  const index = Math.max(
    pages.findIndex((page) => hasCall(page, callId)),
    0
  )
  const cursor = pageParams[index]
  const newPage = await fetchPage(store, {
    ...filters,
    cursor: cursor || undefined,
  })

  const { data, isLoading } = readList(store, filters)
  const oldPage = data?.pages[index]
  if (!newPage || !oldPage || isLoading || data.pageParams[index] !== cursor) {
    return false
  }
  // A call that was deleted during the request can still be in `newPage`.
  if (pages[index]?.items.some(({ id }) => !hasCall(oldPage, id))) {
    return false
  }
  const mergedPage = mergePages(oldPage, newPage)
  if (
    !mergedPage ||
    !hasCall(newPage, callId) ||
    !hasCall(mergedPage, callId)
  ) {
    return false
  }
  replacePage(store, filters, index, mergedPage)
  return true
}

/** Resolves to false if that empties a page, which would show as an empty list. */
async function removeCall(store: Store, filters: Filters, callId: string) {
  await waitUntilLoaded(store, filters)
  const { pages } = readPages(store, filters)
  const index = pages.findIndex((page) => hasCall(page, callId))
  const page = pages[index]
  if (!page) {
    return true
  }
  const items = page.items.filter(({ id }) => id !== callId)
  replacePage(store, filters, index, { ...page, items })
  return items.length > 0
}

/** Runs `updateList` on each cached list, and refetches one that it leaves stale. */
function updateLists(
  store: Store,
  updateList: typeof refetchPage,
  callId: string
) {
  const lists = selectCachedArgsForQuery(store.getState(), "callPages")
  return Promise.all(
    lists.map(async (filters) => {
      if (!(await updateList(store, filters, callId))) {
        const tag = getPagesTag("CallPages", filters)
        store.dispatch(api.util.invalidateTags([tag]))
      }
    })
  )
}

export const refreshListedCall = (store: Store, callId: string) =>
  updateLists(store, refetchPage, callId)

export const removeListedCall = (store: Store, callId: string) =>
  updateLists(store, removeCall, callId)

/** Drops the later pages of a list. They load again when the user reaches them. */
export function truncateList({ dispatch }: Store, filters: Filters) {
  dispatch(
    updateQueryData("callPages", filters, ({ pages, pageParams }) => {
      pages.splice(maxRefetchedPageCount)
      pageParams.splice(maxRefetchedPageCount)
    })
  )
}
