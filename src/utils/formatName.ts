function splitWords(name: string): string[] {
  return name.trim().split(/\s+/)
}

/** The first letters of the first and last word; empty if no word starts with a letter. */
export function getInitials(name: string): string {
  const [first = "", ...rest] = splitWords(name).flatMap(
    (word) => word.match(/^\p{L}/u) ?? []
  )
  return (first + (rest.at(-1) ?? "")).toUpperCase()
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name
}
