// Usage: npm run evaluate -- NAME PATH
import { resolve } from "node:path"

import { runCommand } from "./runCommand"

// npm and `go -C` both change directory. INIT_CWD is the caller's.
const callerDirectory = process.env.INIT_CWD ?? process.cwd()
const evaluationArguments = process.argv
  .slice(2)
  .map((value, index) =>
    index === 1 ? resolve(callerDirectory, value) : value
  )

runCommand("go", [
  "-C",
  "server",
  "run",
  "./dev/evaluate",
  ...evaluationArguments,
])
