import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"
import { BackHandler, Platform } from "react-native"

/** While the caller is mounted and focused, Android's back button calls `onBack` and keeps the screen. */
export function useAndroidBackButton(onBack: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          onBack()
          return true
        }
      )
      return () => subscription.remove()
    }, [onBack])
  )
}
