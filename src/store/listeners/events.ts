import { api } from "services/api"
import { getStaleTags } from "services/events/eventTags"
import { eventReceived } from "../connection"
import type { StartListening } from "../createAppStore"

export function listenToEvents(startListening: StartListening) {
  startListening({
    actionCreator: eventReceived,
    effect({ payload: event }, { dispatch }) {
      const staleTags = getStaleTags(event)
      if (staleTags.length > 0) {
        dispatch(api.util.invalidateTags(staleTags))
      }
    },
  })
}
