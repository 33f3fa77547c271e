import axios, { AxiosError, isAxiosError } from "axios"
import type { Services } from "services/device/services"
import { toApiError, type ApiError } from "./errors"

export type ApiRequest = {
  url: string
  method?: string
  params?: Record<string, unknown>
  body?: unknown
  timeoutMs?: number
}

export type ApiResult<Data = unknown> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiError }

/** The bounds of the server's clock minus the phone's. */
export type ClockOffsetRange = { minMs: number; maxMs: number }

export type HttpClient = ReturnType<typeof createHttpClient>

export const apiPathPrefix = "/v1"
const defaultTimeoutMs = 15_000
const dateHeaderResolutionMs = 1_000
const gatewayStatuses = [502, 503, 504]

export function createAuthorizationHeader(accessToken: string) {
  return { Authorization: `Bearer ${accessToken}` }
}

function describeFailure(error: AxiosError): ApiError {
  if (!error.response) {
    return { code: error.code === AxiosError.ETIMEDOUT ? "timeout" : "offline" }
  }
  const { data, status } = error.response
  // A proxy answers without an error code when it cannot reach the server.
  const defaultCode = gatewayStatuses.includes(status) ? "offline" : "internal"
  return { ...toApiError(data, defaultCode), status }
}

export function createHttpClient(
  { apiUrl, transport }: Services,
  onClockOffset: (range: ClockOffsetRange) => void
) {
  const client = axios.create({
    baseURL: apiUrl + apiPathPrefix,
    adapter: transport.httpAdapter,
    transitional: { clarifyTimeoutError: true },
  })

  async function sendRequest<Data>(
    { body, timeoutMs = defaultTimeoutMs, ...request }: ApiRequest,
    accessToken?: string
  ): Promise<ApiResult<Data>> {
    try {
      const sentAtMs = Date.now()
      const { data, headers } = await client.request<Data>({
        ...request,
        data: body,
        timeout: timeoutMs,
        headers: accessToken ? createAuthorizationHeader(accessToken) : {},
      })
      const serverTimeMs = Date.parse(String(headers.date))
      if (!Number.isNaN(serverTimeMs)) {
        onClockOffset({
          minMs: serverTimeMs - Date.now(),
          maxMs: serverTimeMs + dateHeaderResolutionMs - sentAtMs,
        })
      }
      return { data }
    } catch (error) {
      if (!isAxiosError(error)) {
        throw error
      }
      return { error: describeFailure(error) }
    }
  }

  return { sendRequest }
}
