import "locales"
import { useEffect, useState } from "react"

import { AppProviders } from "components/AppProviders/AppProviders"
import { ErrorBoundary } from "components/ErrorBoundary/ErrorBoundary"
import { RootNavigator } from "navigation/RootNavigator"
import { LaunchErrorScreen } from "screens/LaunchErrorScreen/LaunchErrorScreen"
import { RecoveryScreen } from "screens/RecoveryScreen/RecoveryScreen"
import type { Services } from "services/device/services"

import { loadRuntime, type Runtime } from "./runtime"

export function App({ services }: { services: Services }) {
  const [runtime, setRuntime] = useState<Runtime>()
  const [hasLaunchFailed, setHasLaunchFailed] = useState(false)
  useEffect(() => {
    if (!hasLaunchFailed) {
      loadRuntime(services).then(setRuntime, () => setHasLaunchFailed(true))
    }
  }, [services, hasLaunchFailed])

  if (hasLaunchFailed) {
    return <LaunchErrorScreen onRetry={() => setHasLaunchFailed(false)} />
  }
  if (!runtime) {
    return null
  }
  return (
    <AppProviders runtime={runtime}>
      <ErrorBoundary Fallback={RecoveryScreen}>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  )
}
