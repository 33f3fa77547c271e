import type { Files } from "services/device/files"
import type { Share } from "services/device/share"
import { logDeviceAction } from "./deviceLog"

export const previewFiles: Files = {
  pickCsvFile: () =>
    new Promise((resolve) => {
      const input = document.createElement("input")
      input.type = "file"
      input.oncancel = () => resolve(null)
      input.onchange = () => {
        const file = input.files![0]!
        const uri = URL.createObjectURL(file)
        resolve({ uri, name: file.name, sizeBytes: file.size })
      }
      input.click()
    }),

  async createUploadBody({ uri, name }) {
    const body = new FormData()
    body.append("file", await (await fetch(uri)).blob(), name)
    return body
  },

  async downloadFile({ url, headers }) {
    const response = await fetch(url, { headers })
    const uri = URL.createObjectURL(await response.blob())
    return { status: response.status, uri }
  },

  deleteDownload: async () => {},
}

export const previewShare: Share = {
  shareText: async ({ text }) => logDeviceAction(`text shared: ${text}`),
  async shareFile({ uri, name }) {
    const link = document.createElement("a")
    link.href = uri
    link.download = name
    link.click()
  },
}
