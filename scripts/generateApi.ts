// Generates the app's endpoints, types and input limits from the API contract.
import { readFile, writeFile } from "node:fs/promises"
import { generateEndpoints } from "@rtk-query/codegen-openapi"
import { format, resolveConfig } from "prettier"
import { parse } from "yaml"

type Schema = {
  $ref?: string
  properties?: Record<string, Schema>
  minLength?: number
  maxLength?: number
  maxItems?: number
  pattern?: string
}
type Schemas = Record<string, Schema>

const contractPath = "server/openapi.yaml"
const outputDirectory = "src/services/api"
const header = `// Generated from ${contractPath} by \`npm run generate\`. Do not edit.\n`
const limitKeywords = ["minLength", "maxLength", "maxItems", "pattern"]

/** Returns the limits of a schema or of its properties, if there are any. */
function collectLimits(schema: Schema, schemas: Schemas): object | undefined {
  const entries = schema.properties
    ? collectPropertyLimits(schema.properties, schemas)
    : Object.entries(schema).filter(([key]) => limitKeywords.includes(key))
  return entries.length > 0 ? Object.fromEntries(entries) : undefined
}

function collectPropertyLimits(properties: Schemas, schemas: Schemas) {
  return Object.entries(properties)
    .map(([name, property]) => {
      const referenceName = property.$ref?.split("/").at(-1) ?? ""
      return [name, collectLimits(schemas[referenceName] ?? property, schemas)]
    })
    .filter(([, limits]) => limits)
}

async function writeSource(fileName: string, source: string) {
  const filepath = `${outputDirectory}/${fileName}`
  const options = await resolveConfig(filepath)
  await writeFile(
    filepath,
    await format(header + source, { ...options, filepath })
  )
}

async function generateApi() {
  const endpoints = await generateEndpoints({
    schemaFile: contractPath,
    apiFile: "./baseApi",
    apiImport: "baseApi",
    exportName: "generatedApi",
    hooks: { queries: true, lazyQueries: true, mutations: true },
    useUnknown: true,
    // These return files. See fileEndpoints.ts and the AudioPlayer service.
    filterEndpoints: (name) =>
      !["streamAudio", "exportUserData"].includes(name),
  })
  await writeSource("endpoints.generated.ts", endpoints ?? "")

  const contract = parse(await readFile(contractPath, "utf8"))
  const schemas: Schemas = contract.components.schemas
  const limits = Object.fromEntries(collectPropertyLimits(schemas, schemas))
  await writeSource(
    "limits.generated.ts",
    `export const limits = ${JSON.stringify(limits)} as const`
  )
}

void generateApi()
