import { useNavigation, useNavigationState } from "@react-navigation/native"
import BookUser from "lucide-react-native/icons/book-user"
import Grip from "lucide-react-native/icons/grip"

import { useSignedInUser } from "hooks/useSignedInUser"
import type { Call, ObjectionType } from "services/api"

/** The screens that a call, or one of its segments, leads to. */
export function useCallActions(call: Call) {
  const navigation = useNavigation()
  const { teamRole } = useSignedInUser()
  // A rep who is calling down the contact list returns to the same scroll position.
  const isAboveContacts = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === "Contacts")
  )

  return {
    canShareInsight: teamRole === "lead" && call.status === "ready",
    askCoach: (segmentStartMs?: number) =>
      navigation.navigate("CoachThread", { callId: call.id, segmentStartMs }),
    shareInsight: (segmentId?: string) =>
      navigation.navigate("ShareInsight", { callId: call.id, segmentId }),
    practiceObjection: (type: ObjectionType) =>
      navigation.navigate("ObjectionDrill", {
        type,
        callId: call.id,
        contactId: call.contact?.id,
      }),
    nextCallIcon: isAboveContacts ? BookUser : Grip,
    openNextCall: () =>
      isAboveContacts
        ? navigation.navigate("Contacts", undefined, { pop: true })
        : navigation.navigate("Tabs", { screen: "Keypad" }, { pop: true }),
  }
}
