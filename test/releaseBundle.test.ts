import { execFileSync } from "node:child_process"

import { findBundleViolations } from "../scripts/bundleChecks"

describe("findBundleViolations", () => {
  test("accepts app code and a library's own dev directory", () => {
    const sourcePaths = ["src/App.tsx", "node_modules/library/dev/index.js"]

    expect(findBundleViolations({ code: "", sourcePaths })).toEqual([])
  })

  test.each([
    "dev/standIns/storage.ts",
    "test/support/fixtures.ts",
    "src/utils/__tests__/formatDate.test.ts",
    "node_modules/react-native-web/dist/index.js",
  ])("reports the module %s", (path) => {
    const actual = findBundleViolations({ code: "", sourcePaths: [path] })

    expect(actual).toEqual([`contains the development module ${path}`])
  })

  test.each(["rep@example.com", "ringside-dev"])(
    "reports the test login value %s",
    (value) => {
      const code = `signIn("${value}")`

      expect(findBundleViolations({ code, sourcePaths: [] })).toEqual([
        `contains the development value "${value}"`,
      ])
    }
  )

  test("reports a bundle one byte over 4.5 MB", () => {
    const code = "x".repeat(4_500_001)

    expect(findBundleViolations({ code, sourcePaths: [] })).toEqual([
      "has 4500001 bytes; the limit is 4500000",
    ])
  })
})

describe("babel.config.js", () => {
  // In a child process, because Jest would inline API_URL into the file itself.
  function loadConfig(envName: string, apiUrl: string) {
    const script = `require("./babel.config")({ env: (name) => name === "${envName}" })`
    execFileSync(process.execPath, ["--eval", script], {
      env: { ...process.env, API_URL: apiUrl },
      stdio: "pipe",
    })
  }

  test.each(["", "http://ringside.example.com", "https://example.com/v1"])(
    "rejects a release build with API_URL=%j",
    (apiUrl) => {
      expect(() => loadConfig("production", apiUrl)).toThrow("https origin")
    }
  )

  test.each([
    ["production", "https://ringside.example.com:8443"],
    ["development", "http://127.0.0.1:8080"],
  ])("accepts a %s build with API_URL=%s", (envName, apiUrl) => {
    expect(() => loadConfig(envName, apiUrl)).not.toThrow()
  })
})
