import notifee, {
  AndroidForegroundServiceType,
  EventType,
  type Event,
} from "@notifee/react-native"
import { Platform } from "react-native"

import { createNativeOngoingCall } from "services/device/ongoingCall"
import { createEmitter } from "services/device/subscription"

jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock")
)

const notification = {
  title: "Call in progress",
  body: "Recording",
  hangUpLabel: "Hang up",
  channelName: "Calls",
}

function createOngoingCall(platform: "android" | "ios" = "android") {
  jest.replaceProperty(Platform, "OS", platform)
  const { subscribe, emit } = createEmitter<Event>()
  return { ongoingCall: createNativeOngoingCall(subscribe), emit }
}

beforeEach(() => jest.clearAllMocks())

test("showNotification starts a microphone foreground service on Android", async () => {
  await createOngoingCall().ongoingCall.showNotification(notification)

  const [actual] = jest.mocked(notifee.displayNotification).mock.lastCall!
  expect(actual.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
    ],
    actions: [{ title: "Hang up", pressAction: { id: "hang-up" } }],
  })
})

test("showNotification displays nothing on iOS", async () => {
  await createOngoingCall("ios").ongoingCall.showNotification(notification)

  expect(notifee.displayNotification).not.toHaveBeenCalled()
})

test("stopService runs after a start that is still in progress", async () => {
  const { ongoingCall } = createOngoingCall()
  let displayCountAtStop = 0
  jest
    .mocked(notifee.stopForegroundService)
    .mockImplementationOnce(async () => {
      displayCountAtStop = jest.mocked(notifee.displayNotification).mock.calls
        .length
    })

  void ongoingCall.showNotification(notification)
  await ongoingCall.stopService()

  expect(displayCountAtStop).toBe(1)
})

test("stopService runs after a failed start", async () => {
  const { ongoingCall } = createOngoingCall()
  jest.mocked(notifee.createChannel).mockRejectedValueOnce(new Error("failed"))
  await expect(ongoingCall.showNotification(notification)).rejects.toThrow()

  await ongoingCall.stopService()

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1)
})

test("stopService resolves the service's task", async () => {
  const { ongoingCall } = createOngoingCall()
  const [runTask] = jest.mocked(notifee.registerForegroundService).mock
    .lastCall!
  const task = runTask({})

  await ongoingCall.stopService()

  await expect(task).resolves.toBeUndefined()
})

test.each([
  [EventType.ACTION_PRESS, "hang-up", 1],
  [EventType.PRESS, "default", 0],
])(
  "subscribeToHangUp reports event type %d with action %s %d times",
  (type, id, expectedCount) => {
    const { ongoingCall, emit } = createOngoingCall()
    const listener = jest.fn()
    ongoingCall.subscribeToHangUp(listener)

    emit({ type, detail: { pressAction: { id } } })

    expect(listener).toHaveBeenCalledTimes(expectedCount)
  }
)
