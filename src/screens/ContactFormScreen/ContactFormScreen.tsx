import { useState } from "react"
import { useTranslation } from "react-i18next"

import { QueryView } from "components/QueryView/QueryView"
import { Screen } from "components/Screen/Screen"
import { SkeletonRows } from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useQueuedContacts } from "hooks/useQueuedContacts"
import type { StackScreenProps } from "navigation/routes"
import { useGetContactQuery } from "services/api"

import { ContactForm } from "./components/ContactForm"

export function ContactFormScreen({ route }: StackScreenProps<"ContactForm">) {
  const { contactId, callId, phoneE164, extension } = route.params ?? {}
  const { queuedContacts } = useQueuedContacts()
  // Read once, because saving removes the contact from the queue.
  const [rejectedContact] = useState(
    () => queuedContacts.find(({ id }) => id === contactId)?.contact
  )

  if (rejectedContact) {
    return (
      <ContactForm
        initialFields={rejectedContact}
        target={{ rejectedId: rejectedContact.id }}
      />
    )
  }
  if (contactId) {
    return <SavedContactForm contactId={contactId} />
  }
  return (
    <ContactForm initialFields={{ phoneE164, extension }} target={{ callId }} />
  )
}

function SavedContactForm({ contactId }: { contactId: string }) {
  const { t } = useTranslation()
  const query = useGetContactQuery({ contactId })
  const contact = query.currentData

  return contact ? (
    <ContactForm initialFields={contact} target={{ contact }} />
  ) : (
    <Screen header={<StackHeader title={t("contacts.form.editTitle")} />}>
      <QueryView
        query={query}
        skeleton={<SkeletonRows rowCount={6} hasAvatar={false} />}
      >
        {() => null}
      </QueryView>
    </Screen>
  )
}
