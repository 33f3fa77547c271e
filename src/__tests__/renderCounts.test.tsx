import { act } from "@testing-library/react-native"
import { Profiler, type ReactNode } from "react"

import * as textModule from "components/Text/Text"
import { navigationRef } from "navigation/navigationRef"
import type { Call } from "services/api"
import { buildReadyDetail } from "test/support/callFixtures"
import { createFakeCall } from "test/support/fakeCall"
import { pressControl } from "test/support/formActions"
import { renderCallDetail } from "test/support/renderCallDetail"
import { advanceTime, renderApp } from "test/support/renderScreen"

const { Text } = textModule

/** The children of each Text that has rendered, anywhere in the app. */
let renderedTexts: ReactNode[] = []

beforeAll(() => {
  jest.spyOn(textModule, "Text").mockImplementation((props) => (
    <Profiler id="Text" onRender={() => renderedTexts.push(props.children)}>
      <Text {...props} />
    </Profiler>
  ))
})

async function renderActiveCall(fields?: Partial<Call>) {
  const { fakeCall, handlers } = createFakeCall(fields)
  const { callController, server } = await renderApp({ handlers })
  await act(() => callController.startCall({ phoneE164: "+14155550132" }))
  act(() => navigationRef.navigate("ActiveCall"))
  await advanceTime(3000)
  return { server, callId: fakeCall.call.id }
}

test("three timer ticks and a poll of the call render only the timer", async () => {
  await renderActiveCall()
  renderedTexts = []

  await advanceTime(1000)
  await advanceTime(1000)
  await advanceTime(1000)

  expect(renderedTexts).toEqual(["00:04", "00:05", "00:06"])
})

test("a timer tick does not render the notice of a call to an extension", async () => {
  await renderActiveCall({ extension: "204", recordingState: "off" })
  renderedTexts = []

  await advanceTime(1000)

  expect(renderedTexts).toEqual(["00:04"])
})

test("a talk time event renders only the meter", async () => {
  const { server, callId } = await renderActiveCall()
  const talkTime = {
    repMs: 3000,
    contactMs: 1000,
    monologueMs: 0,
    isLongMonologue: false,
  }
  renderedTexts = []

  act(() => server.sendEvent({ type: "talk_time", callId, talkTime }))

  expect(renderedTexts).toEqual(["You 75%", "Contact 25%"])
})

test("a player tick inside one segment renders only the seek bar", async () => {
  const { device } = await renderCallDetail(buildReadyDetail(), {
    startMs: 341_000,
  })
  await pressControl("Play recording")
  act(() => device.player.props?.onLoad())
  renderedTexts = []

  act(() => device.player.props?.onProgress(343_000))

  expect(renderedTexts).toEqual(["5:43", "12:36"])
})
