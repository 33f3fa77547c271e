import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
} from "@notifee/react-native"
import { Platform } from "react-native"
import type { Subscribe } from "./subscription"

export type OngoingCallNotification = {
  title: string
  body: string
  hangUpLabel: string
  channelName: string
}

/**
 * Keeps a call running in the background. Android needs a microphone
 * foreground service for that; on iOS the `audio` background mode suffices.
 */
export type OngoingCall = {
  /** Starts the service or updates its text. Start it in the foreground. */
  showNotification(notification: OngoingCallNotification): Promise<void>
  stopService(): Promise<void>
  subscribeToHangUp: Subscribe<void>
}

const notificationId = "ongoing-call"
const hangUpActionId = "hang-up"

export function createNativeOngoingCall(
  subscribeToEvents: Subscribe<Event>
): OngoingCall {
  const isAndroid = Platform.OS === "android"
  if (isAndroid) {
    // The task stays pending until stopForegroundService ends it.
    notifee.registerForegroundService(() => new Promise(() => {}))
  }

  return {
    async showNotification({ title, body, hangUpLabel, channelName }) {
      if (!isAndroid) {
        return
      }
      const channelId = await notifee.createChannel({
        id: notificationId,
        name: channelName,
        importance: AndroidImportance.LOW,
      })
      await notifee.displayNotification({
        id: notificationId,
        title,
        body,
        android: {
          channelId,
          category: AndroidCategory.CALL,
          ongoing: true,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
          ],
          pressAction: { id: "default" },
          actions: [
            { title: hangUpLabel, pressAction: { id: hangUpActionId } },
          ],
        },
      })
    },
    async stopService() {
      if (isAndroid) {
        await notifee.stopForegroundService()
      }
    },
    subscribeToHangUp: (listener) =>
      subscribeToEvents(({ type, detail }) => {
        if (
          type === EventType.ACTION_PRESS &&
          detail.pressAction?.id === hangUpActionId
        ) {
          listener()
        }
      }),
  }
}
