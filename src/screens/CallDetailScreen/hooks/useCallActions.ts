import { useNavigation } from "@react-navigation/native"

import { useSignedInUser } from "hooks/useSignedInUser"
import type { Call, ObjectionType } from "services/api"

/** The screens that a call, or one of its segments, leads to. */
export function useCallActions(call: Call) {
  const navigation = useNavigation()
  const { teamRole } = useSignedInUser()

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
    openKeypad: () =>
      navigation.navigate("Tabs", { screen: "Keypad" }, { pop: true }),
  }
}
