import type { Call } from "services/api"
import { selectCallSession } from "store/activeCall"
import { signedOut } from "store/auth"
import { eventReceived } from "store/connection"
import { createFakeCall } from "test/support/fakeCall"
import {
  dropResponse,
  holdResponse,
  refuseRequest,
} from "test/support/fakeServer"
import { runTimers, startRuntime } from "test/support/startRuntime"

const target = { phoneE164: "+14155550132" }
const mediaRoute = "POST /calls/:callId/media"
const hangUpRoute = "POST /calls/:callId/hang-up"

async function prepareCall(fields?: Partial<Call>) {
  const { fakeCall, handlers } = createFakeCall(fields)
  const runtime = await startRuntime({ handlers })
  const getSession = () => selectCallSession(runtime.store.getState())
  return { ...runtime, fakeCall, handlers, getSession }
}

async function startCall(fields?: Partial<Call>) {
  const context = await prepareCall(fields)
  await context.callController.startCall(target)
  return { ...context, connection: context.device.connections[0]! }
}

describe("startCall", () => {
  test("posts one call for two concurrent requests", async () => {
    const { callController, server } = await prepareCall()

    await Promise.all([
      callController.startCall(target),
      callController.startCall(target),
    ])

    expect(server.getRequests("POST /calls")).toHaveLength(1)
  })

  test("repeats a request that got no response with the same body", async () => {
    const { callController, server } = await prepareCall()
    server.setHandlers({ "POST /calls": dropResponse() })

    await callController.startCall(target).catch(() => {})

    const [first, second] = server.getRequests("POST /calls")
    expect(second?.body).toEqual(first!.body)
  })

  test("closes the microphone when the server refuses", async () => {
    const { callController, server, device } = await prepareCall()
    server.setHandlers({ "POST /calls": refuseRequest(403, "number_blocked") })

    await expect(callController.startCall(target)).rejects.toMatchObject({
      code: "number_blocked",
    })

    expect(device.connections[0]?.close).toHaveBeenCalled()
  })

  test("starts the background service before the server answers", async () => {
    const { callController, server, services } = await prepareCall()
    server.setHandlers({ "POST /calls": holdResponse })

    void callController.startCall(target)
    await runTimers()

    expect(services.ongoingCall.showNotification).toHaveBeenCalledTimes(1)
  })

  test("stops the background service when the server refuses", async () => {
    const { callController, server, services } = await prepareCall()
    server.setHandlers({ "POST /calls": refuseRequest(403, "number_blocked") })

    await callController.startCall(target).catch(() => {})

    expect(services.ongoingCall.stopService).toHaveBeenCalledTimes(1)
  })

  test("ends a call that was hung up before the server answered", async () => {
    const { callController, fakeCall, getSession } = await prepareCall()

    const result = callController.startCall(target)
    callController.hangUp()
    await result
    await runTimers()

    expect(fakeCall.call.status).toBe("processing")
    expect(getSession()).toBeNull()
  })

  test("opens no call when the user signs out meanwhile", async () => {
    const { callController, store, services, device } = await prepareCall()

    const result = callController.startCall(target).catch(() => {})
    store.dispatch(signedOut())
    await result

    expect(device.connections[0]?.close).toHaveBeenCalled()
    expect(services.callAudio.startSession).not.toHaveBeenCalled()
  })
})

describe("ending a call", () => {
  test("hangUp releases the device without waiting for the server", async () => {
    const { callController, services, connection } = await startCall()

    callController.hangUp()

    expect(connection.close).toHaveBeenCalled()
    expect(services.callAudio.stopSession).toHaveBeenCalled()
    expect(services.ongoingCall.stopService).toHaveBeenCalled()
  })

  test("an offline hang-up reaches the server after the reconnect", async () => {
    const { callController, server, device } = await startCall()
    device.setNetwork("none")
    callController.hangUp()
    await runTimers(5000)

    device.setNetwork("wifi")
    await runTimers(5000)

    expect(server.getRequests(hangUpRoute)).toHaveLength(1)
  })

  test("the notification's action hangs up", async () => {
    const { device, server } = await startCall()

    device.pressNotificationHangUp()
    await runTimers()

    expect(server.getRequests(hangUpRoute)).toHaveLength(1)
  })

  test("polling detects the contact's hang-up without any event", async () => {
    const { fakeCall, getSession } = await startCall()

    fakeCall.endCall()
    await runTimers(3000)

    expect(getSession()).toBeNull()
  })

  test("a failed poll keeps the call", async () => {
    const { server, getSession } = await startCall()

    server.setHandlers({
      "GET /active-call": refuseRequest(503, "unavailable"),
    })
    await runTimers(3000)

    expect(getSession()).not.toBeNull()
  })

  test("a call without media and server for 30 s is closed", async () => {
    const { device, getSession } = await startCall()

    device.setNetwork("none")
    await runTimers(30_000)

    expect(getSession()).toBeNull()
  })

  test("sign-out closes the connection", async () => {
    const { store, connection } = await startCall()

    store.dispatch(signedOut())

    expect(connection.close).toHaveBeenCalled()
  })
})

describe("media recovery", () => {
  test("a change from Wi-Fi to cellular restarts ICE", async () => {
    const { device, server } = await startCall()

    device.setNetwork("cellular")
    await runTimers()

    expect(server.getRequests(mediaRoute)).toMatchObject([
      { body: { offerSdp: "restart-offer" } },
    ])
  })

  test("a failed restart is repeated until the media connects", async () => {
    const { server, connection, handlers, getSession } = await startCall()
    server.setHandlers({ [mediaRoute]: dropResponse() })
    connection.setState("disconnected")
    await runTimers()
    expect(getSession()?.mediaState).toBe("reconnecting")

    server.setHandlers(handlers)
    await runTimers(4000)

    expect(getSession()?.mediaState).toBe("connected")
  })

  test("resumeCall reconnects to the call that a restart interrupted", async () => {
    const { disk, handlers, fakeCall } = await startCall()
    await runTimers()
    const { callController, store } = await startRuntime({
      disk,
      handlers,
      user: null,
    })

    await callController.resumeCall()

    expect(selectCallSession(store.getState())).toMatchObject({
      call: { id: fakeCall.call.id },
      mediaState: "connected",
    })
  })

  test("a restart request times out in time for another attempt", async () => {
    const { server, connection } = await startCall()

    connection.setState("disconnected")
    await runTimers()

    expect(server.getRequests(mediaRoute)).toMatchObject([{ timeoutMs: 5000 }])
  })

  test("resumeCall keeps a muted call muted", async () => {
    const { disk, handlers, callController } = await startCall()
    callController.setMuted(true)
    await runTimers()
    const restarted = await startRuntime({ disk, handlers, user: null })

    await restarted.callController.resumeCall()

    expect(restarted.device.connections[0]?.setMuted.mock.calls).toEqual([
      [true],
    ])
  })

  test("resumeCall leaves the call of another phone alone", async () => {
    const { callController, fakeCall, server } = await prepareCall()
    fakeCall.isActive = true

    await callController.resumeCall()

    expect(server.getRequests(mediaRoute)).toEqual([])
  })
})

test("the ongoing notification follows the recording status", async () => {
  const { services } = await startCall()

  expect(services.ongoingCall.showNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ body: "Recording · notice played" })
  )
})

describe("device audio", () => {
  test("ringback plays until the answer", async () => {
    const { store, services, fakeCall } = await startCall({
      state: "dialing",
      ringingAt: "2026-01-05T15:00:00Z",
    })
    expect(services.callAudio.startRingback).toHaveBeenCalledTimes(1)

    fakeCall.updateCall({ state: "live" })
    store.dispatch(eventReceived({ type: "call_updated" }))
    await runTimers()

    expect(services.callAudio.stopRingback).toHaveBeenCalledTimes(1)
  })

  test("an interruption mutes the microphone for its duration", async () => {
    const { device, connection } = await startCall()

    device.interruptAudio(true)
    device.interruptAudio(false)

    expect(connection.setMuted.mock.calls).toEqual([[true], [false]])
  })

  test("the end of an interruption keeps the user's own mute", async () => {
    const { callController, device, connection } = await startCall()
    callController.setMuted(true)

    device.interruptAudio(true)
    device.interruptAudio(false)

    expect(connection.setMuted.mock.calls).toEqual([[true]])
  })

  test("a feedback notification waits until the call has ended", async () => {
    const { store, services, callController } = await startCall()
    const { showFeedbackNotification } = services.notifications
    store.dispatch(eventReceived({ type: "call_ready", callId: "earlier" }))
    await runTimers()
    expect(showFeedbackNotification).not.toHaveBeenCalled()

    callController.hangUp()
    await runTimers()

    expect(showFeedbackNotification).toHaveBeenCalledTimes(1)
  })

  test("a waiting feedback notification is dropped on sign-out", async () => {
    const { store, services } = await startCall()
    store.dispatch(eventReceived({ type: "call_ready", callId: "earlier" }))

    store.dispatch(signedOut())
    await runTimers()

    expect(
      services.notifications.showFeedbackNotification
    ).not.toHaveBeenCalled()
  })
})
