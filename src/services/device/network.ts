import { addEventListener, configure } from "@react-native-community/netinfo"
import type { Subscribe } from "./subscription"

export type NetworkState = {
  isOnline: boolean
  /** The interface in use, such as `wifi` or `cellular`. */
  networkType: string
}

export type Network = {
  /** Reports the current state, and then each change. */
  subscribeToState: Subscribe<NetworkState>
}

// By default NetInfo polls a third-party address, whose result is not used.
configure({ reachabilityShouldRun: () => false })

export const nativeNetwork: Network = {
  subscribeToState: (listener) =>
    addEventListener(({ isConnected, type }) =>
      // null means not known yet, which must not block a request.
      listener({ isOnline: isConnected !== false, networkType: type })
    ),
}
