// Runs index.js with the native service implementations. Only the libraries
// that need native code are mocked.
import { render, screen } from "@testing-library/react-native"
import { AppRegistry, Platform } from "react-native"

jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock")
)
jest.mock("@react-native-clipboard/clipboard", () =>
  require("@react-native-clipboard/clipboard/jest/clipboard-mock")
)
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock")
)
jest.mock("react-native-localize", () => require("react-native-localize/mock"))
jest.mock("react-native-permissions", () =>
  require("react-native-permissions/mock")
)
jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: {},
  getGenericPassword: async () => false,
  setGenericPassword: async () => {},
}))
jest.mock("@react-native-documents/picker", () => ({}))
jest.mock("react-native-fs", () => ({}))
jest.mock("react-native-haptic-feedback", () => ({}))
jest.mock("react-native-nitro-modules", () => ({}))
jest.mock("react-native-share", () => ({}))
jest.mock("react-native-webrtc", () => ({}))

// Node has no XMLHttpRequest. With this one, each request stays pending.
class PendingRequest {
  open() {}
  setRequestHeader() {}
  send() {}
}
Object.assign(globalThis, { XMLHttpRequest: PendingRequest })

const registerComponent = jest.spyOn(AppRegistry, "registerComponent")
require("../index")

test(`index.js registers an app that opens on Sign in on ${Platform.OS}`, async () => {
  const [appName, getRoot] = registerComponent.mock.lastCall!
  const Root = getRoot()
  render(<Root />)

  expect(appName).toBe("Ringside")
  expect(await screen.findByText("Sign in to Ringside.")).toBeOnTheScreen()
})
