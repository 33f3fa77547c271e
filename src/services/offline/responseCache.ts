import type { KeyValueStorage } from "services/device/storage"

export type ResponseCache = ReturnType<typeof createResponseCache>

/** The key and the text length of each entry, least recently written first. */
type CacheIndex = Map<string, number>

const indexKey = "index"
const defaultLimits = { maxEntryCount: 500, maxTotalLength: 6_000_000 }

/**
 * A bounded cache of JSON values that evicts the oldest. Entries are read
 * on demand, so the cache adds nothing to the app's start-up.
 */
export function createResponseCache(
  openStorage: () => KeyValueStorage,
  { maxEntryCount, maxTotalLength } = defaultLimits
) {
  let openedCache: { storage: KeyValueStorage; index: CacheIndex } | undefined

  function openCache() {
    if (!openedCache) {
      const storage = openStorage()
      const index = new Map(JSON.parse(storage.getString(indexKey) ?? "[]"))
      openedCache = { storage, index: index as CacheIndex }
    }
    return openedCache
  }

  function saveIndex() {
    const { storage, index } = openCache()
    storage.set(indexKey, JSON.stringify([...index]))
  }

  function readEntry(key: string): unknown {
    const text = openCache().storage.getString(key)
    return text === undefined ? undefined : JSON.parse(text)
  }

  function removeEntry(key: string) {
    const { storage, index } = openCache()
    storage.remove(key)
    index.delete(key)
    saveIndex()
  }

  function evictEntries() {
    const { index } = openCache()
    let totalLength = [...index.values()].reduce(
      (sum, length) => sum + length,
      0
    )
    for (const [key, length] of index) {
      if (index.size <= maxEntryCount && totalLength <= maxTotalLength) {
        return
      }
      totalLength -= length
      removeEntry(key)
    }
  }

  function writeEntry(key: string, value: unknown) {
    const { storage, index } = openCache()
    const text = JSON.stringify(value)
    index.delete(key)
    index.set(key, text.length)
    saveIndex()
    storage.set(key, text)
    evictEntries()
  }

  /** Returns the keys, least recently written first. */
  const listKeys = () => [...openCache().index.keys()]

  const findKeysContaining = (text: string) =>
    listKeys().filter(
      (key) =>
        key.includes(text) || openCache().storage.getString(key)?.includes(text)
    )

  function clearEntries() {
    const { storage, index } = openCache()
    storage.clearAll()
    index.clear()
  }

  return {
    readEntry,
    writeEntry,
    removeEntry,
    listKeys,
    findKeysContaining,
    clearEntries,
  }
}
