import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit"
import type { Event } from "services/api"
import type { NetworkState } from "services/device/network"

export type ConnectionState = NetworkState & {
  /** False from a request that got no response until the next response. */
  isServerReachable: boolean
}

const initialState: ConnectionState = {
  isOnline: true,
  networkType: "unknown",
  isServerReachable: true,
}

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    networkChanged: (_, { payload }: PayloadAction<NetworkState>) => ({
      ...payload,
      isServerReachable: true,
    }),
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectNetworkType: (state) => state.networkType,
    selectIsServerReachable: (state) => state.isServerReachable,
  },
})

export const eventReceived = createAction<Event>("connection/eventReceived")

export const { networkChanged, reachabilityChanged } = connectionSlice.actions

export const { selectIsOnline, selectNetworkType, selectIsServerReachable } =
  connectionSlice.selectors
