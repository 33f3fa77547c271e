import { useEffect, useRef } from "react"

import type { User } from "services/api"

import { navigationRef } from "./navigationRef"

/** When Onboarding ends, opens the team screen for the chosen role above the Keypad. */
export function useTeamSetupPrompt(user: User | null) {
  const wasOnboarding = useRef(false)

  useEffect(() => {
    if (wasOnboarding.current && user?.consentAcceptedAt && !user.teamId) {
      navigationRef.navigate(user.role === "lead" ? "CreateTeam" : "JoinTeam", {
        isSkippable: true,
      })
    }
    wasOnboarding.current = !!user && !user.consentAcceptedAt
  }, [user])
}
