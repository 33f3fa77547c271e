import type { Microphone, MicrophoneStatus } from "services/device/microphone"
import { logDeviceAction } from "./deviceLog"

/** Set this localStorage key to `denied` to see the app without permission. */
export const microphoneStatusKey = "microphoneStatus"

const readStatus = () =>
  (localStorage.getItem(microphoneStatusKey) ??
    "undetermined") as MicrophoneStatus

/** Independent of the browser's permission, so no microphone is needed. */
export const previewMicrophone: Microphone = {
  checkPermission: async () => readStatus(),
  async requestPermission() {
    if (readStatus() === "undetermined") {
      localStorage.setItem(microphoneStatusKey, "granted")
    }
    return readStatus()
  },
  // Acts as a user who allows the microphone and returns to the app.
  async openSettings() {
    logDeviceAction("settings opened")
    localStorage.setItem(microphoneStatusKey, "granted")
    window.dispatchEvent(new Event("visibilitychange"))
  },
}
