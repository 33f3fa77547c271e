import { Platform } from "react-native"
import { check, request } from "react-native-permissions"

import { nativeMicrophone } from "services/device/microphone"

jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock")
)

beforeEach(() => jest.resetAllMocks())

test.each([
  ["granted", "granted"],
  ["denied", "undetermined"],
  ["blocked", "denied"],
  ["unavailable", "denied"],
] as const)("checkPermission maps %s to %s", async (result, expected) => {
  jest.mocked(check).mockResolvedValue(result)

  expect(await nativeMicrophone.checkPermission()).toBe(expected)
})

test.each([
  ["ios", "granted", ["ios.permission.MICROPHONE"]],
  ["android", "denied", ["android.permission.RECORD_AUDIO"]],
  [
    "android",
    "granted",
    ["android.permission.RECORD_AUDIO", "android.permission.BLUETOOTH_CONNECT"],
  ],
] as const)(
  "requestPermission on %s with the result %s requests %j",
  async (platform, result, expected) => {
    jest.replaceProperty(Platform, "OS", platform)
    jest.mocked(request).mockResolvedValue(result)

    await nativeMicrophone.requestPermission()

    expect(jest.mocked(request).mock.calls.flat()).toEqual(expected)
  }
)

test("requestPermission returns granted when only Bluetooth is refused", async () => {
  jest.replaceProperty(Platform, "OS", "android")
  jest
    .mocked(request)
    .mockResolvedValueOnce("granted")
    .mockResolvedValueOnce("blocked")

  expect(await nativeMicrophone.requestPermission()).toBe("granted")
})
