export type Bundle = {
  code: string
  /** The bundled files, relative to the project root, with forward slashes. */
  sourcePaths: string[]
}

const maxBundleBytes = 4_500_000

const forbiddenPathPattern =
  /^(dev|test)\/|\/__tests__\/|node_modules\/react-native-web\//

// The test logins of server/dev/seed, and the routes of the development server.
const forbiddenTextPattern = /ringside-dev|(rep|lead)@example\.com|\/dev\/mails/

/** Returns one message for each reason why `bundle` must not be released. */
export function findBundleViolations({ code, sourcePaths }: Bundle): string[] {
  const violations = sourcePaths
    .filter((path) => forbiddenPathPattern.test(path))
    .map((path) => `contains the development module ${path}`)

  const [forbiddenText] = forbiddenTextPattern.exec(code) ?? []
  if (forbiddenText) {
    violations.push(`contains the development value "${forbiddenText}"`)
  }

  const sizeBytes = Buffer.byteLength(code)
  if (sizeBytes > maxBundleBytes) {
    violations.push(`has ${sizeBytes} bytes; the limit is ${maxBundleBytes}`)
  }
  return violations
}
