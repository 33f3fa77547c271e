// Usage: npm run evaluate -- NAME PATH
import { spawnSync } from "node:child_process"
import { resolve } from "node:path"

// npm and `go -C` both change directory. INIT_CWD is the caller's.
const callerDirectory = process.env.INIT_CWD ?? process.cwd()
const evaluationArguments = process.argv
  .slice(2)
  .map((value, index) =>
    index === 1 ? resolve(callerDirectory, value) : value
  )

const { status, error } = spawnSync(
  "go",
  ["-C", "server", "run", "./dev/evaluate", ...evaluationArguments],
  { stdio: "inherit" }
)
if (error) {
  throw error
}
process.exitCode = status ?? 1
