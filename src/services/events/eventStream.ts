import type { Event } from "services/api"
import { apiPathPrefix } from "services/api/httpClient"
import type { Services } from "services/device/services"

type EventStreamOptions = {
  services: Services
  /** Resolves to a token that the server accepts, or to undefined. */
  fetchAccessToken(): Promise<string | undefined>
  onEvent(event: Event): void
}

// The server sends a heartbeat every 20 s, so this tolerates one lost beat.
const silenceTimeoutMs = 45_000
const minRetryDelayMs = 1_000
const maxRetryDelayMs = 15_000

/** Keeps a WebSocket open until the returned function is called. */
export function openEventStream(options: EventStreamOptions): () => void {
  const { apiUrl, transport } = options.services
  let closeSocket: (() => void) | undefined
  let timer: ReturnType<typeof setTimeout> | undefined
  let failureCount = 0
  let isClosed = false

  function setTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  function scheduleReconnect() {
    closeSocket?.()
    const delayMs = Math.min(
      minRetryDelayMs * 2 ** failureCount,
      maxRetryDelayMs
    )
    failureCount += 1
    // Jitter spreads the reconnects that follow a server restart.
    setTimer(connect, delayMs * (0.5 + Math.random() / 2))
  }

  function handleMessage(text: string) {
    failureCount = 0
    setTimer(scheduleReconnect, silenceTimeoutMs)
    options.onEvent(JSON.parse(text))
  }

  async function connect() {
    const accessToken = await options.fetchAccessToken()
    if (isClosed) {
      return
    }
    if (!accessToken) {
      scheduleReconnect()
      return
    }
    setTimer(scheduleReconnect, silenceTimeoutMs)
    closeSocket = transport.openSocket({
      url: `${apiUrl.replace(/^http/, "ws")}${apiPathPrefix}/events`,
      protocols: ["bearer", accessToken],
      onMessage: handleMessage,
      onClose: scheduleReconnect,
    })
  }

  void connect()
  return () => {
    isClosed = true
    clearTimeout(timer)
    closeSocket?.()
  }
}
