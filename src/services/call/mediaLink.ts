import type {
  AudioConnection,
  ConnectionState,
  WebRtc,
} from "services/device/webRtc"
import type { MediaState } from "store/activeCall"

type MediaLinkOptions = {
  webRtc: WebRtc
  /** Posts an offer for the call in progress, and resolves to the answer. */
  exchangeOffer(offerSdp: string): Promise<string>
  onStateChange(state: MediaState): void
}

export type MediaLink = Awaited<ReturnType<typeof openMediaLink>>

// The server hangs up 20 s after losing the media, which allows several tries.
const restartIntervalMs = 4_000

/** Opens an audio connection that restarts ICE until it is connected again. */
export async function openMediaLink(options: MediaLinkOptions) {
  let connectionState: ConnectionState = "new"
  let restartTimer: ReturnType<typeof setTimeout> | undefined
  let isNegotiating = false
  let isClosed = false

  function stopRestarting() {
    clearTimeout(restartTimer)
    restartTimer = undefined
  }

  function handleConnected() {
    stopRestarting()
    options.onStateChange("connected")
  }

  function handleStateChange(state: ConnectionState) {
    connectionState = state
    if (state === "connected") {
      handleConnected()
    } else if (["disconnected", "failed"].includes(state) && !restartTimer) {
      void restartIce()
    }
  }

  const connection: AudioConnection =
    await options.webRtc.openConnection(handleStateChange)

  async function restartIce() {
    if (isClosed || isNegotiating) {
      return
    }
    stopRestarting()
    options.onStateChange("reconnecting")
    isNegotiating = true
    let isAnswered = false
    try {
      const offerSdp = await connection.createOffer({ iceRestart: true })
      await connection.acceptAnswer(await options.exchangeOffer(offerSdp))
      isAnswered = true
    } catch {
      // The timer below repeats the attempt.
    }
    isNegotiating = false

    // A restart on a working path changes no state, so no event reports it.
    if (isAnswered && connectionState === "connected") {
      handleConnected()
    } else if (!isClosed) {
      restartTimer = setTimeout(restartIce, restartIntervalMs)
    }
  }

  return {
    createOffer: () => connection.createOffer({ iceRestart: false }),
    acceptAnswer: connection.acceptAnswer,
    setMuted: connection.setMuted,
    restartIce,
    close() {
      isClosed = true
      stopRestarting()
      connection.close()
    },
  }
}
