/** Returns the unaccented initial of `name`, "#" for a digit or symbol, and "" for no name. */
export function getSectionLetter(name: string): string {
  const [initial = ""] = name.normalize("NFD").toUpperCase()
  return initial === "" || /\p{L}/u.test(initial) ? initial : "#"
}
