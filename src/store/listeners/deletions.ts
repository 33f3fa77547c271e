import { api } from "services/api"
import { evictResource } from "services/offline/evictResource"
import type { ResponseCache } from "services/offline/responseCache"
import { eventReceived } from "../connection"
import type { AppDispatch, StartListening } from "../createAppStore"
import { changeRemoved } from "../syncQueue"

function evictCall(dispatch: AppDispatch, cache: ResponseCache, id: string) {
  evictResource(cache, id)
  // A shared insight quotes its call without naming it.
  cache
    .listKeys()
    .filter((key) => key.startsWith("/team/insights"))
    .forEach(cache.removeEntry)
  dispatch(changeRemoved(id))
}

/** Removes deleted resources from the offline cache and the sync queue. */
export function listenToDeletions(startListening: StartListening) {
  const { deleteCall, deleteContact, deleteCoachThread, getCall } =
    api.endpoints

  startListening({
    matcher: deleteCall.matchFulfilled,
    effect: ({ meta }, { dispatch, extra }) =>
      evictCall(dispatch, extra.responseCache, meta.arg.originalArgs.callId),
  })

  startListening({
    actionCreator: eventReceived,
    effect({ payload: { type, callId } }, { dispatch, extra }) {
      if (type === "call_deleted" && callId) {
        evictCall(dispatch, extra.responseCache, callId)
      }
    },
  })

  // The call was deleted elsewhere while this phone had no connection.
  startListening({
    matcher: getCall.matchRejected,
    effect({ payload, meta }, { dispatch, extra }) {
      if (payload?.code === "not_found") {
        evictCall(dispatch, extra.responseCache, meta.arg.originalArgs.callId)
      }
    },
  })

  startListening({
    matcher: deleteContact.matchFulfilled,
    effect({ meta }, { extra }) {
      const { contactId } = meta.arg.originalArgs
      evictResource(extra.responseCache, contactId, "/contacts")
    },
  })

  startListening({
    matcher: deleteCoachThread.matchFulfilled,
    effect: ({ meta }, { extra }) =>
      evictResource(extra.responseCache, meta.arg.originalArgs.threadId),
  })
}
