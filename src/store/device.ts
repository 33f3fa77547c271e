import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { MicrophoneStatus } from "services/device/microphone"
import { callClosed, callStarted } from "./activeCall"

type DeviceState = {
  /** Random, and generated on the first launch. */
  installationId: string
  microphoneStatus: MicrophoneStatus
  /** Outlives the process, so that the next launch can return to the call. */
  unfinishedCallId?: string
}

const initialState: DeviceState = {
  installationId: "",
  microphoneStatus: "undetermined",
}

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    appLaunched(state, { payload }: PayloadAction<{ newId: string }>) {
      state.installationId ||= payload.newId
    },
    microphoneChecked(state, { payload }: PayloadAction<MicrophoneStatus>) {
      // Android reports a refused permission as requestable until it is asked
      // for again, so a check does not erase a known refusal.
      if (payload !== "undetermined" || state.microphoneStatus !== "denied") {
        state.microphoneStatus = payload
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(callStarted, (state, { payload: call }) => {
        state.unfinishedCallId = call.id
      })
      .addCase(callClosed, (state) => {
        state.unfinishedCallId = undefined
      }),
  selectors: {
    selectUnfinishedCallId: (state) => state.unfinishedCallId,
    selectInstallationId: (state) => state.installationId,
    selectMicrophoneStatus: (state) => state.microphoneStatus,
  },
})

export const { appLaunched, microphoneChecked } = deviceSlice.actions

export const {
  selectInstallationId,
  selectMicrophoneStatus,
  selectUnfinishedCallId,
} = deviceSlice.selectors
