import { useEffect } from "react"
import { AccessibilityInfo } from "react-native"

/**
 * Has the screen reader speak `message` when it appears or changes. Phones do
 * not announce `role="alert"`, and iOS has no live regions.
 */
export function useAnnouncement(message: string | false | undefined) {
  useEffect(() => {
    if (!message) return
    AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
