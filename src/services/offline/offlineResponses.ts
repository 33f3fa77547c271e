import type { ApiRequest, ApiResult } from "services/api/httpClient"
import { findCachedContact, searchCachedContacts } from "./cachedContacts"
import type { ResponseCache } from "./responseCache"

// Lists, details and reports. What must be current, such as the active call, a
// signed audio address or the signed-in devices, is absent.
const cacheableUrlPattern =
  /^\/(calls|contacts|blocked-numbers|coach|drills|insights|team)\b(?!.*audio)/
const contactUrlPattern = /^\/contacts\/([^/]+)$/

function isContactSearch({ url, method, params }: ApiRequest) {
  return (
    !method && url === "/contacts" && !!(params?.query || params?.phoneE164)
  )
}

function isCacheable(request: ApiRequest) {
  return (
    !request.method &&
    cacheableUrlPattern.test(request.url) &&
    !isContactSearch(request)
  )
}

function getCacheKey({ url, params = {} }: ApiRequest) {
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== "")
    .map(([name, value]) => `${name}=${value}`)
    .sort()
  return `${url}?${query.join("&")}`
}

/** Stores a response of the server, or evicts it after a 403 or 404. */
export function recordResponse(
  cache: ResponseCache,
  request: ApiRequest,
  { data, error }: ApiResult
) {
  if (!isCacheable(request)) {
    return
  }
  if (!error) {
    cache.writeEntry(getCacheKey(request), data)
  } else if (error.status === 403 || error.status === 404) {
    cache.removeEntry(getCacheKey(request))
  }
}

/** Returns undefined if the cache cannot answer `request`. */
export function readOfflineResponse(
  cache: ResponseCache,
  request: ApiRequest
): unknown {
  if (isContactSearch(request)) {
    return { items: searchCachedContacts(cache, request.params ?? {}) }
  }
  if (!isCacheable(request)) {
    return undefined
  }
  const contactId = contactUrlPattern.exec(request.url)?.[1]
  return contactId
    ? findCachedContact(cache, contactId)
    : cache.readEntry(getCacheKey(request))
}
