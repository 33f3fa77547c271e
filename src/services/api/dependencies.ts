import type { Services } from "services/device/services"
import type { ResponseCache } from "services/offline/responseCache"
import type { Authorizer } from "./authorizer"
import type { HttpClient } from "./httpClient"

/** The `extra` argument of the store's thunks, queries and listeners. */
export type Dependencies = {
  services: Services
  httpClient: HttpClient
  authorizer: Authorizer
  responseCache: ResponseCache
}
