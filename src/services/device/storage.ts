import { createMMKV } from "react-native-mmkv"

export type KeyValueStorage = {
  getString(key: string): string | undefined
  set(key: string, value: string): void
  remove(key: string): void
  clearAll(): void
}

export type Storage = {
  /** Opens an encrypted file. `encryptionKey` is at most 32 bytes. */
  openStorage(id: string, encryptionKey: string): KeyValueStorage
}

export const nativeStorage: Storage = {
  openStorage: (id, encryptionKey) =>
    createMMKV({ id, encryptionKey, encryptionType: "AES-256" }),
}
