import NativeClipboard from "@react-native-clipboard/clipboard"

export type Clipboard = {
  copyText(text: string): void
  readText(): Promise<string>
}

export const nativeClipboard: Clipboard = {
  copyText: (text) => NativeClipboard.setString(text),
  readText: () => NativeClipboard.getString(),
}
