import { selectIsOnline } from "store/connection"
import { useAppSelector } from "store/hooks"

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline)
}
