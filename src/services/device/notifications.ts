import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from "@notifee/react-native"
import { androidNotificationDefaults } from "./androidNotificationDefaults"
import type { Subscribe } from "./subscription"

export type FeedbackNotification = {
  callId: string
  title: string
  body: string
  /** The category's name in Android's notification settings. */
  channelName: string
}

export type Notifications = {
  requestPermission(): Promise<void>
  showFeedbackNotification(notification: FeedbackNotification): Promise<void>
  /**
   * Reports the call ID of a tapped notification. A tap that precedes the
   * subscription, as on a cold start, is reported on subscribing.
   */
  subscribeToTaps: Subscribe<string>
}

export function createNativeNotifications(
  subscribeToEvents: Subscribe<Event>
): Notifications {
  let tapListener: ((callId: string) => void) | undefined
  let pendingCallId: string | undefined

  function flushTap() {
    if (tapListener && pendingCallId) {
      tapListener(pendingCallId)
      pendingCallId = undefined
    }
  }

  function handleTap(notification?: Notification) {
    const callId = notification?.data?.callId
    if (typeof callId === "string") {
      pendingCallId = callId
      flushTap()
    }
  }

  subscribeToEvents(({ type, detail }) => {
    if (type === EventType.PRESS) {
      handleTap(detail.notification)
    }
  })
  void notifee
    .getInitialNotification()
    .then((initial) => handleTap(initial?.notification))

  return {
    async requestPermission() {
      await notifee.requestPermission()
    },
    async showFeedbackNotification({ callId, title, body, channelName }) {
      const channelId = await notifee.createChannel({
        id: "feedback",
        name: channelName,
        importance: AndroidImportance.HIGH,
      })
      await notifee.displayNotification({
        id: callId,
        title,
        body,
        data: { callId },
        android: { ...androidNotificationDefaults, channelId },
      })
    },
    subscribeToTaps(listener) {
      tapListener = listener
      flushTap()
      return () => {
        tapListener = undefined
      }
    },
  }
}
