import { fireEvent, screen } from "@testing-library/react-native"

import type { CallDetail } from "services/api"
import { buildTranscript } from "test/support/callFixtures"
import { advanceTime, renderScreen } from "test/support/renderScreen"
import type { RuntimeOptions } from "test/support/startRuntime"

export async function renderCallDetail(
  detail: CallDetail,
  { startMs, handlers, ...options }: RuntimeOptions & { startMs?: number } = {}
) {
  const runtime = await renderScreen("CallDetail", {
    ...options,
    params: { callId: detail.call.id, startMs },
    handlers: {
      "GET /calls": { items: [detail.call] },
      "GET /calls/:callId": detail,
      "GET /calls/:callId/transcript": buildTranscript(),
      "GET /calls/:callId/audio-address": { path: "/audio?token=first" },
      ...handlers,
    },
  })
  await advanceTime()
  return runtime
}

export async function pressElement(
  role: "button" | "tab" | "radio" | "checkbox",
  name: string | RegExp
) {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}
