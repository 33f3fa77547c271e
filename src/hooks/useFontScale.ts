import { useWindowDimensions } from "react-native"

import { fontScaleLimits } from "styles/theme"

/** The factor by which the phone's text size setting scales content text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, fontScaleLimits.content)
}
