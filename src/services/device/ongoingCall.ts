import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
} from "@notifee/react-native"
import { Platform } from "react-native"
import { androidNotificationDefaults } from "./androidNotificationDefaults"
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

async function displayServiceNotification({
  title,
  body,
  hangUpLabel,
  channelName,
}: OngoingCallNotification) {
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
      ...androidNotificationDefaults,
      channelId,
      category: AndroidCategory.CALL,
      ongoing: true,
      autoCancel: false,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
      ],
      actions: [{ title: hangUpLabel, pressAction: { id: hangUpActionId } }],
    },
  })
}

export function createNativeOngoingCall(
  subscribeToEvents: Subscribe<Event>
): OngoingCall {
  if (Platform.OS !== "android") {
    return {
      showNotification: async () => {},
      stopService: async () => {},
      subscribeToHangUp: () => () => {},
    }
  }

  // While this task is pending, JavaScript timers also run in the background.
  let finishTask: (() => void) | undefined
  notifee.registerForegroundService(
    () => new Promise((resolve) => (finishTask = resolve))
  )

  // A stop that overtook a start would leave the service running.
  let lastOperation = Promise.resolve()
  function enqueueOperation(operation: () => Promise<void>) {
    lastOperation = lastOperation.then(operation, operation)
    return lastOperation
  }

  return {
    showNotification: (notification) =>
      enqueueOperation(() => displayServiceNotification(notification)),
    stopService: () =>
      enqueueOperation(async () => {
        await notifee.stopForegroundService()
        finishTask?.()
      }),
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
