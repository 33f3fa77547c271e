import { NavigationContainer } from "@react-navigation/native"
import { act, render } from "@testing-library/react-native"
import type { ReactElement } from "react"

import { App } from "App"
import { AppProviders } from "components/AppProviders/AppProviders"
import { ToastProvider } from "components/Toast/ToastProvider"
import { navigationRef } from "navigation/navigationRef"

import { tabNames, type ParamList } from "./screenNames"
import { startRuntime, type RuntimeOptions } from "./startRuntime"

/** Runs the fake timers and the promises that they release, inside `act`. */
export async function advanceTime(durationMs = 100) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute()
  return { name: route?.name, params: route?.params }
}

/** Renders the whole app on fakes, as it is after a launch. */
export async function renderApp(options?: RuntimeOptions) {
  const runtime = await startRuntime(options)
  render(<App services={runtime.services} />)
  await advanceTime(0)
  await advanceTime()
  return runtime
}

/** Renders the whole app on fakes, and navigates to a screen or a tab. */
export async function renderScreen<Name extends keyof ParamList>(
  name: Name,
  { params, ...options }: RuntimeOptions & { params?: ParamList[Name] } = {}
) {
  const runtime = await renderApp(options)
  const payload = tabNames.includes(name)
    ? { name: "Tabs", params: { screen: name, params } }
    : { name, params }
  act(() => navigationRef.dispatch({ type: "NAVIGATE", payload }))
  await advanceTime()
  return runtime
}

/** Renders one component inside the app's providers, with no navigator. */
export async function renderComponent(
  element: ReactElement,
  options?: RuntimeOptions
) {
  const runtime = await startRuntime(options)
  render(
    <AppProviders runtime={runtime}>
      <ToastProvider>
        <NavigationContainer>{element}</NavigationContainer>
      </ToastProvider>
    </AppProviders>
  )
  await advanceTime()
  return runtime
}
