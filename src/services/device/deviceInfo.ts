import { Platform } from "react-native"

export type DeviceInfo = {
  /** The name shown in the list of signed-in devices. */
  getName(): string
}

export const nativeDeviceInfo: DeviceInfo = {
  getName() {
    if (Platform.OS === "android") {
      return Platform.constants.Model
    }
    return Platform.OS === "ios" && Platform.isPad ? "iPad" : "iPhone"
  },
}
