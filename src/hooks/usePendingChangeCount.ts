import { useAppSelector } from "store/hooks"
import { selectChanges } from "store/syncQueue"

/** Counts the changes that only this phone holds, rejected ones included. */
export function usePendingChangeCount(): number {
  return useAppSelector(selectChanges).length
}
