import type { AppLifecycle } from "services/device/appLifecycle"
import type { Network } from "services/device/network"

function listenToWindow(eventTypes: string[], listener: () => void) {
  const controller = new AbortController()
  for (const type of eventTypes) {
    window.addEventListener(type, listener, { signal: controller.signal })
  }
  return () => controller.abort()
}

export const previewAppLifecycle: AppLifecycle = {
  subscribeToResume: (listener) =>
    listenToWindow(["visibilitychange"], () => !document.hidden && listener()),
}

export const previewNetwork: Network = {
  subscribeToState(listener) {
    const reportState = () =>
      listener({
        isOnline: navigator.onLine,
        networkType: navigator.onLine ? "wifi" : "none",
      })
    reportState()
    return listenToWindow(["online", "offline"], reportState)
  },
}
