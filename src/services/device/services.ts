import type { AppLifecycle } from "./appLifecycle"
import type { AudioPlayerComponent } from "./AudioPlayer"
import type { CallAudio } from "./callAudio"
import type { Clipboard } from "./clipboard"
import type { DeviceInfo } from "./deviceInfo"
import type { Dialer } from "./dialer"
import type { Files } from "./files"
import type { Haptics } from "./haptics"
import type { Ids } from "./ids"
import type { Keystore } from "./keystore"
import type { Locale } from "./locale"
import type { Microphone } from "./microphone"
import type { Network } from "./network"
import type { Notifications } from "./notifications"
import type { OngoingCall } from "./ongoingCall"
import type { Share } from "./share"
import type { SocialLogin } from "./socialLogin"
import type { Storage } from "./storage"
import type { Transport } from "./transport"
import type { WebRtc } from "./webRtc"

/** Everything that the app needs from the device. An entry point supplies it. */
export type Services = {
  /** The origin of the API, such as `https://ringside.example.com`. */
  apiUrl: string
  appLifecycle: AppLifecycle
  AudioPlayer: AudioPlayerComponent
  callAudio: CallAudio
  clipboard: Clipboard
  deviceInfo: DeviceInfo
  dialer: Dialer
  files: Files
  haptics: Haptics
  ids: Ids
  keystore: Keystore
  locale: Locale
  microphone: Microphone
  network: Network
  notifications: Notifications
  ongoingCall: OngoingCall
  share: Share
  socialLogin: SocialLogin
  storage: Storage
  transport: Transport
  webRtc: WebRtc
}
