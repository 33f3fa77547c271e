import { AppState } from "react-native"

import { nativeAppLifecycle } from "services/device/appLifecycle"

test.each([
  ["active", 1],
  ["inactive", 0],
  ["background", 0],
] as const)("subscribeToResume reports %s %d times", (state, expectedCount) => {
  const listener = jest.fn()
  nativeAppLifecycle.subscribeToResume(listener)
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!

  emitState(state)

  expect(listener).toHaveBeenCalledTimes(expectedCount)
})
