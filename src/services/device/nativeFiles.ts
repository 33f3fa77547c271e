import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from "@react-native-documents/picker"
import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  unlink,
} from "react-native-fs"
import type { Files } from "./files"

const getDownloadPath = (fileName: string) =>
  `${CachesDirectoryPath}/${fileName}`

export const nativeFiles: Files = {
  async pickCsvFile() {
    try {
      // Android's providers label CSV files with many MIME types, so the
      // server decides from the content.
      const [file] = await pick({ type: types.allFiles })
      return {
        uri: file.uri,
        name: file.name ?? "contacts.csv",
        sizeBytes: file.size ?? undefined,
      }
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null
      }
      throw error
    }
  },

  async createUploadBody({ uri, name }) {
    const body = new FormData()
    body.append("file", { uri, name, type: "text/csv" })
    return body
  },

  async downloadFile({ url, headers, fileName }) {
    const path = getDownloadPath(fileName)
    const job = downloadFile({ fromUrl: url, headers, toFile: path })
    const { statusCode } = await job.promise
    return { status: statusCode, uri: `file://${path}` }
  },

  async deleteDownload(fileName) {
    const path = getDownloadPath(fileName)
    if (await exists(path)) {
      await unlink(path)
    }
  },
}
