import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
} from "react-native-keychain"

export type Keystore = {
  readSecret(name: string): Promise<string | null>
  writeSecret(name: string, secret: string): Promise<void>
}

export const nativeKeystore: Keystore = {
  async readSecret(name) {
    const credentials = await getGenericPassword({ service: name })
    return credentials ? credentials.password : null
  },
  async writeSecret(name, secret) {
    await setGenericPassword(name, secret, {
      service: name,
      // Readable during a call with the screen locked, and never backed up.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
  },
}
