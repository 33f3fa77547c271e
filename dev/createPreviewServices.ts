import type { Services } from "services/device/services"
import { networkTransport } from "services/device/transport"
import { PreviewAudioPlayer } from "./standIns/AudioPlayer"
import { logDeviceAction } from "./standIns/deviceLog"
import { previewAppLifecycle, previewNetwork } from "./standIns/environment"
import { previewFiles, previewShare } from "./standIns/files"
import { previewMicrophone } from "./standIns/microphone"
import { previewNotifications } from "./standIns/notifications"
import { previewSocialLogin } from "./standIns/socialLogin"
import { previewKeystore, previewStorage } from "./standIns/storage"
import { previewWebRtc } from "./standIns/webRtc"

const subscribeToNothing = () => () => {}

export function createPreviewServices(apiUrl: string): Services {
  return {
    apiUrl,
    appLifecycle: previewAppLifecycle,
    AudioPlayer: PreviewAudioPlayer,
    callAudio: {
      startSession: () => logDeviceAction("call audio started"),
      stopSession: () => logDeviceAction("call audio stopped"),
      setSpeakerOn: (isOn) => logDeviceAction(`speaker ${isOn ? "on" : "off"}`),
      startRingback: () => logDeviceAction("ringback started"),
      stopRingback: () => logDeviceAction("ringback stopped"),
      subscribeToInterruptions: subscribeToNothing,
    },
    clipboard: {
      copyText: (text) => void navigator.clipboard.writeText(text),
      readText: () => navigator.clipboard.readText(),
    },
    deviceInfo: { getName: () => "Browser preview" },
    dialer: {
      openDialer: async (digits) => logDeviceAction(`dialer opened ${digits}`),
    },
    files: previewFiles,
    haptics: { playTick: () => {} },
    ids: { createId: () => crypto.randomUUID() },
    keystore: previewKeystore,
    locale: {
      getRegion: () =>
        new Intl.Locale(navigator.language).maximize().region ?? "US",
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    microphone: previewMicrophone,
    network: previewNetwork,
    notifications: previewNotifications,
    ongoingCall: {
      showNotification: async () => {},
      stopService: async () => {},
      subscribeToHangUp: subscribeToNothing,
    },
    share: previewShare,
    socialLogin: previewSocialLogin,
    storage: previewStorage,
    transport: networkTransport,
    webRtc: previewWebRtc,
  }
}
