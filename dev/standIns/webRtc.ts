import type { WebRtc } from "services/device/webRtc"
import { logDeviceAction } from "./deviceLog"

function createSilentStream() {
  const context = new AudioContext()
  const destination = context.createMediaStreamDestination()
  // Without a running source the track sends no packets.
  const source = new ConstantSourceNode(context, { offset: 0 })
  source.connect(destination)
  source.start()
  return destination.stream
}

export const previewWebRtc: WebRtc = {
  async openConnection(onStateChange) {
    const stream = await navigator.mediaDevices
      .getUserMedia({ audio: true })
      .catch(createSilentStream)
    const tracks = stream.getAudioTracks()
    const connection = new RTCPeerConnection()
    tracks.forEach((track) => connection.addTrack(track, stream))

    const speaker = new Audio()
    speaker.autoplay = true
    connection.ontrack = ({ track }) => {
      speaker.srcObject = new MediaStream([track])
    }
    connection.onconnectionstatechange = () => {
      logDeviceAction(`media ${connection.connectionState}`)
      onStateChange(connection.connectionState)
    }

    return {
      async createOffer({ iceRestart }) {
        const offer = await connection.createOffer({ iceRestart })
        await connection.setLocalDescription(offer)
        return offer.sdp!
      },
      acceptAnswer: (sdp) =>
        connection.setRemoteDescription({ type: "answer", sdp }),
      setMuted(isMuted) {
        tracks.forEach((track) => (track.enabled = !isMuted))
      },
      close() {
        connection.close()
        tracks.forEach((track) => track.stop())
        speaker.srcObject = null
      },
    }
  },
}
