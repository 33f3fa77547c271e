import type { Call } from "services/api"
import { formatPhoneNumber } from "utils/formatPhoneNumber"

import { useRegion } from "./useRegion"

/** Returns the contact's name, or the number of a call without a contact, or "" without a call. */
export function useCallName(call: Call | undefined): string {
  const region = useRegion()
  if (!call) return ""
  return call.contact?.name ?? formatPhoneNumber(call, region)
}
