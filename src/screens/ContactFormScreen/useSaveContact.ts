import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useToast } from "components/Toast/useToast"
import { useCreateContact } from "hooks/useCreateContact"
import { useQueuedContacts } from "hooks/useQueuedContacts"
import {
  useBlockNumberMutation,
  useSetCallContactMutation,
  useUnblockNumberMutation,
  useUpdateContactMutation,
  type Contact,
  type ContactInput,
} from "services/api"

export type SaveTarget = {
  /** The saved contact to update. Without it, a contact is created. */
  contact?: Contact
  /** The call to link the new contact to. */
  callId?: string
  /** The rejected queue entry that the new contact replaces. */
  rejectedId?: string
}

/** `detailId` is set when the user should see the contact's own screen next. */
export type SaveResult = { detailId?: string }

/** Returns a function that saves a contact, or rejects with an ApiError. */
export function useSaveContact({ contact, callId, rejectedId }: SaveTarget) {
  const { t } = useTranslation()
  const { showToast, showErrorToast } = useToast()
  const createContact = useCreateContact()
  const { discardContact } = useQueuedContacts()
  const [updateContact] = useUpdateContactMutation()
  const [setCallContact] = useSetCallContactMutation()
  const [blockNumber] = useBlockNumberMutation()
  const [unblockNumber] = useUnblockNumberMutation()
  // Only the block that the form opened with can be cleared by it.
  const [blockedE164] = useState(
    contact?.doNotCall ? contact.phoneE164 : undefined
  )

  async function saveNewContact(input: ContactInput): Promise<SaveResult> {
    const { id: contactId, isQueued } = await createContact(input)
    if (rejectedId) discardContact(rejectedId)
    if (!callId) {
      showToast(t(isQueued ? "contacts.form.queued" : "contacts.form.saved"))
      return isQueued ? {} : { detailId: contactId }
    }
    if (
      isQueued ||
      (await setCallContact({ callId, callContactInput: { contactId } })).error
    ) {
      showErrorToast(t("contacts.form.notLinked"))
    } else {
      showToast(t("contacts.form.saved"))
    }
    return {}
  }

  return async function saveContact(
    input: ContactInput,
    doNotCall: boolean
  ): Promise<SaveResult> {
    // Blocking comes first and unblocking last, so a failure never leaves the number callable.
    if (doNotCall && input.phoneE164 !== blockedE164) {
      await blockNumber({
        blockedNumber: { phoneE164: input.phoneE164 },
      }).unwrap()
    }
    if (!contact) return saveNewContact(input)

    await updateContact({ contactId: contact.id, contactInput: input }).unwrap()
    if (!doNotCall && input.phoneE164 === blockedE164) {
      await unblockNumber({ phoneE164: blockedE164 }).unwrap()
    }
    showToast(t("contacts.form.saved"))
    return {}
  }
}
