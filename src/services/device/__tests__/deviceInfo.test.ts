import { Platform } from "react-native"

import { nativeDeviceInfo } from "services/device/deviceInfo"

test.each([
  [{ OS: "android", constants: { Model: "Pixel 9" } }, "Pixel 9"],
  [{ OS: "ios", isPad: false }, "iPhone"],
  [{ OS: "ios", isPad: true }, "iPad"],
])("getName on %j returns %s", (platform, expected) => {
  Object.defineProperties(Platform, Object.getOwnPropertyDescriptors(platform))

  expect(nativeDeviceInfo.getName()).toBe(expected)
})
