import { setTimeout as sleep } from "node:timers/promises"

const pollIntervalMs = 200

/** Resolves to true once the server answers, or to false if `exit` comes first. */
export async function waitUntilHealthy(apiUrl: string, exit: Promise<unknown>) {
  let hasExited = false
  const markExited = () => (hasExited = true)
  exit.then(markExited, markExited)

  while (!hasExited) {
    const response = await fetch(`${apiUrl}/healthz`).catch(() => undefined)
    if (response?.ok) {
      return true
    }
    await sleep(pollIntervalMs)
  }
  return false
}
