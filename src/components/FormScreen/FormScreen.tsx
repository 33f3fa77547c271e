import { useState, type ReactNode } from "react"
import { View, type StyleProp, type ViewStyle } from "react-native"
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Screen } from "components/Screen/Screen"
import { spacing } from "styles/theme"

import { styles } from "./styles"

type FormScreenProps = {
  header?: ReactNode
  /** The submit button, which stays above the keyboard. */
  footer?: ReactNode
  children: ReactNode
  /** The height of inline controls under the focused field that must stay above the keyboard. */
  keyboardClearance?: number
  contentStyle?: StyleProp<ViewStyle>
}

/** A scrolling screen that keeps the focused field and the footer clear of the keyboard. */
export function FormScreen({
  header,
  footer,
  children,
  keyboardClearance = 0,
  contentStyle,
}: FormScreenProps) {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <Screen header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + keyboardClearance + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
            style={styles.footer}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </Screen>
  )
}
