import { i18n } from "locales"
import { selectActiveCallId } from "../activeCall"
import { selectUser } from "../auth"
import { eventReceived } from "../connection"
import type { StartListening } from "../createAppStore"

export function listenToFeedback(startListening: StartListening) {
  startListening({
    actionCreator: eventReceived,
    async effect(
      { payload: { type, callId } },
      { extra, getState, condition }
    ) {
      if (type !== "call_ready" || !callId) {
        return
      }
      // A notification would sound in the rep's ear during the next call.
      if (selectActiveCallId(getState())) {
        await condition((_, state) => !selectActiveCallId(state))
      }
      // Signing out also ends the call.
      if (!selectUser(getState())) {
        return
      }
      // The lock screen shows this text, so it names no contact.
      await extra.services.notifications.showFeedbackNotification({
        callId,
        title: i18n.t("activeCall.feedbackNotification.title"),
        body: i18n.t("activeCall.feedbackNotification.body"),
        channelName: i18n.t("activeCall.feedbackNotification.channel"),
      })
    },
  })
}
