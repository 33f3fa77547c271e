import { DeviceEventEmitter } from "react-native"
import InCallManager from "react-native-incall-manager"
import type { Subscribe } from "./subscription"

export type CallAudio = {
  /** Enters call mode: headset or earpiece routing, and the proximity sensor. */
  startSession(): void
  stopSession(): void
  setSpeakerOn(isSpeakerOn: boolean): void
  startRingback(): void
  stopRingback(): void
  /** Reports true while another app, such as a cellular call, has the audio. */
  subscribeToInterruptions: Subscribe<boolean>
}

const focusLossEvents = ["AUDIOFOCUS_LOSS", "AUDIOFOCUS_LOSS_TRANSIENT"]

export const nativeCallAudio: CallAudio = {
  startSession: () => InCallManager.start({ media: "audio", auto: true }),
  stopSession: () => InCallManager.stop(),
  setSpeakerOn(isSpeakerOn) {
    // null restores automatic routing. false would force the earpiece even
    // when a Bluetooth or wired headset is connected.
    // @ts-expect-error The library documents null, but its types omit it.
    InCallManager.setForceSpeakerphoneOn(isSpeakerOn ? true : null)
  },
  startRingback: () => InCallManager.startRingback("_DTMF_"),
  stopRingback: () => InCallManager.stopRingback(),
  // Only Android sends this event. On iOS the system silences the app, and
  // WebRTC resumes its audio unit when the interruption ends.
  subscribeToInterruptions(listener) {
    const subscription = DeviceEventEmitter.addListener(
      "onAudioFocusChange",
      ({ eventText }: { eventText: string }) =>
        listener(focusLossEvents.includes(eventText))
    )
    return () => subscription.remove()
  },
}
