import { isAnyOf } from "@reduxjs/toolkit"
import { sendChange } from "services/offline/sendChange"
import { selectUser } from "../auth"
import { eventReceived, networkChanged, selectIsOnline } from "../connection"
import type { RootState, StartListening } from "../createAppStore"
import { selectNextChange } from "../syncQueue"

const retryDelayMs = 10_000

const selectSendableChange = (state: RootState) =>
  selectUser(state) && selectIsOnline(state)
    ? selectNextChange(state)
    : undefined

/** Replays the queue in order, one change at a time. */
export function listenToSyncQueue(startListening: StartListening) {
  startListening({
    predicate: (_, state) => selectSendableChange(state) !== undefined,
    async effect(_, listener) {
      listener.unsubscribe()
      let change = selectSendableChange(listener.getState())
      while (change) {
        if (!(await sendChange(listener.dispatch, change))) {
          // Any event, even a heartbeat, shows that the server is back.
          await listener.condition(
            isAnyOf(networkChanged, eventReceived),
            retryDelayMs
          )
        }
        change = selectSendableChange(listener.getState())
      }
      listener.subscribe()
    },
  })
}
