import { fireEvent, screen } from "@testing-library/react-native"

import { advanceTime } from "./renderScreen"

/** Types each value into the field that has its key as the label. */
export function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value)
  }
}

/** Presses a control, and runs the requests and navigation that follow. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}
