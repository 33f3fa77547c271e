import { useWindowDimensions } from "react-native"

const minRegularHeight = 700

/** True on a short phone or with large text, where illustrations must shrink. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < minRegularHeight
}
