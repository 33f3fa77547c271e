import type { Call } from "services/api"
import { formatPhoneNumber } from "utils/formatPhoneNumber"

import { useRegion } from "./useRegion"

/** Returns the contact's name, or the number of a call without a contact. */
export function useCallName(call: Call): string {
  const region = useRegion()
  return call.contact?.name ?? formatPhoneNumber(call, region)
}
