import type { Tag } from "./baseApi"
import { generatedApi } from "./endpoints.generated"

/**
 * The data that is computed from a user's calls. The paged lists are absent:
 * store/listeners/callPages.ts updates only the changed page of calls, and a
 * page of contacts shows nothing that a call changes.
 */
export const callSummaryTags: Tag[] = [
  "CallList",
  "Brief",
  "Contact",
  "ContactList",
  "DiscProfile",
  "Insights",
]

export const callDeletionTags: Tag[] = [
  ...callSummaryTags,
  "CoachThread",
  "CoachThreadList",
  "SharedInsight",
]

/** Calls and citations are included because they show a contact's name. */
export const contactTags: Tag[] = [
  "Contact",
  "ContactList",
  "ContactPages",
  "BlockedNumber",
  "CoachThread",
  "Call",
  "CallList",
  "CallPages",
]

export const teamTags: Tag[] = ["Team", "SharedInsight", "User"]

export const getCallTag = (id?: string): Tag => ({ type: "Call", id })
export const getTranscriptTag = (id?: string): Tag => ({
  type: "Transcript",
  id,
})

type CallArgument = { callId: string }
type ContactArgument = { contactId: string }
type ThreadArgument = { threadId: string }

function provideTags<Argument>(getTags: (argument: Argument) => Tag[]) {
  return {
    providesTags: (_data: unknown, _error: unknown, argument: Argument) =>
      getTags(argument),
  }
}

/** A refused mutation changes nothing, so it invalidates nothing. */
export function invalidateOnSuccess<Argument>(
  getTags: (argument: Argument) => Tag[]
) {
  return {
    invalidatesTags: (_data: unknown, error: unknown, argument: Argument) =>
      error ? [] : getTags(argument),
  }
}

const changesCall = invalidateOnSuccess(({ callId }: CallArgument) => [
  getCallTag(callId),
  ...callSummaryTags,
])
const changesThread = invalidateOnSuccess(({ threadId }: ThreadArgument) => [
  { type: "CoachThread", id: threadId },
  "CoachThreadList",
])
const changesContacts = invalidateOnSuccess(() => contactTags)
const changesTeam = invalidateOnSuccess(() => teamTags)
const changesUser = invalidateOnSuccess(() => ["User"])
const changesSessions = invalidateOnSuccess(() => ["AuthSession"])
const changesFeed = invalidateOnSuccess(() => ["SharedInsight"])

export const taggedApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getUser: { providesTags: ["User"] },
    updateUser: changesUser,
    verifyEmail: changesUser,
    listAuthSessions: { providesTags: ["AuthSession"] },
    revokeAuthSession: changesSessions,
    changePassword: changesSessions,

    listContacts: { providesTags: ["ContactList"] },
    getContact: { providesTags: ["Contact"] },
    createContact: changesContacts,
    updateContact: changesContacts,
    deleteContact: invalidateOnSuccess(() => [
      "ContactList",
      "ContactPages",
      "Call",
      "CallList",
      "CallPages",
    ]),
    blockNumber: changesContacts,
    unblockNumber: changesContacts,
    getDiscProfile: provideTags(({ contactId }: ContactArgument) => [
      { type: "DiscProfile", id: contactId },
    ]),
    getBrief: { providesTags: ["Brief"] },

    listCalls: { providesTags: ["CallList"] },
    searchCalls: { providesTags: ["CallList"] },
    listRecentObjections: { providesTags: ["CallList"] },
    getCall: provideTags(({ callId }: CallArgument) => [getCallTag(callId)]),
    getTranscript: provideTags(({ callId }: CallArgument) => [
      getTranscriptTag(callId),
    ]),
    startCall: invalidateOnSuccess(() => callSummaryTags),
    hangUpCall: changesCall,
    setCallOutcome: changesCall,
    setCallContact: changesCall,
    updateNextStep: changesCall,
    retryAnalysis: changesCall,
    deleteCall: invalidateOnSuccess(() => callDeletionTags),

    getCoachThread: provideTags(({ threadId }: ThreadArgument) => [
      { type: "CoachThread", id: threadId },
    ]),
    askCoach: changesThread,
    deleteCoachThread: changesThread,

    getInsights: { providesTags: ["Insights"] },
    getMemberTrends: { providesTags: ["Insights", "Team"] },
    getTeamBenchmarks: { providesTags: ["Insights", "Team"] },
    getTeam: { providesTags: ["Team"] },
    listInvites: { providesTags: ["Team"] },
    createTeam: changesTeam,
    renameTeam: changesTeam,
    dissolveTeam: changesUser,
    joinTeam: changesTeam,
    leaveTeam: changesUser,
    setMemberRole: changesTeam,
    removeMember: changesTeam,
    createInvites: changesTeam,
    resendInvite: changesTeam,
    revokeInvite: changesTeam,
    shareInsight: changesFeed,
    deleteSharedInsight: changesFeed,
  },
})
