import { useServices } from "services/device/ServicesContext"
import { microphoneChecked, selectMicrophoneStatus } from "store/device"
import { useAppDispatch, useAppSelector } from "store/hooks"

/** `status` is checked again whenever the app returns to the foreground. */
export function useMicrophonePermission() {
  const { microphone } = useServices()
  const dispatch = useAppDispatch()
  const status = useAppSelector(selectMicrophoneStatus)

  async function requestPermission() {
    const newStatus = await microphone.requestPermission()
    dispatch(microphoneChecked(newStatus))
    return newStatus
  }

  /** Asks first, because Android can show its prompt again after a refusal. */
  async function openSettings() {
    if ((await requestPermission()) !== "granted") {
      await microphone.openSettings()
    }
  }

  return { status, requestPermission, openSettings }
}
