import { AxiosError, type AxiosAdapter } from "axios"

import type { Error as ErrorBody, ErrorCode, Event } from "services/api"
import { apiPathPrefix } from "services/api/httpClient"
import type { SocketOptions, Transport } from "services/device/transport"

export type FakeRequest = {
  method: string
  path: string
  params: Record<string, unknown>
  body: unknown
  accessToken?: string
  timeoutMs?: number
}

/** A JSON body, undefined for no content, `refuseRequest(…)` or `dropResponse()`. */
type Reply = object | undefined | void
export type Handler = Reply | ((request: FakeRequest) => Reply | Promise<Reply>)

/** Keys have the form `GET /calls/:callId`, without the version prefix. */
export type Handlers = Record<string, Handler>

class Failure {
  constructor(
    readonly response?: { status: number; data: ErrorBody | string }
  ) {}
}

export function refuseRequest(
  status: number,
  code: ErrorCode,
  details?: Partial<ErrorBody>
) {
  return new Failure({ status, data: { code, message: code, ...details } })
}

/** The response of a proxy that cannot reach the server. */
export const failAtProxy = () =>
  new Failure({ status: 502, data: "Bad Gateway" })

/** The request fails as it does when the network loses the response. */
export const dropResponse = () => new Failure()

/** The request stays pending, which keeps a screen in its loading state. */
export const holdResponse = () => new Promise<never>(() => {})

function matchesRoute(route: string, { method, path }: FakeRequest) {
  const pattern = new RegExp(`^${route.replace(/:\w+/g, "[^/]+")}$`)
  return pattern.test(`${method} ${path}`)
}

/** Stands in for the API below axios. A request with no handler gets a 404. */
export function createFakeServer() {
  const routes: [string, Handler][] = []
  const requests: FakeRequest[] = []
  const sockets = new Set<SocketOptions>()
  let clockOffsetMs = 0

  function getReply(request: FakeRequest) {
    const match = routes.find(([route]) => matchesRoute(route, request))
    const handler = match ? match[1] : refuseRequest(404, "not_found")
    return typeof handler === "function" ? handler(request) : handler
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const request: FakeRequest = {
      method: config.method!.toUpperCase(),
      path: config.url!.replace(apiPathPrefix, ""),
      params: JSON.parse(JSON.stringify(config.params ?? {})),
      body:
        typeof config.data === "string" ? JSON.parse(config.data) : config.data,
      timeoutMs: config.timeout,
      accessToken: config.headers
        .get("Authorization")
        ?.toString()
        .split(" ")[1],
    }
    requests.push(request)
    const reply = await getReply(request)
    const date = new Date(Date.now() + clockOffsetMs).toUTCString()
    const envelope = { config, headers: { date }, statusText: "" }
    if (reply instanceof Failure) {
      const response = reply.response && { ...envelope, ...reply.response }
      throw new AxiosError("Request failed", undefined, config, null, response)
    }
    return { ...envelope, status: 200, data: JSON.stringify(reply) ?? "" }
  }

  const transport: Transport = {
    httpAdapter,
    openSocket(socket) {
      sockets.add(socket)
      return () => void sockets.delete(socket)
    },
  }

  return {
    transport,
    sockets,
    /** Adds handlers, which take precedence over the earlier ones. */
    setHandlers(handlers: Handlers) {
      routes.unshift(...Object.entries(handlers))
    },
    /** Sets the server's clock ahead of the phone's. */
    setClockOffset(offsetMs: number) {
      clockOffsetMs = offsetMs
    },
    getRequests: (route: string) =>
      requests.filter((request) => matchesRoute(route, request)),
    sendEvent(event: Event) {
      sockets.forEach((socket) => socket.onMessage(JSON.stringify(event)))
    },
  }
}
