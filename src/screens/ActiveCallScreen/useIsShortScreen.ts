import { useWindowDimensions } from "react-native"

const shortScreenHeight = 700

/** True where the full-size avatar and buttons would push out the talk meter. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < shortScreenHeight
}
