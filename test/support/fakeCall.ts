import type { Call, StartCallInput } from "services/api"

import type { FakeRequest, Handlers } from "./fakeServer"
import { buildCallDetail, buildLiveCall } from "./fixtures"

/** Returns the handlers of a server that runs one call, and that call's state. */
export function createFakeCall(fields?: Partial<Call>) {
  const fakeCall = {
    call: buildLiveCall(fields),
    isActive: false,
    updateCall(changes: Partial<Call>) {
      fakeCall.call = { ...fakeCall.call, ...changes }
    },
    endCall() {
      fakeCall.isActive = false
      fakeCall.updateCall({ state: "transcribing", status: "processing" })
    },
  }

  const handlers: Handlers = {
    "POST /calls": ({ body }: FakeRequest) => {
      fakeCall.isActive = true
      fakeCall.updateCall({ id: (body as StartCallInput).id })
      return { call: fakeCall.call, answerSdp: "answer" }
    },
    "GET /active-call": () =>
      fakeCall.isActive ? { call: fakeCall.call } : {},
    "GET /calls/:callId": () =>
      buildCallDetail({ call: fakeCall.call, analysis: undefined }),
    "POST /calls/:callId/media": { answerSdp: "restart-answer" },
    "POST /calls/:callId/digits": undefined,
    "POST /calls/:callId/notice": () =>
      fakeCall.updateCall({ recordingState: "notice_playing" }),
    "POST /calls/:callId/discard-recording": () =>
      fakeCall.updateCall({ recordingState: "discarded" }),
    "POST /calls/:callId/hang-up": () => {
      fakeCall.endCall()
      return fakeCall.call
    },
  }
  return { fakeCall, handlers }
}
