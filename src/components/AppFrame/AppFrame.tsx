import { useMemo, useSyncExternalStore, type ReactNode } from "react"
import { View } from "react-native"
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from "react-native-safe-area-context"

import { navigationRef } from "navigation/navigationRef"
import { selectActiveCallId } from "store/activeCall"
import { selectUser } from "store/auth"
import { useAppSelector } from "store/hooks"

import { ReturnToCallBar } from "./components/ReturnToCallBar"
import { SignedInEffects } from "./components/SignedInEffects"
import { SyncBanner } from "./components/SyncBanner"
import { styles } from "./styles"
import { useSyncStatus } from "./useSyncStatus"

const subscribeToRoute = (listener: () => void) =>
  navigationRef.addListener("state", listener)

const getIsOnActiveCall = () =>
  navigationRef.isReady() &&
  navigationRef.getCurrentRoute()?.name === "ActiveCall"

/** Surrounds the navigator with the bars and effects that every screen shares. */
export function AppFrame({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets()
  const isOnboarded = useAppSelector(
    (state) => !!selectUser(state)?.consentAcceptedAt
  )
  const activeCallId = useAppSelector(selectActiveCallId)
  const isOnActiveCall = useSyncExternalStore(
    subscribeToRoute,
    getIsOnActiveCall
  )
  const syncStatus = useSyncStatus()

  const hasCallBar = !!activeCallId && !isOnActiveCall
  const hasBanner = isOnboarded && !!syncStatus && !isOnActiveCall

  // The topmost bar covers the status bar, so the screens must not pad for it.
  const screenInsets = useMemo(
    () => (hasCallBar || hasBanner ? { ...insets, top: 0 } : insets),
    [hasCallBar, hasBanner, insets]
  )

  return (
    <View style={styles.frame}>
      {hasCallBar && <ReturnToCallBar topInset={insets.top} />}
      {hasBanner && (
        <SyncBanner
          status={syncStatus}
          topInset={hasCallBar ? 0 : insets.top}
        />
      )}
      <SafeAreaInsetsContext value={screenInsets}>
        {children}
      </SafeAreaInsetsContext>
      {/* After the navigator, so that it is ready when these effects run. */}
      {isOnboarded && <SignedInEffects />}
    </View>
  )
}
