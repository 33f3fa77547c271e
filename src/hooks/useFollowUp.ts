import type { Analysis } from "services/api"
import { getErrorText } from "services/api/errors"
import { useAppDispatch, useAppSelector } from "store/hooks"
import {
  changeRemoved,
  followUpEdited,
  followUpRebased,
  selectFollowUpChange,
} from "store/syncQueue"
import { getFollowUpText } from "utils/followUp"

/** Returns a call's follow-up with the edit that this phone has queued. */
export function useFollowUp(callId: string, analysis: Analysis) {
  const dispatch = useAppDispatch()
  const change = useAppSelector((state) => selectFollowUpChange(state, callId))
  const storedText = getFollowUpText(analysis)

  return {
    text: change?.text ?? storedText,
    status: change?.status ?? ("synced" as const),
    errorText: change?.error && getErrorText(change.error),
    /** The text that was saved elsewhere, while `status` is `conflict`. */
    serverText: change?.serverText,

    /** `baseText` is the text that the editor opened with. */
    saveText(text: string, baseText = storedText) {
      dispatch(followUpEdited({ id: callId, text, baseText }))
    },
    /** Sends the local text again, over the server's. */
    keepLocalText() {
      const serverText = change?.serverText ?? storedText
      dispatch(followUpRebased({ id: callId, serverText }))
    },
    discardLocalText() {
      dispatch(changeRemoved(callId))
    },
  }
}
