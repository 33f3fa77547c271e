import type { Contact, ContactPage, ListContactsApiArg } from "services/api"
import type { ResponseCache } from "./responseCache"

const contactKeyPattern = /^\/contacts(\/[^/]+)?\?/

/** Returns the newest copy of each contact in a cached list or detail. */
function indexCachedContacts(cache: ResponseCache): Map<string, Contact> {
  const contacts = cache
    .listKeys()
    .filter((key) => contactKeyPattern.test(key))
    .flatMap((key) => {
      const entry = cache.readEntry(key) as ContactPage | Contact | undefined
      return entry && "items" in entry ? entry.items : (entry ?? [])
    })
  return new Map(contacts.map((contact) => [contact.id, contact]))
}

function matchesQuery(
  { name, company = "", phoneE164 }: Contact,
  query: string
) {
  const isNumber = /^[\d\s()+.-]*\d[\d\s()+.-]*$/.test(query)
  return (
    `${name}\n${company}`.toLowerCase().includes(query.toLowerCase()) ||
    (isNumber && phoneE164.includes(query.replace(/\D/g, "")))
  )
}

export function findCachedContact(cache: ResponseCache, contactId: string) {
  return indexCachedContacts(cache).get(contactId)
}

export function searchCachedContacts(
  cache: ResponseCache,
  { query = "", phoneE164 }: ListContactsApiArg
): Contact[] {
  return [...indexCachedContacts(cache).values()]
    .filter((contact) => matchesQuery(contact, query))
    .filter((contact) => !phoneE164 || contact.phoneE164 === phoneE164)
    .sort((first, second) => first.name.localeCompare(second.name))
}
