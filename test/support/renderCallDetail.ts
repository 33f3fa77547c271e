import type { CallDetail } from "services/api"
import { buildTranscript } from "./callFixtures"
import { advanceTime, renderScreen } from "./renderScreen"
import type { RuntimeOptions } from "./startRuntime"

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
