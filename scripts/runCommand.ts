import { spawnSync } from "node:child_process"

/** Runs `command` on this process's terminal, and adopts its exit status. */
export function runCommand(command: string, commandArguments: string[]) {
  const { status, error } = spawnSync(command, commandArguments, {
    stdio: "inherit",
  })
  if (error) {
    throw error
  }
  process.exitCode = status ?? 1
}
