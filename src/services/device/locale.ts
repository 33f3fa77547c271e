import { getCountry, getTimeZone } from "react-native-localize"

export type Locale = {
  /** Returns an ISO 3166-1 alpha-2 code. */
  getRegion(): string
  /** Returns an IANA name. */
  getTimeZone(): string
}

export const nativeLocale: Locale = { getRegion: getCountry, getTimeZone }
