import { useNavigation } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { useToast } from "components/Toast/useToast"
import { useIsOnline } from "hooks/useIsOnline"
import { useLiveUpdates } from "hooks/useLiveUpdates"
import { navigationRef } from "navigation/navigationRef"
import { useCallController } from "services/call/CallControllerContext"
import { useServices } from "services/device/ServicesContext"
import { selectActiveCallId } from "store/activeCall"
import { addAppListener, useAppStore } from "store/hooks"

/** Opens Active Call whenever a call comes to exist without a tap on Call. */
function useReturnToCall() {
  const navigation = useNavigation()
  const store = useAppStore()
  const callController = useCallController()
  const isOnline = useIsOnline()

  const openActiveCall = useEffectEvent(() => {
    if (selectActiveCallId(store.getState())) {
      navigation.navigate("ActiveCall", undefined, { pop: true })
    }
  })

  // The views were recreated during a call.
  useEffect(() => openActiveCall(), [])

  // The process was restarted during a call. If the call cannot be resumed,
  // the server ends it and the Calls list shows that.
  useEffect(() => {
    if (isOnline && !selectActiveCallId(store.getState())) {
      callController.resumeCall().then(openActiveCall, () => {})
    }
  }, [callController, store, isOnline])
}

/** Active Call shows the end of a call by itself. Any other screen gets a toast. */
function useCallEndedToast() {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { dispatch } = useAppStore()

  const handleCallEnd = useEffectEvent(() => {
    if (navigationRef.getCurrentRoute()?.name !== "ActiveCall") {
      showToast(t("activeCall.ended"))
    }
  })

  useEffect(
    () =>
      dispatch(
        addAppListener({
          predicate: (_, state, previousState) =>
            !selectActiveCallId(state) && !!selectActiveCallId(previousState),
          effect: () => handleCallEnd(),
        })
      ),
    [dispatch]
  )
}

function useNotificationTaps() {
  const navigation = useNavigation()
  const { notifications } = useServices()

  useEffect(
    () =>
      notifications.subscribeToTaps((callId) =>
        navigation.navigate("CallDetail", { callId })
      ),
    [navigation, notifications]
  )
}

export function SignedInEffects() {
  useLiveUpdates()
  useReturnToCall()
  useCallEndedToast()
  useNotificationTaps()
  return null
}
