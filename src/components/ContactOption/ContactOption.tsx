import type { ReactNode } from "react"

import { Avatar } from "components/Avatar/Avatar"
import { ListRow } from "components/ListRow/ListRow"
import { useRegion } from "hooks/useRegion"
import type { Contact } from "services/api"
import { formatPhoneNumber } from "utils/formatPhoneNumber"
import { joinDetails } from "utils/joinDetails"

type ContactOptionProps = {
  contact: Contact
  trailing: ReactNode
  onSelect: (contact: Contact) => void
}

/** A contact in a list from which the user picks one. */
export function ContactOption({
  contact,
  trailing,
  onSelect,
}: ContactOptionProps) {
  const region = useRegion()

  return (
    <ListRow
      title={contact.name}
      subtitle={joinDetails(
        contact.company,
        formatPhoneNumber(contact, region)
      )}
      leading={<Avatar name={contact.name} />}
      trailing={trailing}
      onPress={() => onSelect(contact)}
    />
  )
}
