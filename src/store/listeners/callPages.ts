import { api } from "services/api"
import { callClosed, selectActiveCallId } from "../activeCall"
import {
  refreshListedCall,
  removeListedCall,
  truncateList,
} from "../callPageUpdates"
import { eventReceived } from "../connection"
import type { StartListening } from "../createAppStore"

/**
 * Keeps the paged lists of calls current. A call changes about ten times on its
 * way to `ready`, and invalidating a list refetches several pages.
 */
export function listenToCallPages(startListening: StartListening) {
  // A request without a direction is a refetch. It counts the pages after this runs.
  startListening({
    matcher: api.endpoints.callPages.matchPending,
    effect({ meta: { arg } }, store) {
      if (!("direction" in arg && arg.direction)) {
        truncateList(store, arg.originalArgs)
      }
    },
  })

  startListening({
    actionCreator: eventReceived,
    async effect({ payload: { type, callId } }, store) {
      if (type === "call_updated" && callId) {
        await refreshListedCall(store, callId)
      } else if (type === "call_deleted" && callId) {
        await removeListedCall(store, callId)
      }
    },
  })

  // The remaining listeners keep the lists current without the WebSocket.
  startListening({
    actionCreator: callClosed,
    async effect(_, store) {
      const callId = selectActiveCallId(store.getOriginalState())
      if (callId) {
        await refreshListedCall(store, callId)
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
        void refreshListedCall(store, meta.arg.originalArgs.callId),
    })
  }

  startListening({
    matcher: api.endpoints.deleteCall.matchFulfilled,
    effect: ({ meta }, store) =>
      void removeListedCall(store, meta.arg.originalArgs.callId),
  })
}
