import type { Reducer } from "@reduxjs/toolkit"
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
} from "redux-persist"
import type { Services } from "services/device/services"
import type { KeyValueStorage } from "services/device/storage"

const storageKeyName = "ringside.storage-key"

// A change to the shape of a persisted slice needs a migration here, under
// the next version number.
const migrations: MigrationManifest = { 1: (state) => state }
const version = Math.max(...Object.keys(migrations).map(Number))

/** Returns the key of the app's storage, and creates it on the first launch. */
export async function loadEncryptionKey({ keystore, ids }: Services) {
  const storedKey = await keystore.readSecret(storageKeyName)
  if (storedKey) {
    return storedKey
  }
  const newKey = ids.createId().replace(/-/g, "")
  await keystore.writeSecret(storageKeyName, newKey)
  return newKey
}

export function addPersistence<State>(
  reducer: Reducer<State>,
  storage: KeyValueStorage
) {
  return persistReducer(
    {
      key: "state",
      version,
      migrate: createMigrate(migrations),
      whitelist: ["auth", "device", "syncQueue"],
      // Reads are synchronous, so rehydration needs no deadline.
      timeout: 0,
      storage: {
        getItem: async (key: string) => storage.getString(key),
        setItem: async (key: string, value: string) => storage.set(key, value),
        removeItem: async (key: string) => storage.remove(key),
      },
    },
    reducer
  )
}
