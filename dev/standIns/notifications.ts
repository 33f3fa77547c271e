import type { Notifications } from "services/device/notifications"
import { createEmitter } from "services/device/subscription"
import { logDeviceAction } from "./deviceLog"

const taps = createEmitter<string>()

export const previewNotifications: Notifications = {
  async requestPermission() {
    // The browser's prompt is not modal, and can stay unanswered.
    void Notification.requestPermission()
  },
  async showFeedbackNotification({ callId, title, body }) {
    logDeviceAction(`notification shown: ${title}`)
    if (Notification.permission === "granted") {
      new Notification(title, { body }).onclick = () => taps.emit(callId)
    }
  },
  subscribeToTaps: taps.subscribe,
}
