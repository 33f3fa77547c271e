import notifee, { EventType, type Event } from "@notifee/react-native"

import { listenToNotifeeEvents } from "services/device/notifeeEvents"
import { createNativeNotifications } from "services/device/notifications"

jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock")
)

const mockedNotifee = jest.mocked(notifee)
const notification = { data: { callId: "call-1" } }
const tap: Event = { type: EventType.PRESS, detail: { notification } }
const listener = jest.fn()

const createNotifications = () =>
  createNativeNotifications(listenToNotifeeEvents())
const emitInForeground = (event: Event) =>
  mockedNotifee.onForegroundEvent.mock.lastCall![0](event)
const emitInBackground = (event: Event) =>
  mockedNotifee.onBackgroundEvent.mock.lastCall![0](event)

beforeEach(() => {
  jest.clearAllMocks()
  mockedNotifee.getInitialNotification.mockResolvedValue(null)
})

test("showFeedbackNotification attaches the call ID, the icon and a press action", async () => {
  await createNotifications().showFeedbackNotification({
    callId: "call-1",
    title: "Your feedback is ready",
    body: "Dana Reyes",
    channelName: "Feedback",
  })

  expect(mockedNotifee.displayNotification.mock.lastCall![0]).toMatchObject({
    data: { callId: "call-1" },
    android: { smallIcon: "ic_notification", pressAction: { id: "default" } },
  })
})

test.each([
  ["foreground", emitInForeground],
  ["background", emitInBackground],
])("subscribeToTaps reports a tap in the %s", async (_, emit) => {
  createNotifications().subscribeToTaps(listener)

  await emit(tap)

  expect(listener.mock.calls).toEqual([["call-1"]])
})

test("subscribeToTaps reports the tap that launched the app", async () => {
  mockedNotifee.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: "default" },
  })
  const notifications = createNotifications()
  await jest.runAllTimersAsync()

  notifications.subscribeToTaps(listener)

  expect(listener.mock.calls).toEqual([["call-1"]])
})

test("subscribeToTaps does not repeat a tap for a second subscriber", () => {
  const notifications = createNotifications()
  emitInForeground(tap)
  notifications.subscribeToTaps(() => {})

  notifications.subscribeToTaps(listener)

  expect(listener).not.toHaveBeenCalled()
})

test.each([
  ["a dismissal", { ...tap, type: EventType.DISMISSED }],
  ["a tap with no call ID", { ...tap, detail: { notification: {} } }],
])("subscribeToTaps ignores %s", (_, event) => {
  createNotifications().subscribeToTaps(listener)

  emitInForeground(event)

  expect(listener).not.toHaveBeenCalled()
})
