import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Event } from "services/api"
import type { ClockOffsetRange } from "services/api/httpClient"
import type { NetworkState } from "services/device/network"

export type ConnectionState = NetworkState & {
  /** False from a request that got no response until the next response. */
  isServerReachable: boolean
  /** The server's clock minus the phone's. */
  clockOffsetMs: number
}

const initialState: ConnectionState = {
  isOnline: true,
  networkType: "unknown",
  isServerReachable: true,
  clockOffsetMs: 0,
}

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    networkChanged: (state, { payload }: PayloadAction<NetworkState>) => ({
      ...state,
      ...payload,
      isServerReachable: true,
    }),
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload
    },
    /** Moves the offset only as far as needed, so that a timer does not jitter. */
    clockOffsetMeasured(state, { payload }: PayloadAction<ClockOffsetRange>) {
      const { minMs, maxMs } = payload
      state.clockOffsetMs = Math.min(
        Math.max(state.clockOffsetMs, minMs),
        maxMs
      )
    },
  },
  selectors: {
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectIsOnline: (state) => state.isOnline,
    selectNetworkType: (state) => state.networkType,
    selectIsServerReachable: (state) => state.isServerReachable,
  },
})

export const eventReceived = createAction<Event>("connection/eventReceived")

export const { clockOffsetMeasured, networkChanged, reachabilityChanged } =
  connectionSlice.actions

export const {
  selectClockOffsetMs,
  selectIsOnline,
  selectNetworkType,
  selectIsServerReachable,
} = connectionSlice.selectors
