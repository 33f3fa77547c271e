import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { MicrophoneStatus } from "services/device/microphone"
import { callClosed, callControlsChanged, callStarted } from "./activeCall"

type DeviceState = {
  /** Random, and generated on the first launch. */
  installationId: string
  microphoneStatus: MicrophoneStatus
  /** Outlives the process, so that the next launch can return to the call. */
  unfinishedCall?: { id: string; isMuted: boolean }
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
      .addCase(callStarted, (state, { payload: { call, isMuted } }) => {
        state.unfinishedCall = { id: call.id, isMuted }
      })
      .addCase(callControlsChanged, ({ unfinishedCall }, { payload }) => {
        if (unfinishedCall && payload.isMuted !== undefined) {
          unfinishedCall.isMuted = payload.isMuted
        }
      })
      .addCase(callClosed, (state) => {
        state.unfinishedCall = undefined
      }),
  selectors: {
    selectUnfinishedCall: (state) => state.unfinishedCall,
    selectInstallationId: (state) => state.installationId,
    selectMicrophoneStatus: (state) => state.microphoneStatus,
  },
})

export const { appLaunched, microphoneChecked } = deviceSlice.actions

export const {
  selectInstallationId,
  selectMicrophoneStatus,
  selectUnfinishedCall,
} = deviceSlice.selectors
