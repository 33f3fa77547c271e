import { mediaDevices, RTCPeerConnection } from "react-native-webrtc"

export type ConnectionState = RTCPeerConnection["connectionState"]

/** The microphone and the peer connection that carries it to the server. */
export type AudioConnection = {
  /**
   * Returns the offer without waiting for ICE candidates: the server has a
   * public address, and learns the phone's from its connectivity checks.
   */
  createOffer(options: { iceRestart: boolean }): Promise<string>
  acceptAnswer(answerSdp: string): Promise<void>
  setMuted(isMuted: boolean): void
  close(): void
}

export type WebRtc = {
  openConnection(
    onStateChange: (state: ConnectionState) => void
  ): Promise<AudioConnection>
}

export const nativeWebRtc: WebRtc = {
  async openConnection(onStateChange) {
    const stream = await mediaDevices.getUserMedia({ audio: true })
    const tracks = stream.getAudioTracks()
    const connection = new RTCPeerConnection()
    tracks.forEach((track) => connection.addTrack(track, stream))
    connection.onconnectionstatechange = () =>
      onStateChange(connection.connectionState)

    return {
      async createOffer({ iceRestart }) {
        const offer = await connection.createOffer({ iceRestart })
        await connection.setLocalDescription(offer)
        return offer.sdp
      },
      acceptAnswer: (sdp) =>
        connection.setRemoteDescription({ type: "answer", sdp }),
      setMuted(isMuted) {
        tracks.forEach((track) => (track.enabled = !isMuted))
      },
      close() {
        connection.onconnectionstatechange = null
        connection.close()
        stream.release()
      },
    }
  },
}
