import type { ReactNode } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { Provider as StoreProvider } from "react-redux"

import type { Runtime } from "runtime"
import { CallControllerContext } from "services/call/CallControllerContext"
import { ServicesContext } from "services/device/ServicesContext"

type AppProvidersProps = { runtime: Runtime; children: ReactNode }

export function AppProviders({ runtime, children }: AppProvidersProps) {
  return (
    <ServicesContext value={runtime.services}>
      <StoreProvider store={runtime.store}>
        <CallControllerContext value={runtime.callController}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>{children}</KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </CallControllerContext>
      </StoreProvider>
    </ServicesContext>
  )
}
