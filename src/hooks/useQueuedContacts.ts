import { createSelector } from "@reduxjs/toolkit"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { changeRemoved, selectChanges } from "store/syncQueue"

const selectContactChanges = createSelector([selectChanges], (changes) =>
  changes.filter((change) => change.kind === "contact")
)

/** Returns the new contacts that the server has not accepted yet. */
export function useQueuedContacts() {
  const dispatch = useAppDispatch()
  return {
    queuedContacts: useAppSelector(selectContactChanges),
    discardContact: (id: string) => void dispatch(changeRemoved(id)),
  }
}
