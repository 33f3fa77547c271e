import type { Device } from "services/api"
import { useServices } from "services/device/ServicesContext"
import { selectInstallationId } from "store/device"
import { useAppSelector } from "store/hooks"

/** Returns the `device` field of a sign-in request. */
export function useDevice(): Device {
  const { deviceInfo } = useServices()
  const installationId = useAppSelector(selectInstallationId)
  return { installationId, name: deviceInfo.getName() }
}
