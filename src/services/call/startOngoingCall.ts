import { i18n } from "locales"
import type { OngoingCall } from "services/device/ongoingCall"
import { selectCallSession } from "store/activeCall"
import type { AppStore } from "store/createAppStore"
import { getRecordingStatus } from "./recordingStatus"

/**
 * Starts the service that keeps a call running in the background, with the
 * recording status in its notification. Returns the function that stops it.
 */
export function startOngoingCall(
  store: AppStore,
  ongoingCall: OngoingCall,
  hangUp: () => void
): () => void {
  let shownStatus: string | undefined

  function showRecordingStatus() {
    const call = selectCallSession(store.getState())?.call
    const status = call ? getRecordingStatus(call) : "notStarted"
    if (status === shownStatus) {
      return
    }
    shownStatus = status
    void ongoingCall.showNotification({
      title: i18n.t("activeCall.ongoingNotification.title"),
      body: i18n.t(`activeCall.recording.${status}`),
      hangUpLabel: i18n.t("activeCall.hangUp"),
      channelName: i18n.t("activeCall.ongoingNotification.channel"),
    })
  }

  showRecordingStatus()
  const subscriptions = [
    store.subscribe(showRecordingStatus),
    ongoingCall.subscribeToHangUp(hangUp),
  ]

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe())
    void ongoingCall.stopService()
  }
}
