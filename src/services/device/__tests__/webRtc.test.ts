import { mediaDevices, RTCPeerConnection } from "react-native-webrtc"

import { nativeWebRtc } from "services/device/webRtc"

jest.mock("react-native-webrtc", () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  RTCPeerConnection: jest.fn(),
}))

const getUserMedia = mediaDevices.getUserMedia as jest.Mock
const PeerConnection = RTCPeerConnection as unknown as jest.Mock

async function openConnection() {
  const track = { enabled: true }
  const stream = { getAudioTracks: () => [track], release: jest.fn() }
  const peer = {
    connectionState: "new",
    onconnectionstatechange: null as (() => void) | null,
    addTrack: jest.fn(),
    createOffer: jest.fn(async () => ({ type: "offer", sdp: "v=0" })),
    setLocalDescription: jest.fn(),
    close: () => changeState("closed"),
  }
  function changeState(state: string) {
    peer.connectionState = state
    peer.onconnectionstatechange?.()
  }
  getUserMedia.mockResolvedValue(stream)
  PeerConnection.mockReturnValue(peer)

  const onStateChange = jest.fn()
  const connection = await nativeWebRtc.openConnection(onStateChange)
  return { connection, peer, stream, track, changeState, onStateChange }
}

test("createOffer applies an ICE restart offer and returns its SDP", async () => {
  const { connection, peer } = await openConnection()

  const actual = await connection.createOffer({ iceRestart: true })

  expect(actual).toBe("v=0")
  expect(peer.createOffer).toHaveBeenCalledWith({ iceRestart: true })
  expect(peer.setLocalDescription).toHaveBeenCalledWith({
    type: "offer",
    sdp: "v=0",
  })
})

test("openConnection reports each connection state", async () => {
  const { changeState, onStateChange } = await openConnection()

  changeState("connected")
  changeState("failed")

  expect(onStateChange.mock.calls).toEqual([["connected"], ["failed"]])
})

test("setMuted disables the microphone track", async () => {
  const { connection, track } = await openConnection()

  connection.setMuted(true)

  expect(track.enabled).toBe(false)
})

test("close releases the microphone", async () => {
  const { connection, stream } = await openConnection()

  connection.close()

  expect(stream.release).toHaveBeenCalledTimes(1)
})

test("close reports no state change", async () => {
  const { connection, onStateChange } = await openConnection()

  connection.close()

  expect(onStateChange).not.toHaveBeenCalled()
})
