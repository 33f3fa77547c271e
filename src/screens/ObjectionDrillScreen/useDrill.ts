import { skipToken } from "@reduxjs/toolkit/query"
import { useState } from "react"

import { useSignedInUser } from "hooks/useSignedInUser"
import type { RootStackParamList } from "navigation/routes"
import {
  useGetContactQuery,
  useGetDiscProfileQuery,
  useListRecentObjectionsQuery,
} from "services/api"
import { getFirstName } from "utils/formatName"

import { drillTypes, listDrillPrompts } from "./drillPrompts"

/** The drill's position and prompts. A query that fails only leaves the drill less personal. */
export function useDrill({
  type: initialType,
  contactId,
  callId,
}: RootStackParamList["ObjectionDrill"] = {}) {
  const { methodology } = useSignedInUser()
  const contactArgument = contactId ? { contactId } : skipToken
  const contactName = useGetContactQuery(contactArgument).currentData?.name
  const discType =
    useGetDiscProfileQuery(contactArgument).currentData?.profile?.primary
  const recentQuery = useListRecentObjectionsQuery()
  const [type, setType] = useState(
    drillTypes.find((candidate) => candidate === initialType) ?? "price"
  )
  const [promptId, setPromptId] = useState<string>()

  const contact = contactName
    ? { firstName: getFirstName(contactName), discType }
    : undefined
  const prompts = listDrillPrompts({
    type,
    methodology,
    contact,
    recentObjections: recentQuery.data?.items ?? [],
  })
  const index = Math.max(
    0,
    prompts.findIndex((prompt) =>
      promptId ? prompt.id === promptId : !!callId && prompt.callId === callId
    )
  )

  return {
    type,
    methodology,
    contact,
    /** Undefined while the objection of `callId` loads. */
    prompt:
      callId && !promptId && recentQuery.isLoading ? undefined : prompts[index],
    position: index + 1,
    promptCount: prompts.length,
    selectType: setType,
    showNextPrompt: () =>
      setPromptId(prompts[(index + 1) % prompts.length]?.id),
  }
}
