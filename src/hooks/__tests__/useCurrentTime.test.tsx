import { act, screen } from "@testing-library/react-native"
import { Text } from "react-native"

import { api } from "services/api"
import { renderComponent } from "test/support/renderScreen"

import { useCurrentTime } from "../useCurrentTime"

function Clock() {
  return <Text>{new Date(useCurrentTime()).toISOString()}</Text>
}

test.each([
  [0, "2026-01-05T15:00:30"],
  [600_000, "2026-01-05T15:10"],
  [-600_000, "2026-01-05T14:50"],
])(
  "useCurrentTime follows a server clock that is %i ms ahead",
  async (offsetMs, expected) => {
    jest.setSystemTime(new Date("2026-01-05T15:00:30Z"))
    const { server, store } = await renderComponent(<Clock />)
    server.setClockOffset(offsetMs)

    await act(() => store.dispatch(api.endpoints.getUser.initiate()))

    expect(screen.getByText(expected, { exact: false })).toBeOnTheScreen()
  }
)
