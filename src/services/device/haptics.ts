import { trigger } from "react-native-haptic-feedback"

export type Haptics = { playTick(): void }

export const nativeHaptics: Haptics = {
  playTick: () => trigger("impactLight"),
}
