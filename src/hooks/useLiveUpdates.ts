import { useEffect, useState } from "react"
import { api, useGetUserQuery } from "services/api"
import { refetchOptions } from "services/api/requestOptions"
import { useServices } from "services/device/ServicesContext"
import { openEventStream } from "services/events/eventStream"
import { selectAccessToken } from "store/auth"
import {
  eventReceived,
  selectIsOnline,
  selectNetworkType,
} from "store/connection"
import type { AppStore } from "store/createAppStore"
import { useAppSelector, useAppStore } from "store/hooks"

/**
 * A refused WebSocket handshake reports no status, so an HTTP request goes
 * first, which renews an expired token.
 */
async function fetchAccessToken(store: AppStore) {
  const { isSuccess } = await store.dispatch(
    api.endpoints.getUser.initiate(undefined, refetchOptions)
  )
  return isSuccess ? selectAccessToken(store.getState()) : undefined
}

/** Dispatches the server's events. Mount it once, while a user is signed in. */
export function useLiveUpdates() {
  const services = useServices()
  const store = useAppStore()
  const isOnline = useAppSelector(selectIsOnline)
  const networkType = useAppSelector(selectNetworkType)
  const [resumeCount, setResumeCount] = useState(0)

  // This subscription refetches the stored user when its tag is invalidated.
  useGetUserQuery()

  useEffect(
    () =>
      services.appLifecycle.subscribeToResume(() =>
        setResumeCount((count) => count + 1)
      ),
    [services]
  )

  // A socket dies silently when the app is suspended or the network changes.
  useEffect(() => {
    if (isOnline) {
      return openEventStream({
        services,
        fetchAccessToken: () => fetchAccessToken(store),
        onEvent: (event) => store.dispatch(eventReceived(event)),
      })
    }
  }, [services, store, isOnline, networkType, resumeCount])
}
