import { useEffect, useImperativeHandle } from "react"

import type { AudioPlayerProps } from "services/device/AudioPlayer"
import type { MicrophoneStatus } from "services/device/microphone"
import type { NetworkState } from "services/device/network"
import type { Services } from "services/device/services"
import { createEmitter } from "services/device/subscription"
import type { Transport } from "services/device/transport"
import type { ConnectionState } from "services/device/webRtc"

import { createId } from "./fixtures"

/** What survives a restart of the app: its storage files and its keystore. */
export type FakeDisk = Map<string, Map<string, string>>

function openFile(disk: FakeDisk, name: string) {
  const file = disk.get(name) ?? new Map<string, string>()
  disk.set(name, file)
  return file
}

function createFakeConnection(setState: (state: ConnectionState) => void) {
  return {
    setState,
    createOffer: jest.fn(async ({ iceRestart }: { iceRestart: boolean }) =>
      iceRestart ? "restart-offer" : "offer"
    ),
    acceptAnswer: jest.fn(async () => setState("connected")),
    setMuted: jest.fn(),
    close: jest.fn(),
  }
}

const mockResolved = <Value,>(value: Value) =>
  jest.fn().mockResolvedValue(value)

/** Returns services made of Jest mocks, and `device`, which raises their events. */
export function createFakeServices(transport: Transport, disk: FakeDisk) {
  const networkStates = createEmitter<NetworkState>()
  const resumes = createEmitter()
  const interruptions = createEmitter<boolean>()
  const notificationTaps = createEmitter<string>()
  const hangUpActions = createEmitter()

  const device = {
    networkState: { isOnline: true, networkType: "wifi" },
    microphoneStatus: "granted" as MicrophoneStatus,
    connections: [] as ReturnType<typeof createFakeConnection>[],
    /** `props` are those of the latest render of the audio player. */
    player: {
      props: undefined as AudioPlayerProps | undefined,
      isMounted: false,
      seekTo: jest.fn(),
    },
    setNetwork(networkType: "wifi" | "cellular" | "none") {
      device.networkState = { isOnline: networkType !== "none", networkType }
      networkStates.emit(device.networkState)
    },
    resumeApp: resumes.emit,
    interruptAudio: interruptions.emit,
    tapNotification: notificationTaps.emit,
    pressNotificationHangUp: hangUpActions.emit,
  }

  function FakeAudioPlayer(props: AudioPlayerProps) {
    device.player.props = props
    useEffect(() => {
      device.player.isMounted = true
      return () => {
        device.player.isMounted = false
      }
    }, [])
    useImperativeHandle(props.ref, () => ({ seekTo: device.player.seekTo }))
    return null
  }

  const services = {
    apiUrl: "https://ringside.test",
    appLifecycle: { subscribeToResume: resumes.subscribe },
    AudioPlayer: FakeAudioPlayer,
    callAudio: {
      startSession: jest.fn(),
      stopSession: jest.fn(),
      setSpeakerOn: jest.fn(),
      startRingback: jest.fn(),
      stopRingback: jest.fn(),
      subscribeToInterruptions: interruptions.subscribe,
    },
    clipboard: { copyText: jest.fn(), readText: mockResolved("") },
    deviceInfo: { getName: () => "Test phone" },
    dialer: { openDialer: mockResolved(undefined) },
    files: {
      pickCsvFile: mockResolved({
        uri: "file:///leads.csv",
        name: "leads.csv",
      }),
      createUploadBody: mockResolved(new FormData()),
      downloadFile: mockResolved({ status: 200, uri: "file:///export.json" }),
      deleteDownload: mockResolved(undefined),
    },
    haptics: { playTick: jest.fn() },
    ids: { createId },
    keystore: {
      readSecret: async (name) => openFile(disk, "keystore").get(name) ?? null,
      writeSecret: async (name, secret) =>
        void openFile(disk, "keystore").set(name, secret),
    },
    locale: { getRegion: () => "US", getTimeZone: () => "America/New_York" },
    microphone: {
      checkPermission: async () => device.microphoneStatus,
      requestPermission: jest.fn(async () => {
        if (device.microphoneStatus === "undetermined") {
          device.microphoneStatus = "granted"
        }
        return device.microphoneStatus
      }),
      openSettings: mockResolved(undefined),
    },
    network: {
      subscribeToState(listener) {
        listener(device.networkState)
        return networkStates.subscribe(listener)
      },
    },
    notifications: {
      requestPermission: mockResolved(undefined),
      showFeedbackNotification: mockResolved(undefined),
      subscribeToTaps: notificationTaps.subscribe,
    },
    ongoingCall: {
      showNotification: mockResolved(undefined),
      stopService: mockResolved(undefined),
      subscribeToHangUp: hangUpActions.subscribe,
    },
    share: {
      shareText: mockResolved(undefined),
      shareFile: mockResolved(undefined),
    },
    socialLogin: { isSupported: () => true, authorize: mockResolved(null) },
    storage: {
      // Another key opens another file, as it cannot decrypt this one.
      openStorage(id, encryptionKey) {
        const file = openFile(disk, `${id}:${encryptionKey}`)
        return {
          getString: (key) => file.get(key),
          set: (key, value) => void file.set(key, value),
          remove: (key) => void file.delete(key),
          clearAll: () => file.clear(),
        }
      },
    },
    transport,
    webRtc: {
      async openConnection(onStateChange) {
        const connection = createFakeConnection(onStateChange)
        device.connections.push(connection)
        return connection
      },
    },
  } satisfies Services

  return { services, device }
}
