import { isSupportedCountry, type CountryCode } from "libphonenumber-js"
import { useServices } from "services/device/ServicesContext"
import { selectUser } from "store/auth"
import { useAppSelector } from "store/hooks"

/** Returns the region of national numbers: the user's, or else the phone's. */
export function useRegion(): CountryCode {
  const { locale } = useServices()
  const userRegion = useAppSelector((state) => selectUser(state)?.region)
  const region = userRegion ?? locale.getRegion()
  // A locale can name a region with no numbering plan, such as 419.
  return isSupportedCountry(region) ? region : "US"
}
