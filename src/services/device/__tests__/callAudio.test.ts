import { DeviceEventEmitter, Platform } from "react-native"
import InCallManager from "react-native-incall-manager"

import { nativeCallAudio } from "services/device/callAudio"

jest.mock("react-native-incall-manager")

beforeEach(() => jest.resetAllMocks())

test.each([
  [true, true],
  [false, null],
])("setSpeakerOn(%s) passes the force flag %s", (isSpeakerOn, expected) => {
  nativeCallAudio.setSpeakerOn(isSpeakerOn)

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(expected)
})

test.each([
  ["ios", true, "stopProximitySensor", 1],
  ["ios", false, "startProximitySensor", 1],
  ["android", true, "stopProximitySensor", 0],
] as const)(
  "on %s, setSpeakerOn(%s) calls %s %d times",
  (platform, isSpeakerOn, method, expectedCount) => {
    jest.replaceProperty(Platform, "OS", platform)

    nativeCallAudio.setSpeakerOn(isSpeakerOn)

    expect(InCallManager[method]).toHaveBeenCalledTimes(expectedCount)
  }
)

test.each([
  ["ios", "_BUNDLE_"],
  ["android", "_DTMF_"],
] as const)("startRingback on %s plays %s", (platform, expected) => {
  jest.replaceProperty(Platform, "OS", platform)

  nativeCallAudio.startRingback()

  expect(InCallManager.startRingback).toHaveBeenCalledWith(expected)
})

test.each([
  ["AUDIOFOCUS_LOSS_TRANSIENT", true],
  ["AUDIOFOCUS_GAIN", false],
  ["AUDIOFOCUS_LOSS", false],
  ["AUDIOFOCUS_LOSS_TRANSIENT_CAN_DUCK", false],
])("subscribeToInterruptions reports %s as %s", (eventText, expected) => {
  const listener = jest.fn()
  const unsubscribe = nativeCallAudio.subscribeToInterruptions(listener)

  DeviceEventEmitter.emit("onAudioFocusChange", { eventText })
  unsubscribe()

  expect(listener.mock.calls).toEqual([[expected]])
})
