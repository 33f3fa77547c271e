import notifee, { type Event } from "@notifee/react-native"
import { createEmitter, type Subscribe } from "./subscription"

/** Notifee accepts one background handler, so its consumers share this one. */
export function listenToNotifeeEvents(): Subscribe<Event> {
  const { subscribe, emit } = createEmitter<Event>()
  notifee.onForegroundEvent(emit)
  notifee.onBackgroundEvent(async (event) => emit(event))
  return subscribe
}
