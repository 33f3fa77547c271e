// Either `"Name" <email>` or `Name <email>`, as mail apps copy a recipient.
const namedRecipient = /(?<![^\s,;])(?:"[^"]*"\s*|[^,;\n<>@"]*)<([^<>]*)>/g

/** Splits typed or pasted text into emails. */
export function splitEmails(text: string): string[] {
  return text
    .replace(namedRecipient, " $1 ")
    .split(/[\s,;]+/)
    .filter(Boolean)
}
