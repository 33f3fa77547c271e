import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { MicrophoneStatus } from "services/device/microphone"

type DeviceState = {
  /** Random, and generated on the first launch. */
  installationId: string
  microphoneStatus: MicrophoneStatus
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
  selectors: {
    selectInstallationId: (state) => state.installationId,
    selectMicrophoneStatus: (state) => state.microphoneStatus,
  },
})

export const { appLaunched, microphoneChecked } = deviceSlice.actions

export const { selectInstallationId, selectMicrophoneStatus } =
  deviceSlice.selectors
