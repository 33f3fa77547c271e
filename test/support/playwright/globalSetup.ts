import { execFile, spawn } from "node:child_process"
import { once } from "node:events"
import { mkdirSync, mkdtempSync, openSync, rmSync } from "node:fs"
import { createServer, type AddressInfo } from "node:net"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { promisify } from "node:util"

import { waitUntilHealthy } from "../../../scripts/waitUntilHealthy"

const serverLogPath = "test-results/server.log"

async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1")
  await once(listener, "listening")
  const { port } = listener.address() as AddressInfo
  await once(listener.close(), "close")
  return port
}

async function startServer(address: string, buildDirectory: string) {
  const binaryPath = join(buildDirectory, "server")
  await promisify(execFile)("go", [
    "-C",
    "server",
    "build",
    "-o",
    binaryPath,
    "./dev",
  ])

  mkdirSync("test-results", { recursive: true })
  const logFile = openSync(serverLogPath, "w")
  const server = spawn(binaryPath, ["-scratch", "-address", address], {
    cwd: "server",
    stdio: ["ignore", logFile, logFile],
  })
  const exit = once(server, "exit")
  if (!(await waitUntilHealthy(`http://${address}`, exit))) {
    throw new Error(`The development server exited; see ${serverLogPath}`)
  }
  return async () => {
    server.kill("SIGINT")
    await exit
  }
}

async function startPreview(buildDirectory: string) {
  const { build, preview } = await import("vite")
  const config = {
    configFile: "vite.config.mts",
    logLevel: "error" as const,
    build: { outDir: join(buildDirectory, "preview") },
    preview: { host: "127.0.0.1", port: 0 },
  }
  await build(config)
  return preview(config)
}

/**
 * Starts a built preview, and the development server on a scratch database.
 * Both use free ports, which the workers read from the environment.
 */
export default async function startEnvironment() {
  const buildDirectory = mkdtempSync(join(tmpdir(), "ringside-flows-"))
  const apiAddress = `127.0.0.1:${await findFreePort()}`
  process.env.API_URL = `http://${apiAddress}`

  const previewServer = await startPreview(buildDirectory)
  process.env.PREVIEW_URL = previewServer.resolvedUrls?.local[0]
  const stopServer = await startServer(apiAddress, buildDirectory)

  return async function stopEnvironment() {
    await Promise.all([previewServer.close(), stopServer()])
    rmSync(buildDirectory, { recursive: true })
  }
}
