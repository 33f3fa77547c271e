import NativeShare from "react-native-share"

/** Opens the system's share sheet. Dismissing the sheet is not an error. */
export type Share = {
  shareText(content: { text: string; subject?: string }): Promise<void>
  shareFile(file: { uri: string; name: string; type: string }): Promise<void>
}

export const nativeShare: Share = {
  async shareText({ text, subject }) {
    await NativeShare.open({ message: text, subject, failOnCancel: false })
  },
  async shareFile({ uri, name, type }) {
    await NativeShare.open({
      url: uri,
      filename: name,
      type,
      failOnCancel: false,
    })
  },
}
