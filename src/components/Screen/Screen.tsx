import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { useContext, type ReactNode } from "react"
import { ScrollView, View, type StyleProp, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { spacing } from "styles/theme"

import { styles } from "./styles"

type ScreenProps = {
  header?: ReactNode
  /** Pinned under the content, in a bar with gutters and an upward shadow. */
  footer?: ReactNode
  children: ReactNode
}

/** The frame of a screen. It keeps the content inside the safe area and adds no gutters. */
export function Screen({ header, footer, children }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets()
  const bottom = useBottomInset()

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
        !footer && { paddingBottom: bottom },
      ]}
    >
      {header}
      <View style={styles.content}>{children}</View>
      {!!footer && (
        <View
          style={[
            styles.footer,
            { paddingBottom: Math.max(bottom, spacing.md) },
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  )
}

/** The bottom safe area inset, or 0 where the tab bar already covers it. */
function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined
  const { bottom } = useSafeAreaInsets()
  return isInTab ? 0 : bottom
}

type ScrollContentProps = { children: ReactNode; style?: StyleProp<ViewStyle> }

/** Scrolling content with gutters. */
export function ScrollContent({ children, style }: ScrollContentProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, style]}
    >
      {children}
    </ScrollView>
  )
}
