import type { Page, Route } from "@playwright/test"

import type { User } from "services/api"
import type { MicrophoneStatus } from "services/device/microphone"

import { deviceLogPrefix } from "../../../dev/standIns/deviceLog"
import { microphoneStatusKey } from "../../../dev/standIns/microphone"
import { tabNames, type ParamList } from "../screenNames"
import type { Account } from "./account"

// Chromium's own log of refused and offline requests, which the app handles.
const networkLogPatterns = [
  /^Failed to load resource: the server responded with a status of 4\d\d/,
  /^Failed to load resource: net::ERR_/,
  /^WebSocket connection to .* failed/,
]

/** Returns what the app stores after a sign-in. */
async function buildStoredState({ tokens, send }: Account) {
  const user = await send<User>("GET /me")
  return JSON.stringify({
    auth: JSON.stringify({
      tokens,
      user,
      isSessionExpired: false,
      generation: 1,
    }),
    syncQueue: JSON.stringify({ ownerId: user.id, changes: [] }),
  })
}

/** Drives the browser preview in `page`. */
export class PreviewApp {
  /** What the stand-ins reported, such as `media connected`. */
  readonly deviceLog: string[] = []
  private readonly consoleErrors: string[] = []
  private readonly allowedErrorPatterns = [...networkLogPatterns]

  constructor(private readonly page: Page) {
    page.on("pageerror", (error) =>
      this.consoleErrors.push(String(error.stack))
    )
    page.on("console", (message) => {
      const text = message.text()
      if (message.type() === "error") {
        this.consoleErrors.push(text)
      } else if (text.startsWith(deviceLogPrefix)) {
        this.deviceLog.push(text.slice(deviceLogPrefix.length))
      }
    })
  }

  /** Launches a new installation. `page.reload()` then restarts it. */
  async launch(account?: Account, microphoneStatus?: MicrophoneStatus) {
    const entries = {
      [microphoneStatusKey]:
        microphoneStatus ?? (account ? "granted" : "undetermined"),
      ...(account && {
        "state/persist:state": await buildStoredState(account),
      }),
    }
    // An empty document of the preview's origin gives access to its storage.
    await this.page.route("/empty", (route) =>
      route.fulfill({ contentType: "text/html", body: "" })
    )
    await this.page.goto("/empty")
    await this.page.evaluate(
      `localStorage.clear(); Object.assign(localStorage, ${JSON.stringify(entries)}); null`
    )
    await this.page.goto("/")
    await this.waitUntilReady()
  }

  /** Navigates without the taps that lead there. */
  async openScreen<Name extends keyof ParamList>(
    name: Name,
    params?: ParamList[Name]
  ) {
    const target = tabNames.includes(name)
      ? ["Tabs", { screen: name, params }, { pop: true }]
      : [name, params ?? {}]
    await this.waitUntilReady()
    // The benchmark times a screen from the mark.
    await this.page.evaluate(
      `performance.mark("navigation"); navigationRef.navigate(...${JSON.stringify(target)})`
    )
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline)
  }

  /** Answers `route`, such as `GET /calls/:callId`, in place of the server. */
  stubResponse(route: string, json: object, status = 200) {
    const headers = { "Access-Control-Allow-Origin": "*" }
    return this.interceptRequests(route, (request) =>
      request.fulfill({ status, json, headers })
    )
  }

  failRequests(route: string) {
    this.allowConsoleErrors(/responded with a status of 500/)
    return this.stubResponse(route, { code: "internal", message: "stub" }, 500)
  }

  /** Leaves `route` unanswered, which keeps a screen in its loading state. */
  holdRequests(route: string) {
    return this.interceptRequests(route, () => {})
  }

  interceptRequests(route: string, handleRequest: (request: Route) => unknown) {
    const [method, path] = route.split(" ")
    const pattern = new RegExp(`^/v1${path?.replace(/:\w+/g, "[^/]+")}$`)
    return this.page.route(
      (url) => pattern.test(url.pathname),
      (request) =>
        request.request().method() === method
          ? handleRequest(request)
          : request.fallback()
    )
  }

  allowConsoleErrors(pattern: RegExp) {
    this.allowedErrorPatterns.push(pattern)
  }

  getUnexpectedErrors() {
    return this.consoleErrors.filter(
      (text) => !this.allowedErrorPatterns.some((pattern) => pattern.test(text))
    )
  }

  private waitUntilReady() {
    return this.page.waitForFunction("window.navigationRef?.isReady()")
  }
}
