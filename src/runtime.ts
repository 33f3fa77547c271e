import { CallController } from "services/call/CallController"
import type { Services } from "services/device/services"
import { createAppStore, type AppStore } from "store/createAppStore"

/** The part of the app that lives outside React. */
export type Runtime = {
  services: Services
  store: AppStore
  callController: CallController
}

const runtimes = new WeakMap<Services, Runtime>()

/**
 * Returns the one runtime of `services`. Android can destroy and recreate the
 * views during a call, and the new views must find that call.
 */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const existingRuntime = runtimes.get(services)
  if (existingRuntime) {
    return existingRuntime
  }
  const store = await createAppStore(services)
  const callController = new CallController(store, services)
  const runtime = { services, store, callController }
  runtimes.set(services, runtime)
  return runtime
}
