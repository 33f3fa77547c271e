import { DeviceEventEmitter, Platform } from "react-native"
import InCallManager from "react-native-incall-manager"
import type { Subscribe } from "./subscription"

export type CallAudio = {
  /** Enters call mode: headset or earpiece routing, and the proximity sensor. */
  startSession(): void
  stopSession(): void
  setSpeakerOn(isSpeakerOn: boolean): void
  startRingback(): void
  stopRingback(): void
  /** Reports true while a cellular or other call has the audio. */
  subscribeToInterruptions: Subscribe<boolean>
}

// A cellular call takes the focus transiently. A permanent loss, as to a music
// app, is never followed by a gain, and would mute the rest of the call.
const interruptionEvent = "AUDIOFOCUS_LOSS_TRANSIENT"

export const nativeCallAudio: CallAudio = {
  startSession: () => InCallManager.start({ media: "audio", auto: true }),
  stopSession: () => InCallManager.stop(),
  setSpeakerOn(isSpeakerOn) {
    // null restores automatic routing. false would force the earpiece even
    // when a Bluetooth or wired headset is connected.
    // @ts-expect-error The library documents null, but its types omit it.
    InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? true : null)

    // Android's side already ties the proximity sensor to the earpiece.
    if (Platform.OS !== "ios") {
      return
    }
    if (isSpeakerOn) {
      InCallManager.stopProximitySensor()
    } else {
      InCallManager.startProximitySensor()
    }
  },
  // On iOS "_DTMF_" plays a ringtone. "_BUNDLE_" plays the app's own
  // ios/Ringside/incallmanager_ringback.mp3.
  startRingback: () =>
    InCallManager.startRingback(Platform.OS === "ios" ? "_BUNDLE_" : "_DTMF_"),
  stopRingback: () => InCallManager.stopRingback(),
  // Only Android sends this event. On iOS the system silences the app, and
  // WebRTC resumes its audio unit when the interruption ends.
  subscribeToInterruptions(listener) {
    const subscription = DeviceEventEmitter.addListener(
      "onAudioFocusChange",
      ({ eventText }: { eventText: string }) =>
        listener(eventText === interruptionEvent)
    )
    return () => subscription.remove()
  },
}
