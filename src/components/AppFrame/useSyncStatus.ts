import { useTranslation } from "react-i18next"

import { useIsOnline } from "hooks/useIsOnline"
import { selectIsServerReachable } from "store/connection"
import { useAppSelector } from "store/hooks"
import { selectChanges, type QueuedChange } from "store/syncQueue"

export type SyncStatus = { message: string; failedChange?: QueuedChange }

/** Returns undefined while the app is connected and nothing has failed. */
export function useSyncStatus(): SyncStatus | undefined {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const isServerReachable = useAppSelector(selectIsServerReachable)
  const changes = useAppSelector(selectChanges)
  const failedChanges = changes.filter(({ status }) => status !== "pending")
  const pendingCount = changes.length - failedChanges.length

  if (!isOnline || !isServerReachable) {
    const message =
      pendingCount > 0
        ? t("offline.offlineWithChanges", { count: pendingCount })
        : t(isOnline ? "offline.unreachable" : "offline.offline")
    return { message }
  }
  if (failedChanges.length > 0) {
    return {
      message: t("offline.syncFailed", { count: failedChanges.length }),
      failedChange: failedChanges[0],
    }
  }
  return undefined
}
