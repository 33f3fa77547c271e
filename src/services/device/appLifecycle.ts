import { AppState } from "react-native"
import type { Subscribe } from "./subscription"

export type AppLifecycle = {
  /** Fires each time the app returns to the foreground. */
  subscribeToResume: Subscribe<void>
}

export const nativeAppLifecycle: AppLifecycle = {
  subscribeToResume(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") {
        listener()
      }
    })
    return () => subscription.remove()
  },
}
