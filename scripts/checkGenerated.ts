// Fails if `npm run generate` changes a generated file.
import { execSync } from "node:child_process"
import { readFileSync } from "node:fs"

const generatedPaths = [
  "server/internal/openapi/openapi.gen.go",
  "src/services/api/endpoints.generated.ts",
  "src/services/api/limits.generated.ts",
]

const readGeneratedFiles = () =>
  generatedPaths.map((path) => readFileSync(path, "utf8"))

const previousContents = readGeneratedFiles()
execSync("npm run --silent generate", { stdio: "inherit" })
const currentContents = readGeneratedFiles()

const stalePaths = generatedPaths.filter(
  (_, index) => previousContents[index] !== currentContents[index]
)
if (stalePaths.length > 0) {
  console.error(
    `Regenerated stale files; commit them: ${stalePaths.join(", ")}`
  )
  process.exitCode = 1
}
