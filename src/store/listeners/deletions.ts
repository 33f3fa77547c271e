import { api } from "services/api"
import { forgetResource } from "services/offline/forgetResource"
import type { ResponseCache } from "services/offline/responseCache"
import { eventReceived } from "../connection"
import type { AppDispatch, StartListening } from "../createAppStore"
import { changeRemoved } from "../syncQueue"

function forgetCall(dispatch: AppDispatch, cache: ResponseCache, id: string) {
  forgetResource(cache, id)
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
      forgetCall(dispatch, extra.responseCache, meta.arg.originalArgs.callId),
  })

  startListening({
    actionCreator: eventReceived,
    effect({ payload: { type, callId } }, { dispatch, extra }) {
      if (type === "call_deleted" && callId) {
        forgetCall(dispatch, extra.responseCache, callId)
      }
    },
  })

  // The call was deleted elsewhere while this phone had no connection.
  startListening({
    matcher: getCall.matchRejected,
    effect({ payload, meta }, { dispatch, extra }) {
      if (payload?.code === "not_found") {
        forgetCall(dispatch, extra.responseCache, meta.arg.originalArgs.callId)
      }
    },
  })

  startListening({
    matcher: deleteContact.matchFulfilled,
    effect({ meta }, { extra }) {
      const { contactId } = meta.arg.originalArgs
      forgetResource(extra.responseCache, contactId, "/contacts")
    },
  })

  startListening({
    matcher: deleteCoachThread.matchFulfilled,
    effect: ({ meta }, { extra }) =>
      forgetResource(extra.responseCache, meta.arg.originalArgs.threadId),
  })
}
