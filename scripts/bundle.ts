// Usage: npm run bundle
// Runs the steps of a release build that need no SDK: autolinking, codegen,
// Metro and the Hermes compiler. The output is in dist/native.
import { execFileSync } from "node:child_process"
import { mkdirSync, readFileSync, rmSync } from "node:fs"
import { relative, sep } from "node:path"

import { findBundleViolations } from "./bundleChecks"

const platforms = ["android", "ios"]
const outputDirectory = "dist/native"
const reactNativeCli = "node_modules/react-native/cli.js"

// These bundles are only inspected, so a reserved address serves by default.
process.env.API_URL ??= "https://ringside.invalid"

const hermesCompilers: Record<string, string> = {
  "darwin-arm64": "osx-bin/hermesc",
  "darwin-x64": "osx-bin/hermesc",
  "linux-x64": "linux64-bin/hermesc",
  "win32-x64": "win64-bin/hermesc.exe",
}

/** Returns the standard output. A failure throws with all of the output. */
const runNode = (...args: string[]) =>
  execFileSync(process.execPath, args, {
    encoding: "utf8",
    maxBuffer: Infinity,
  })

function runAutolinking() {
  const { dependencies } = JSON.parse(runNode(reactNativeCli, "config"))
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries`)
}

function runCodegen() {
  runNode(
    "node_modules/react-native/scripts/generate-codegen-artifacts.js",
    "--path=.",
    "--targetPlatform=all",
    `--outputPath=${outputDirectory}/codegen`
  )
  console.log("Codegen: done")
}

function buildBundle(platform: string, bundlePath: string) {
  runNode(
    reactNativeCli,
    "bundle",
    `--platform=${platform}`,
    "--dev=false",
    "--entry-file=index.js",
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`
  )
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, "utf8")
  )
  return {
    code: readFileSync(bundlePath, "utf8"),
    sourcePaths: sourceMap.sources.map((source) =>
      relative(".", source).replaceAll(sep, "/")
    ),
  }
}

function compileBytecode(bundlePath: string) {
  const host = `${process.platform}-${process.arch}`
  const compiler = hermesCompilers[host]
  if (!compiler) {
    console.warn(`Bytecode skipped: hermes-compiler has no binary for ${host}`)
    return
  }
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${compiler}`,
    ["-emit-binary", "-O", "-w", "-out", `${bundlePath}.hbc`, bundlePath],
    { stdio: "inherit" }
  )
}

rmSync(outputDirectory, { recursive: true, force: true })
mkdirSync(outputDirectory, { recursive: true })
runAutolinking()
runCodegen()

for (const platform of platforms) {
  const bundlePath = `${outputDirectory}/${platform}.bundle`
  const bundle = buildBundle(platform, bundlePath)
  compileBytecode(bundlePath)
  console.log(`${bundlePath}: ${Buffer.byteLength(bundle.code)} bytes`)
  for (const violation of findBundleViolations(bundle)) {
    console.error(`${bundlePath} ${violation}`)
    process.exitCode = 1
  }
}
