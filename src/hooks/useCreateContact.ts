import { useCreateContactMutation, type ContactInput } from "services/api"
import { isNetworkError, toApiError, type ApiError } from "services/api/errors"
import { useServices } from "services/device/ServicesContext"
import { useAppStore } from "store/hooks"
import { contactQueued, selectIsQueueFull } from "store/syncQueue"

const queueFullError: ApiError = { code: "queue_full" }

/**
 * Returns a function that creates a contact, or queues it if no response
 * arrives. The function rejects with the ApiError of a refusal.
 */
export function useCreateContact() {
  const { ids } = useServices()
  const store = useAppStore()
  const [sendContact] = useCreateContactMutation()

  return async function createContact(input: ContactInput) {
    const newContact = { ...input, id: ids.createId() }
    const { error } = await sendContact({ newContact })
    if (!error) {
      return { id: newContact.id, isQueued: false }
    }
    if (!isNetworkError(toApiError(error))) {
      throw error
    }
    if (selectIsQueueFull(store.getState())) {
      throw queueFullError
    }
    store.dispatch(contactQueued(newContact))
    return { id: newContact.id, isQueued: true }
  }
}
