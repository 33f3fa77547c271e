import { TrueSheetOverlay } from "@lodev09/react-native-true-sheet"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { useEffect, useMemo, useState, type ReactNode } from "react"
import { AccessibilityInfo } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { FadeIn } from "components/FadeIn/FadeIn"
import { Icon } from "components/Icon/Icon"
import { Text } from "components/Text/Text"
import { sizes, spacing } from "styles/theme"

import { styles } from "./styles"
import { ToastContext } from "./useToast"

const successDurationMs = 3000
const errorDurationMs = 6000

type Toast = { message: string; isError: boolean }

/** Shows one toast at a time under the header, where neither a keyboard nor a sheet covers it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets()
  const [toast, setToast] = useState<Toast>()
  const controls = useMemo(
    () => ({
      showToast: (message: string) => setToast({ message, isError: false }),
      showErrorToast: (message: string) => setToast({ message, isError: true }),
    }),
    []
  )

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(
      () => setToast(undefined),
      toast.isError ? errorDurationMs : successDurationMs
    )
    return () => clearTimeout(timer)
  }, [toast])

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <TrueSheetOverlay>
          <FadeIn
            key={toast.message}
            role="status"
            style={[
              styles.toast,
              { marginTop: top + sizes.header + spacing.xxl },
            ]}
          >
            <Icon
              glyph={toast.isError ? CircleAlert : CircleCheck}
              size={18}
              color={toast.isError ? "callCue" : "goodRange"}
            />
            <Text
              variant="smallStrong"
              color="textInverse"
              style={styles.message}
            >
              {toast.message}
            </Text>
          </FadeIn>
        </TrueSheetOverlay>
      )}
    </ToastContext>
  )
}
