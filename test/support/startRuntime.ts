import { loadRuntime } from "runtime"
import type { User } from "services/api"
import type { MicrophoneStatus } from "services/device/microphone"
import { signedIn } from "store/auth"

import { createFakeServer, type Handlers } from "./fakeServer"
import { createFakeServices, type FakeDisk } from "./fakeServices"
import { buildSignInResult, buildUser } from "./fixtures"

export type RuntimeOptions = {
  /** Signs this user in. null signs nobody in. The default is `buildUser()`. */
  user?: User | null
  handlers?: Handlers
  isOnline?: boolean
  microphoneStatus?: MicrophoneStatus
  /** The `disk` of an earlier runtime. With `user: null`, that is a restart. */
  disk?: FakeDisk
}

export type TestRuntime = Awaited<ReturnType<typeof startRuntime>>

/** Starts the store and the call controller on fakes, without any view. */
export async function startRuntime({
  user = buildUser(),
  handlers = {},
  isOnline = true,
  microphoneStatus = "granted",
  disk = new Map(),
}: RuntimeOptions = {}) {
  const server = createFakeServer()
  const { services, device } = createFakeServices(server.transport, disk)
  device.setNetwork(isOnline ? "wifi" : "none")
  device.microphoneStatus = microphoneStatus
  server.setHandlers({
    "GET /auth/options": { socialProviders: [] },
    "GET /me": () => runtime.store.getState().auth.user ?? undefined,
    "GET /active-call": {},
    "GET /calls": { items: [] },
    "GET /contacts": { items: [] },
  })
  server.setHandlers(handlers)

  const runtime = await loadRuntime(services)
  if (user) {
    runtime.store.dispatch(signedIn(buildSignInResult(user)))
  }
  return { ...runtime, services, server, device, disk }
}

/** Runs the fake timers and the promises that they release. For tests without views. */
export const runTimers = (durationMs = 100) =>
  jest.advanceTimersByTimeAsync(durationMs)
