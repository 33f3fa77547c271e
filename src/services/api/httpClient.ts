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

export type HttpClient = ReturnType<typeof createHttpClient>

export const apiPathPrefix = "/v1"
const defaultTimeoutMs = 15_000

export function createAuthorizationHeader(accessToken: string) {
  return { Authorization: `Bearer ${accessToken}` }
}

function describeFailure(error: AxiosError): ApiError {
  if (error.response) {
    return { ...toApiError(error.response.data), status: error.response.status }
  }
  return { code: error.code === AxiosError.ETIMEDOUT ? "timeout" : "offline" }
}

export function createHttpClient({ apiUrl, transport }: Services) {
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
      const { data } = await client.request<Data>({
        ...request,
        data: body,
        timeout: timeoutMs,
        headers: accessToken ? createAuthorizationHeader(accessToken) : {},
      })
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
