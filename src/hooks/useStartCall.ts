import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { useToast } from "components/Toast/useToast"
import { getErrorText } from "services/api/errors"
import { useCallController } from "services/call/CallControllerContext"
import { useServices } from "services/device/ServicesContext"
import {
  selectActiveCallId,
  selectIsCallStarting,
  type CallTarget,
} from "store/activeCall"
import { useAppSelector } from "store/hooks"

import { useIsOnline } from "./useIsOnline"
import { useMicrophonePermission } from "./useMicrophonePermission"
import { useSignedInUser } from "./useSignedInUser"

/** Places a call and opens Active Call, or tells the user why it cannot. */
export function useStartCall() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showToast, showErrorToast } = useToast()
  const { notifications } = useServices()
  const callController = useCallController()
  const microphone = useMicrophonePermission()
  const { needsEmailVerification } = useSignedInUser()
  const isOnline = useIsOnline()
  const isStarting = useAppSelector(selectIsCallStarting)
  const activeCallId = useAppSelector(selectActiveCallId)

  async function checkPreconditions() {
    if (activeCallId) {
      showErrorToast(t("errors.call_already_active"))
    } else if (!isOnline) {
      showErrorToast(t("errors.offline"))
    } else if (needsEmailVerification) {
      showToast(t("activeCall.start.verifyEmail"))
      navigation.navigate("VerifyEmail")
    } else if ((await microphone.requestPermission()) !== "granted") {
      showErrorToast(t("activeCall.start.microphoneDenied"))
      navigation.navigate("Tabs", { screen: "Keypad" }, { pop: true })
    } else {
      return true
    }
    return false
  }

  /** Resolves to true if the server accepted the call. It never rejects. */
  async function startCall(target: CallTarget): Promise<boolean> {
    try {
      if (!(await checkPreconditions())) {
        return false
      }
      await notifications.requestPermission()
      const call = await callController.startCall(target)
      if (call?.status === "active") {
        navigation.navigate("ActiveCall")
      } else if (call) {
        navigation.navigate("CallDetail", { callId: call.id })
      }
      return call !== undefined
    } catch (error) {
      showErrorToast(getErrorText(error))
      return false
    }
  }

  return { startCall, isStarting }
}
