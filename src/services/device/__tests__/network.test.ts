import { addEventListener } from "@react-native-community/netinfo"

import { nativeNetwork } from "services/device/network"

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
)

test.each([
  [true, true],
  [false, false],
  [null, true],
])(
  "subscribeToState maps isConnected=%s to isOnline=%s",
  (isConnected, isOnline) => {
    const listener = jest.fn()
    nativeNetwork.subscribeToState(listener)
    const [emitState] = (addEventListener as jest.Mock).mock.lastCall

    emitState({ isConnected, type: "wifi" })

    expect(listener).toHaveBeenCalledWith({ isOnline, networkType: "wifi" })
  }
)
