import type { ResponseCache } from "./responseCache"

const isPage = (entry: unknown): entry is { items: unknown[] } =>
  typeof entry === "object" && entry !== null && "items" in entry

/**
 * Removes what refers to a deleted resource from the entries whose key starts
 * with `urlPrefix`: a list loses those items, and any other entry is removed.
 */
export function evictResource(
  cache: ResponseCache,
  resourceId: string,
  urlPrefix = "/"
) {
  const keys = cache
    .findKeysContaining(resourceId)
    .filter((key) => key.startsWith(urlPrefix))

  for (const key of keys) {
    const entry = cache.readEntry(key)
    if (isPage(entry) && !key.includes(resourceId)) {
      const items = entry.items.filter(
        (item) => !JSON.stringify(item).includes(resourceId)
      )
      cache.writeEntry(key, { ...entry, items })
    } else {
      cache.removeEntry(key)
    }
  }
}
