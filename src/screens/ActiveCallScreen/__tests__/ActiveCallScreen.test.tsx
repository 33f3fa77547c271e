import { act, render, screen } from "@testing-library/react-native"

import { App } from "App"
import type { Call, Event } from "services/api"
import { createFakeCall } from "test/support/fakeCall"
import { holdResponse, refuseRequest } from "test/support/fakeServer"
import { buildContact } from "test/support/fixtures"
import { pressControl } from "test/support/formActions"
import {
  advanceTime,
  getCurrentRoute,
  renderApp,
} from "test/support/renderScreen"
import { startRuntime } from "test/support/startRuntime"

const contact = buildContact()

/** Mounts the app while a call is in progress, which opens Active Call. */
async function renderCall(fields?: Partial<Call>) {
  const { fakeCall, handlers } = createFakeCall({ contact, ...fields })
  const runtime = await startRuntime({ handlers })
  await runtime.callController.startCall(contact)
  render(<App services={runtime.services} />)
  await advanceTime(0)
  await advanceTime()

  async function sendEvent(event: Event) {
    act(() => runtime.server.sendEvent({ callId: fakeCall.call.id, ...event }))
    await advanceTime()
  }
  return { ...runtime, fakeCall, handlers, sendEvent }
}

const getTimeFromNow = (offsetSec: number) =>
  new Date(Date.now() + offsetSec * 1000).toISOString()

describe("status", () => {
  test("the timer counts from the answer", async () => {
    await renderCall({ answeredAt: getTimeFromNow(-340) })

    await advanceTime(1000)

    expect(screen.getByText("05:41")).toBeOnTheScreen()
  })

  test.each([
    ["off", "Not recording yet"],
    ["notice_playing", "Playing recording notice"],
    ["recording", "Recording · notice played"],
    ["discarded", "Not recording · discarded"],
  ] as const)(
    "recordingState %s shows as %s",
    async (recordingState, expected) => {
      await renderCall({ recordingState })

      expect(screen.getByText(expected)).toBeOnTheScreen()
    }
  )

  test("the time limit warning appears five minutes before the limit", async () => {
    await renderCall({ timeLimitAt: getTimeFromNow(302) })
    expect(screen.queryByText(/time limit/)).toBeNull()

    await advanceTime(2000)

    expect(screen.getByText(/time limit and ends in 5:00/)).toBeOnTheScreen()
  })

  test.each([
    ["the shares", () => screen.getByLabelText("Talk time: you 62%, Dana 38%")],
    [
      "the monologue cue",
      () => screen.getByText("You’ve been talking for 1:30. Try a question."),
    ],
  ])("a talk_time event shows %s", async (_, getElement) => {
    const { sendEvent } = await renderCall()

    await sendEvent({
      type: "talk_time",
      talkTime: {
        repMs: 124_000,
        contactMs: 76_000,
        monologueMs: 90_000,
        isLongMonologue: true,
      },
    })

    expect(getElement()).toBeOnTheScreen()
  })

  test("a network change shows Reconnecting", async () => {
    const { server, device } = await renderCall()
    server.setHandlers({ "POST /calls/:callId/media": holdResponse })

    act(() => device.setNetwork("cellular"))
    await advanceTime()

    expect(screen.getByText("Reconnecting…")).toBeOnTheScreen()
  })
})

describe("controls", () => {
  test("Mute disables the microphone", async () => {
    const { device } = await renderCall()

    await pressControl("Mute", "switch")

    expect(device.connections[0]?.setMuted).toHaveBeenCalledWith(true)
  })

  test("Speaker routes the audio to the speaker", async () => {
    const { services } = await renderCall()

    await pressControl("Speaker", "switch")

    expect(services.callAudio.setSpeakerOn).toHaveBeenCalledWith(true)
  })

  test("the keypad posts each digit in order", async () => {
    const { server } = await renderCall()

    for (const name of ["Keypad", "4", "Pound"]) {
      await pressControl(name)
    }

    const actual = server
      .getRequests("POST /calls/:callId/digits")
      .map(({ body }) => body)
    expect(actual).toEqual([{ digits: "4" }, { digits: "#" }])
  })

  test("a call to an extension plays the notice on a tap", async () => {
    await renderCall({ extension: "204", recordingState: "off" })

    await pressControl("Play notice and record")

    expect(screen.getByText("Playing recording notice")).toBeOnTheScreen()
  })

  test("Stop and discard turns the indicator off", async () => {
    await renderCall()

    for (const name of [
      "More",
      /Stop and discard recording/,
      "Stop and discard",
    ]) {
      await pressControl(name)
    }

    expect(screen.getByText("Not recording · discarded")).toBeOnTheScreen()
  })

  test("a failed discard leaves the indicator on", async () => {
    const { server } = await renderCall()
    server.setHandlers({
      "POST /calls/:callId/discard-recording": refuseRequest(
        503,
        "unavailable"
      ),
    })

    for (const name of [
      "More",
      /Stop and discard recording/,
      "Stop and discard",
    ]) {
      await pressControl(name)
    }

    expect(screen.getByText(/Ringside is unavailable/)).toBeOnTheScreen()
    expect(screen.getByText("Recording · notice played")).toBeOnTheScreen()
  })
})

describe("navigation", () => {
  test("Hang up leads to Call Detail", async () => {
    const { fakeCall } = await renderCall()

    await pressControl("Hang up")

    expect(getCurrentRoute()).toEqual({
      name: "CallDetail",
      params: { callId: fakeCall.call.id },
    })
  })

  test("the contact's hang-up leads to Call Detail", async () => {
    const { fakeCall, sendEvent } = await renderCall()

    fakeCall.endCall()
    await sendEvent({ type: "call_updated" })

    expect(getCurrentRoute().name).toBe("CallDetail")
  })

  test("the return bar shows the recording state", async () => {
    await renderCall()

    await pressControl("Minimize call")

    expect(screen.getByText("Recording")).toBeOnTheScreen()
  })

  test("the return bar reopens the call", async () => {
    await renderCall()
    await pressControl("Minimize call")

    await pressControl(/Return to call/)

    expect(getCurrentRoute().name).toBe("ActiveCall")
  })

  test("a minimized call that ends shows a toast and keeps the screen", async () => {
    const { fakeCall, sendEvent } = await renderCall()
    await pressControl("Minimize call")

    fakeCall.endCall()
    await sendEvent({ type: "call_updated" })

    expect(screen.getByText("Call ended")).toBeOnTheScreen()
    expect(getCurrentRoute().name).toBe("Calls")
  })

  test("a restart during the call returns to it", async () => {
    const { disk, handlers } = await renderCall()
    screen.unmount()

    await renderApp({ disk, handlers, user: null })

    expect(getCurrentRoute().name).toBe("ActiveCall")
  })

  test("a render error shows the recovery screen and keeps the call", async () => {
    const consoleError = jest.spyOn(console, "error").mockImplementation()
    const { server, device, sendEvent } = await renderCall()

    server.setHandlers({ "GET /calls": { items: [null] } })
    await sendEvent({ type: "connected" })

    expect(screen.getByText(/your call is still going/)).toBeOnTheScreen()
    expect(device.connections[0]?.close).not.toHaveBeenCalled()
    consoleError.mockRestore()
  })
})
