import { pick } from "@react-native-documents/picker"
import { downloadFile, exists, unlink } from "react-native-fs"

import { nativeFiles } from "services/device/nativeFiles"

jest.mock("@react-native-documents/picker", () => ({
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: (error: object) => "code" in error,
  pick: jest.fn(),
  types: {},
}))
jest.mock("react-native-fs", () => ({
  CachesDirectoryPath: "/cache",
  downloadFile: jest.fn(),
  exists: jest.fn(),
  unlink: jest.fn(),
}))

const pickFile = pick as jest.Mock

beforeEach(() => jest.resetAllMocks())

test("pickCsvFile names a file whose provider gives no name", async () => {
  pickFile.mockResolvedValue([{ uri: "content://1", name: null, size: null }])

  expect(await nativeFiles.pickCsvFile()).toEqual({
    uri: "content://1",
    name: "contacts.csv",
  })
})

test("pickCsvFile returns null when the user cancels", async () => {
  pickFile.mockRejectedValue({ code: "OPERATION_CANCELED" })

  expect(await nativeFiles.pickCsvFile()).toBeNull()
})

test("pickCsvFile rejects with any other error", async () => {
  pickFile.mockRejectedValue(new Error("No activity"))

  await expect(nativeFiles.pickCsvFile()).rejects.toThrow("No activity")
})

test("downloadFile returns the status and a URI in the cache directory", async () => {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({ jobId: 1, statusCode: 200, bytesWritten: 2 }),
  })

  const actual = await nativeFiles.downloadFile({
    url: "https://ringside.invalid/v1/me/export",
    headers: {},
    fileName: "export.json",
  })

  expect(actual).toEqual({ status: 200, uri: "file:///cache/export.json" })
})

test.each([
  [true, ["/cache/export.json"]],
  [false, []],
])("deleteDownload with exists=%s unlinks %j", async (fileExists, expected) => {
  jest.mocked(exists).mockResolvedValue(fileExists)

  await nativeFiles.deleteDownload("export.json")

  expect(jest.mocked(unlink).mock.calls.flat()).toEqual(expected)
})
