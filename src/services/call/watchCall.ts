import { addListener } from "@reduxjs/toolkit"
import type { Services } from "services/device/services"
import {
  callControlsChanged,
  selectCallSession,
  type CallSession,
} from "store/activeCall"
import { eventReceived, selectNetworkType } from "store/connection"
import type { AppStore, RootState } from "store/createAppStore"
import type { MediaLink } from "./mediaLink"

type WatchOptions = {
  store: AppStore
  services: Services
  mediaLink: MediaLink
  refreshCall(): void
  hangUp(): void
}

// The WebSocket can drop an event, and closes with the app's views.
const pollIntervalMs = 3_000

// The server hangs up 20 s after it loses the media. Without a connection the
// app cannot learn that, and would show "Reconnecting" forever.
const reconnectTimeoutMs = 30_000

/** Calls `onChange` each time the selected value changes from `initialValue`. */
function observeValue<Value>(
  store: AppStore,
  selectValue: (session: CallSession, state: RootState) => Value,
  initialValue: Value,
  onChange: (value: Value) => void
) {
  let previousValue = initialValue
  function compareValue() {
    const state = store.getState()
    const session = selectCallSession(state)
    const value = session ? selectValue(session, state) : previousValue
    if (value !== previousValue) {
      previousValue = value
      onChange(value)
    }
  }
  compareValue()
  return store.subscribe(compareValue)
}

const selectIsRinging = ({ call }: CallSession) =>
  call.state === "dialing" && call.ringingAt !== undefined

const selectIsReconnecting = (session: CallSession) =>
  session.mediaState === "reconnecting"

/** The rep's side of a cellular call must not reach the contact. */
const selectIsSilenced = (session: CallSession) =>
  session.isMuted || session.isInterrupted

/**
 * Keeps the device in step with the call's state, and that state in step with
 * the server. Returns the function that undoes it all.
 */
export function watchCall(options: WatchOptions): () => void {
  const { store, mediaLink, refreshCall, hangUp } = options
  const { callAudio } = options.services

  let reconnectTimer: ReturnType<typeof setTimeout> | undefined
  function limitReconnecting(isReconnecting: boolean) {
    clearTimeout(reconnectTimer)
    if (isReconnecting) {
      reconnectTimer = setTimeout(hangUp, reconnectTimeoutMs)
    }
  }

  callAudio.startSession()
  const pollTimer = setInterval(refreshCall, pollIntervalMs)
  const subscriptions = [
    observeValue(store, selectIsReconnecting, false, limitReconnecting),
    observeValue(store, selectIsSilenced, false, mediaLink.setMuted),
    observeValue(
      store,
      (session) => session.isSpeakerOn,
      false,
      callAudio.setSpeakerOn
    ),
    observeValue(store, selectIsRinging, false, (isRinging) =>
      isRinging ? callAudio.startRingback() : callAudio.stopRingback()
    ),
    observeValue(
      store,
      (_, state) => selectNetworkType(state),
      selectNetworkType(store.getState()),
      () => mediaLink.restartIce()
    ),
    callAudio.subscribeToInterruptions((isInterrupted) =>
      store.dispatch(callControlsChanged({ isInterrupted }))
    ),
    store.dispatch(
      addListener({
        actionCreator: eventReceived,
        effect({ payload: { type } }) {
          if (["connected", "call_updated", "call_deleted"].includes(type)) {
            refreshCall()
          }
        },
      })
    ),
  ]

  return () => {
    clearInterval(pollTimer)
    clearTimeout(reconnectTimer)
    subscriptions.forEach((unsubscribe) => unsubscribe())
    callAudio.stopRingback()
    callAudio.stopSession()
  }
}
