import { api } from "services/api"
import { isTransientError, toApiError } from "services/api/errors"
import { refetchOptions, untrackedOptions } from "services/api/requestOptions"
import type { AppDispatch } from "store/createAppStore"
import {
  changeRejected,
  changeRemoved,
  followUpAttempted,
  followUpConflicted,
  followUpRebased,
  type ContactChange,
  type FollowUpChange,
  type QueuedChange,
} from "store/syncQueue"
import { getFollowUpText } from "utils/followUp"

const { createContact, updateFollowUp, getCall } = api.endpoints

async function sendContact(dispatch: AppDispatch, change: ContactChange) {
  await dispatch(
    createContact.initiate({ newContact: change.contact }, untrackedOptions)
  ).unwrap()
  dispatch(changeRemoved(change.id))
}

/** Refetches the call, which also brings its cached copy up to date. */
async function fetchServerText(dispatch: AppDispatch, callId: string) {
  // A request in flight can predate the edit, and would be joined.
  await dispatch(api.util.getRunningQueryThunk("getCall", { callId }))
  const { analysis } = await dispatch(
    getCall.initiate({ callId }, refetchOptions)
  ).unwrap()
  return analysis ? getFollowUpText(analysis) : ""
}

async function sendFollowUp(dispatch: AppDispatch, change: FollowUpChange) {
  const { id, text, baseText, unconfirmedTexts } = change
  dispatch(followUpAttempted({ id, text }))
  const { error } = await dispatch(
    updateFollowUp.initiate(
      { callId: id, followUpInput: { text, baseText } },
      untrackedOptions
    )
  )
  if (error && toApiError(error).code !== "follow_up_conflict") {
    throw error
  }

  const serverText = await fetchServerText(dispatch, id)
  const isOwnText = [text, ...unconfirmedTexts].includes(serverText)
  if (serverText === baseText && serverText !== text) {
    // The cache answered the refetch. Without the queued edit, the call would
    // show its earlier text.
    throw { code: "offline" }
  }
  if (!error || isOwnText) {
    dispatch(followUpRebased({ id, serverText: error ? serverText : text }))
  } else {
    dispatch(followUpConflicted({ id, serverText }))
  }
}

/** Sends one change. Resolves to false if it must be sent again later. */
export async function sendChange(
  dispatch: AppDispatch,
  change: QueuedChange
): Promise<boolean> {
  try {
    await (change.kind === "contact"
      ? sendContact(dispatch, change)
      : sendFollowUp(dispatch, change))
  } catch (thrown) {
    const error = toApiError(thrown)
    if (isTransientError(error)) {
      return false
    }
    dispatch(changeRejected({ id: change.id, error }))
  }
  return true
}
