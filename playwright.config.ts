import { execSync } from "node:child_process"
import { defineConfig } from "@playwright/test"

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser || true")
    .toString()
    .trim()
if (!chromiumPath) {
  throw new Error("Chromium is not on PATH: install it, or set CHROMIUM_PATH")
}

export default defineConfig({
  globalSetup: "./test/support/playwright/globalSetup.ts",
  projects: [
    { name: "flows", testDir: "test/flows" },
    { name: "benchmark", testDir: "test/benchmark" },
    {
      name: "screenshots",
      testDir: "test/screenshots",
      // A scenario captures and scans several states.
      timeout: 300_000,
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: "reduce" },
      },
    },
  ],
  fullyParallel: true,
  // Each worker runs a browser, beside the server, PostgreSQL and Redis.
  workers: "50%",
  // A flow that passes on a second attempt has found a race.
  retries: 0,
  forbidOnly: true,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
    permissions: ["microphone", "clipboard-read", "clipboard-write"],
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        "--use-fake-device-for-media-stream",
        "--allow-loopback-in-peer-connection",
        "--autoplay-policy=no-user-gesture-required",
        "--disable-background-networking",
        "--disable-gpu",
      ],
    },
  },
})
