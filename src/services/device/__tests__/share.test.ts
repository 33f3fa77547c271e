import NativeShare from "react-native-share"

import { nativeShare } from "services/device/share"

jest.mock("react-native-share", () => ({ open: jest.fn() }))

test("shareText opens a sheet whose dismissal is not an error", async () => {
  await nativeShare.shareText({ text: "Hi Dana", subject: "Next steps" })

  expect(NativeShare.open).toHaveBeenLastCalledWith({
    message: "Hi Dana",
    subject: "Next steps",
    failOnCancel: false,
  })
})

test("shareFile opens a sheet whose dismissal is not an error", async () => {
  await nativeShare.shareFile({
    uri: "file:///cache/export.json",
    name: "export.json",
    type: "application/json",
  })

  expect(NativeShare.open).toHaveBeenLastCalledWith({
    url: "file:///cache/export.json",
    filename: "export.json",
    type: "application/json",
    failOnCancel: false,
  })
})
