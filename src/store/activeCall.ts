import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Call, ContactReference, TalkTime } from "services/api"
import { eventReceived } from "./connection"

export type CallTarget = {
  phoneE164: string
  extension?: string
  contact?: ContactReference
}

export type MediaState = "connecting" | "connected" | "reconnecting"

type CallControls = {
  mediaState: MediaState
  isMuted: boolean
  isSpeakerOn: boolean
  /** True while another app, such as a cellular call, has the audio. */
  isInterrupted: boolean
}

export type CallSession = CallControls & {
  /** The server's latest description of the call. */
  call: Call
}

type ActiveCallState = {
  isStarting: boolean
  session: CallSession | null
  /** Outside `session`, so that its frequent updates render only the meter. */
  talkTime?: TalkTime
}

const initialState: ActiveCallState = { isStarting: false, session: null }

export const activeCallSlice = createSlice({
  name: "activeCall",
  initialState,
  reducers: {
    callRequested: () => ({ isStarting: true, session: null }),
    callStarted: (
      _,
      { payload }: PayloadAction<Pick<CallSession, "call" | "isMuted">>
    ) => ({
      isStarting: false,
      session: {
        ...payload,
        mediaState: "connecting" as const,
        isSpeakerOn: false,
        isInterrupted: false,
      },
    }),
    callUpdated({ session }, { payload: call }: PayloadAction<Call>) {
      if (session?.call.id === call.id) {
        session.call = call
      }
    },
    callControlsChanged(
      { session },
      { payload }: PayloadAction<Partial<CallControls>>
    ) {
      if (session) {
        Object.assign(session, payload)
      }
    },
    callClosed: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(eventReceived, (state, { payload: event }) => {
      if (event.talkTime && event.callId === state.session?.call.id) {
        state.talkTime = event.talkTime
      }
    }),
  selectors: {
    selectCallSession: (state) => state.session,
    selectTalkTime: (state) => state.talkTime,
    selectActiveCallId: (state) => state.session?.call.id,
    selectIsCallStarting: (state) => state.isStarting,
  },
})

export const {
  callRequested,
  callStarted,
  callUpdated,
  callControlsChanged,
  callClosed,
} = activeCallSlice.actions

export const {
  selectCallSession,
  selectTalkTime,
  selectActiveCallId,
  selectIsCallStarting,
} = activeCallSlice.selectors
