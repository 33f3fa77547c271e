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
  talkTime?: TalkTime
}

type ActiveCallState = { isStarting: boolean; session: CallSession | null }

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
    builder.addCase(eventReceived, ({ session }, { payload: event }) => {
      if (session && event.talkTime && event.callId === session.call.id) {
        session.talkTime = event.talkTime
      }
    }),
  selectors: {
    selectCallSession: (state) => state.session,
    selectTalkTime: (state) => state.session?.talkTime,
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
