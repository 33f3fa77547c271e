import type { Reducer, Store } from "@reduxjs/toolkit"
import {
  createMigrate,
  persistReducer,
  persistStore,
  type MigrationManifest,
} from "redux-persist"
import type { Services } from "services/device/services"
import type { KeyValueStorage } from "services/device/storage"

const storageKeyName = "ringside.storage-key"
const persistedKeys = ["auth", "device", "syncQueue"]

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
      whitelist: persistedKeys,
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

/** Resolves once the persisted state has been restored. */
export function startPersisting(store: Store) {
  return new Promise<void>((resolve) => {
    const persistor = persistStore(store, null, resolve)

    // redux-persist writes on a timer, which an app that is killed or suspended
    // right after a sign-in or an edit never runs.
    let previousState = store.getState()
    store.subscribe(() => {
      const state = store.getState()
      const hasChanged = persistedKeys.some(
        (key) => state[key] !== previousState[key]
      )
      previousState = state
      if (hasChanged) {
        void persistor.flush()
      }
    })
  })
}
