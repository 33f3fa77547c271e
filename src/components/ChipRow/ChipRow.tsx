import type { ReactNode } from "react"
import { ScrollView, type StyleProp, type ViewStyle } from "react-native"

import { styles } from "./styles"

type ChipRowProps = {
  children: ReactNode
  /** Set inside a container with gutters, so that chips scroll to the screen's edges. */
  isInGutter?: boolean
  style?: StyleProp<ViewStyle>
}

export function ChipRow({ children, isInGutter = false, style }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInGutter && styles.inGutter, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  )
}
