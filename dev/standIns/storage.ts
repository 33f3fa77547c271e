import type { Keystore } from "services/device/keystore"
import type { Storage } from "services/device/storage"

export const previewKeystore: Keystore = {
  readSecret: async (name) => localStorage.getItem(`keystore/${name}`),
  writeSecret: async (name, secret) =>
    localStorage.setItem(`keystore/${name}`, secret),
}

/** Unlike a phone's storage, this is not encrypted. */
export const previewStorage: Storage = {
  openStorage: (id) => ({
    getString: (key) => localStorage.getItem(`${id}/${key}`) ?? undefined,
    set: (key, value) => localStorage.setItem(`${id}/${key}`, value),
    remove: (key) => localStorage.removeItem(`${id}/${key}`),
    clearAll: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(`${id}/`))
        .forEach((key) => localStorage.removeItem(key)),
  }),
}
