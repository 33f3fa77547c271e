import type { BaseQueryApi, BaseQueryFn } from "@reduxjs/toolkit/query"
import {
  readOfflineResponse,
  recordResponse,
} from "services/offline/offlineResponses"
import { reachabilityChanged, type ConnectionState } from "store/connection"
import type { Dependencies } from "./dependencies"
import { isNetworkError, type ApiError } from "./errors"
import type { ApiRequest, ApiResult } from "./httpClient"

const publicEndpoints = [
  "getAuthOptions",
  "signUp",
  "signIn",
  "signInWithProvider",
  "requestPasswordReset",
  "resetPassword",
]

const endpointTimeoutsMs: Record<string, number> = {
  // The server waits 30 s for the model, and its refusal must arrive first.
  askCoach: 40_000,
  gradeResponse: 40_000,
  // A request on a dead network must leave time for another before the server
  // hangs up, 20 s after losing the media.
  restartMedia: 5_000,
  uploadContactFile: 120_000,
}

const readConnection = (context: BaseQueryApi) =>
  (context.getState() as { connection: ConnectionState }).connection

async function sendToServer(
  request: ApiRequest,
  context: BaseQueryApi
): Promise<ApiResult> {
  if (!readConnection(context).isOnline) {
    return { error: { code: "offline" } }
  }
  const { httpClient, authorizer } = context.extra as Dependencies
  const timeoutMs = endpointTimeoutsMs[context.endpoint]
  const send = (accessToken?: string) =>
    httpClient.sendRequest({ ...request, timeoutMs }, accessToken)

  const result = publicEndpoints.includes(context.endpoint)
    ? await send()
    : await authorizer.sendAuthorized(context, send)

  const isServerReachable = !result.error || !isNetworkError(result.error)
  if (isServerReachable !== readConnection(context).isServerReachable) {
    context.dispatch(reachabilityChanged(isServerReachable))
  }
  return result
}

/** Sends a request. If no response arrives, the offline cache answers it. */
export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  context
) => {
  const { responseCache } = context.extra as Dependencies
  const result = await sendToServer(request, context)

  if (result.error && isNetworkError(result.error)) {
    const data = readOfflineResponse(responseCache, request)
    return data === undefined ? result : { data }
  }
  recordResponse(responseCache, request, result)
  return result
}
