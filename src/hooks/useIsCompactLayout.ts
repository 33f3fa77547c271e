import { useWindowDimensions } from "react-native"

const minRegularWidth = 350

/** True on a narrow phone or with large text, where a row holds fewer parts. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < minRegularWidth
}
