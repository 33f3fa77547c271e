import { createContext } from "react"
import type { LayoutRectangle } from "react-native"

/** Scrolls the enclosing `ChipRow` so that the chip with `layout` is centered. */
export const ChipRowContext = createContext<
  ((layout: LayoutRectangle) => void) | null
>(null)
