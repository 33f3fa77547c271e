// Usage: npm run dev [-- --host ADDRESS]
// Runs the development server, Metro and the browser preview until one exits.
import { parseArgs } from "node:util"
import concurrently from "concurrently"

import { waitUntilHealthy } from "./waitUntilHealthy"

const { host, ...ports } = parseArgs({
  options: {
    host: { type: "string", default: "127.0.0.1" },
    "api-port": { type: "string", default: "8080" },
    "metro-port": { type: "string", default: "8081" },
    "preview-port": { type: "string", default: "5173" },
  },
}).values

const apiAddress = `${host}:${ports["api-port"]}`
const apiUrl = `http://${apiAddress}`

// The preview needs a secure context, so it stays on loopback.
const previewUrl = `http://127.0.0.1:${ports["preview-port"]}`

const commands = {
  server: `go -C server run ./dev -address ${apiAddress}`,
  metro: `react-native start --host ${host} --port ${ports["metro-port"]} --no-interactive`,
  preview: `vite --host 127.0.0.1 --port ${ports["preview-port"]} --strictPort --logLevel warn`,
}

const instructions = `
Ringside is running.

  iOS simulator    npm run ios
  Android          adb reverse tcp:${ports["api-port"]} tcp:${ports["api-port"]} && npm run android
  Phone on Wi-Fi   restart with: npm run dev -- --host THIS_COMPUTER_ADDRESS
  Browser preview  ${previewUrl}
  API              ${apiUrl}

Sign up, or use a test login from the server's lines above. Ctrl+C stops everything.
`

const { result } = concurrently(
  Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    env: { API_URL: apiUrl },
  })),
  {
    killOthersOn: ["failure", "success"],
    prefixColors: "auto",
    padPrefix: true,
  }
)

result.catch(() => {
  process.exitCode = 1
})

void waitUntilHealthy(apiUrl, result).then((isHealthy) => {
  if (isHealthy) {
    console.log(instructions)
  }
})
