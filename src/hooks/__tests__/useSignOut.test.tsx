import { act, fireEvent, screen } from "@testing-library/react-native"
import { Button } from "react-native"

import { createFakeCall } from "test/support/fakeCall"
import { advanceTime, renderComponent } from "test/support/renderScreen"

import { useSignOut } from "../useSignOut"

function SignOutButton() {
  return <Button title="Sign out" onPress={useSignOut().signOut} />
}

test("signOut hangs up the call in progress", async () => {
  const { fakeCall, handlers } = createFakeCall()
  const { callController } = await renderComponent(<SignOutButton />, {
    handlers,
  })
  await act(() => callController.startCall({ phoneE164: "+14155550132" }))

  fireEvent.press(screen.getByRole("button"))
  await advanceTime()

  expect(fakeCall.isActive).toBe(false)
})
