import { Platform } from "react-native"
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from "react-native-permissions"

export type MicrophoneStatus = "granted" | "undetermined" | "denied"

export type Microphone = {
  checkPermission(): Promise<MicrophoneStatus>
  requestPermission(): Promise<MicrophoneStatus>
  openSettings(): Promise<void>
}

const getPermission = () =>
  Platform.OS === "ios"
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO

export const nativeMicrophone: Microphone = {
  async checkPermission() {
    const result = await check(getPermission())
    // In this library DENIED means that the permission can be requested.
    if (result === RESULTS.DENIED) {
      return "undetermined"
    }
    return result === RESULTS.GRANTED ? "granted" : "denied"
  },
  async requestPermission() {
    const result = await request(getPermission())
    if (result !== RESULTS.GRANTED) {
      return "denied"
    }
    if (Platform.OS === "android") {
      // Needed from Android 12 for Bluetooth headsets. Calls work without it.
      await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT)
    }
    return "granted"
  },
  openSettings: () => openSettings("application"),
}
