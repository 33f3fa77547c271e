import { getGenericPassword, setGenericPassword } from "react-native-keychain"

import { nativeKeystore } from "services/device/keystore"

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only" },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}))

const getCredentials = getGenericPassword as jest.Mock

test.each([
  [{ password: "secret" }, "secret"],
  [false, null],
])("readSecret maps %j to %s", async (credentials, expected) => {
  getCredentials.mockResolvedValue(credentials)

  expect(await nativeKeystore.readSecret("storage")).toBe(expected)
})

test("writeSecret restricts the secret to this device", async () => {
  await nativeKeystore.writeSecret("storage", "secret")

  expect(setGenericPassword).toHaveBeenCalledWith("storage", "secret", {
    service: "storage",
    accessible: "this-device-only",
  })
})
