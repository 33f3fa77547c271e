import { useCallback, useRef, useState, type ReactNode } from "react"
import {
  ScrollView,
  type LayoutRectangle,
  type StyleProp,
  type ViewStyle,
} from "react-native"

import { ChipRowContext } from "./ChipRowContext"
import { styles } from "./styles"

type ChipRowProps = {
  children: ReactNode
  /** Set inside a container with gutters, so that chips scroll to the screen's edges. */
  isInGutter?: boolean
  style?: StyleProp<ViewStyle>
}

/** A scrolling row of `Chip`s that keeps the selected one in view. */
export function ChipRow({ children, isInGutter = false, style }: ChipRowProps) {
  const scrollRef = useRef<ScrollView>(null)
  const [rowWidth, setRowWidth] = useState(0)
  const centerChip = useCallback(
    ({ x, width }: LayoutRectangle) =>
      scrollRef.current?.scrollTo({
        x: Math.max(x + (width - rowWidth) / 2, 0),
        animated: false,
      }),
    [rowWidth]
  )

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInGutter && styles.inGutter, style]}
      contentContainerStyle={styles.content}
    >
      <ChipRowContext value={centerChip}>{children}</ChipRowContext>
    </ScrollView>
  )
}
