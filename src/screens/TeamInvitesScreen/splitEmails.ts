/** Splits typed or pasted text into emails. Of `Name <email>` it keeps the email. */
export function splitEmails(text: string): string[] {
  return text
    .replace(/(?:"[^"]*"|[^,;\n<>@"])*<([^<>]*)>/g, " $1 ")
    .split(/[\s,;]+/)
    .filter(Boolean)
}
