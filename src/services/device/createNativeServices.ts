import { nativeAppLifecycle } from "./appLifecycle"
import { NativeAudioPlayer } from "./AudioPlayer"
import { nativeCallAudio } from "./callAudio"
import { nativeClipboard } from "./clipboard"
import { nativeDeviceInfo } from "./deviceInfo"
import { nativeDialer } from "./dialer"
import { nativeFiles } from "./nativeFiles"
import { nativeHaptics } from "./haptics"
import { nativeIds } from "./ids"
import { nativeKeystore } from "./keystore"
import { nativeLocale } from "./locale"
import { nativeMicrophone } from "./microphone"
import { nativeNetwork } from "./network"
import { listenToNotifeeEvents } from "./notifeeEvents"
import { createNativeNotifications } from "./notifications"
import { createNativeOngoingCall } from "./ongoingCall"
import type { Services } from "./services"
import { nativeShare } from "./share"
import { nativeSocialLogin } from "./socialLogin"
import { nativeStorage } from "./storage"
import { networkTransport } from "./transport"
import { nativeWebRtc } from "./webRtc"

/**
 * Call this once, at the top level of the entry point: Notifee needs its
 * background handlers before any component mounts.
 */
export function createNativeServices(apiUrl: string): Services {
  const subscribeToNotifeeEvents = listenToNotifeeEvents()
  return {
    apiUrl,
    appLifecycle: nativeAppLifecycle,
    AudioPlayer: NativeAudioPlayer,
    callAudio: nativeCallAudio,
    clipboard: nativeClipboard,
    deviceInfo: nativeDeviceInfo,
    dialer: nativeDialer,
    files: nativeFiles,
    haptics: nativeHaptics,
    ids: nativeIds,
    keystore: nativeKeystore,
    locale: nativeLocale,
    microphone: nativeMicrophone,
    network: nativeNetwork,
    notifications: createNativeNotifications(subscribeToNotifeeEvents),
    ongoingCall: createNativeOngoingCall(subscribeToNotifeeEvents),
    share: nativeShare,
    socialLogin: nativeSocialLogin,
    storage: nativeStorage,
    transport: networkTransport,
    webRtc: nativeWebRtc,
  }
}
