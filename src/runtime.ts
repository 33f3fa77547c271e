import { CallController } from "services/call/CallController"
import type { Services } from "services/device/services"
import { createAppStore, type AppStore } from "store/createAppStore"

/** The part of the app that lives outside React. */
export type Runtime = {
  services: Services
  store: AppStore
  callController: CallController
}

const runtimes = new WeakMap<Services, Promise<Runtime>>()

async function createRuntime(services: Services): Promise<Runtime> {
  try {
    const store = await createAppStore(services)
    const callController = new CallController(store, services)
    return { services, store, callController }
  } catch (error) {
    runtimes.delete(services)
    throw error
  }
}

/**
 * Returns the one runtime of `services`. Android can destroy and recreate the
 * views during a call, and the new views must find that call. It rejects if the
 * keystore or the storage cannot be opened, and can then be called again.
 */
export function loadRuntime(services: Services): Promise<Runtime> {
  const runtime = runtimes.get(services) ?? createRuntime(services)
  runtimes.set(services, runtime)
  return runtime
}
