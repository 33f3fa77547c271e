// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
import { baseApi as api } from "./baseApi"
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAuthOptions: build.query<
      GetAuthOptionsApiResponse,
      GetAuthOptionsApiArg
    >({
      query: () => ({ url: `/auth/options` }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-up`,
        method: "POST",
        body: queryArg.signUpInput,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-in`,
        method: "POST",
        body: queryArg.credentials,
      }),
    }),
    signInWithProvider: build.mutation<
      SignInWithProviderApiResponse,
      SignInWithProviderApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/social-sign-in`,
        method: "POST",
        body: queryArg.socialSignInInput,
      }),
    }),
    refreshTokens: build.mutation<
      RefreshTokensApiResponse,
      RefreshTokensApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: "POST",
        body: queryArg.refreshInput,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: "POST" }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: "POST",
        body: queryArg.emailInput,
      }),
    }),
    resetPassword: build.mutation<
      ResetPasswordApiResponse,
      ResetPasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset/confirm`,
        method: "POST",
        body: queryArg.passwordResetInput,
      }),
    }),
    requestEmailVerification: build.mutation<
      RequestEmailVerificationApiResponse,
      RequestEmailVerificationApiArg
    >({
      query: () => ({ url: `/auth/email-verification`, method: "POST" }),
    }),
    verifyEmail: build.mutation<VerifyEmailApiResponse, VerifyEmailApiArg>({
      query: (queryArg) => ({
        url: `/auth/email-verification/confirm`,
        method: "POST",
        body: queryArg.codeInput,
      }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password`,
        method: "PUT",
        body: queryArg.passwordChangeInput,
      }),
    }),
    listAuthSessions: build.query<
      ListAuthSessionsApiResponse,
      ListAuthSessionsApiArg
    >({
      query: () => ({ url: `/auth/sessions` }),
    }),
    revokeAuthSession: build.mutation<
      RevokeAuthSessionApiResponse,
      RevokeAuthSessionApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/sessions/${queryArg.sessionId}`,
        method: "DELETE",
      }),
    }),
    getUser: build.query<GetUserApiResponse, GetUserApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.userUpdate,
      }),
    }),
    deleteUserData: build.mutation<
      DeleteUserDataApiResponse,
      DeleteUserDataApiArg
    >({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
      query: (queryArg) => ({
        url: `/contacts`,
        params: {
          query: queryArg.query,
          phoneE164: queryArg.phoneE164,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createContact: build.mutation<
      CreateContactApiResponse,
      CreateContactApiArg
    >({
      query: (queryArg) => ({
        url: `/contacts`,
        method: "POST",
        body: queryArg.newContact,
      }),
    }),
    getContact: build.query<GetContactApiResponse, GetContactApiArg>({
      query: (queryArg) => ({ url: `/contacts/${queryArg.contactId}` }),
    }),
    updateContact: build.mutation<
      UpdateContactApiResponse,
      UpdateContactApiArg
    >({
      query: (queryArg) => ({
        url: `/contacts/${queryArg.contactId}`,
        method: "PUT",
        body: queryArg.contactInput,
      }),
    }),
    deleteContact: build.mutation<
      DeleteContactApiResponse,
      DeleteContactApiArg
    >({
      query: (queryArg) => ({
        url: `/contacts/${queryArg.contactId}`,
        method: "DELETE",
      }),
    }),
    importContacts: build.mutation<
      ImportContactsApiResponse,
      ImportContactsApiArg
    >({
      query: (queryArg) => ({
        url: `/contact-imports`,
        method: "POST",
        body: queryArg.contactImportFile,
        params: {
          region: queryArg.region,
          isPreview: queryArg.isPreview,
          columnRoles: queryArg.columnRoles,
        },
      }),
    }),
    listBlockedNumbers: build.query<
      ListBlockedNumbersApiResponse,
      ListBlockedNumbersApiArg
    >({
      query: (queryArg) => ({
        url: `/blocked-numbers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    blockNumber: build.mutation<BlockNumberApiResponse, BlockNumberApiArg>({
      query: (queryArg) => ({
        url: `/blocked-numbers`,
        method: "POST",
        body: queryArg.blockedNumber,
      }),
    }),
    unblockNumber: build.mutation<
      UnblockNumberApiResponse,
      UnblockNumberApiArg
    >({
      query: (queryArg) => ({
        url: `/blocked-numbers`,
        method: "DELETE",
        params: {
          phoneE164: queryArg.phoneE164,
        },
      }),
    }),
    listCalls: build.query<ListCallsApiResponse, ListCallsApiArg>({
      query: (queryArg) => ({
        url: `/calls`,
        params: {
          status: queryArg.status,
          contactId: queryArg.contactId,
          objectionType: queryArg.objectionType,
          startedAfter: queryArg.startedAfter,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    startCall: build.mutation<StartCallApiResponse, StartCallApiArg>({
      query: (queryArg) => ({
        url: `/calls`,
        method: "POST",
        body: queryArg.startCallInput,
      }),
    }),
    getActiveCall: build.query<GetActiveCallApiResponse, GetActiveCallApiArg>({
      query: () => ({ url: `/active-call` }),
    }),
    searchCalls: build.query<SearchCallsApiResponse, SearchCallsApiArg>({
      query: (queryArg) => ({
        url: `/call-search`,
        params: {
          query: queryArg.query,
          status: queryArg.status,
          contactId: queryArg.contactId,
          limit: queryArg.limit,
        },
      }),
    }),
    getCall: build.query<GetCallApiResponse, GetCallApiArg>({
      query: (queryArg) => ({ url: `/calls/${queryArg.callId}` }),
    }),
    deleteCall: build.mutation<DeleteCallApiResponse, DeleteCallApiArg>({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}`,
        method: "DELETE",
      }),
    }),
    hangUpCall: build.mutation<HangUpCallApiResponse, HangUpCallApiArg>({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/hang-up`,
        method: "POST",
      }),
    }),
    sendDigits: build.mutation<SendDigitsApiResponse, SendDigitsApiArg>({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/digits`,
        method: "POST",
        body: queryArg.digitsInput,
      }),
    }),
    restartMedia: build.mutation<RestartMediaApiResponse, RestartMediaApiArg>({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/media`,
        method: "POST",
        body: queryArg.mediaOffer,
      }),
    }),
    playNotice: build.mutation<PlayNoticeApiResponse, PlayNoticeApiArg>({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/notice`,
        method: "POST",
      }),
    }),
    discardRecording: build.mutation<
      DiscardRecordingApiResponse,
      DiscardRecordingApiArg
    >({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/discard-recording`,
        method: "POST",
      }),
    }),
    setCallOutcome: build.mutation<
      SetCallOutcomeApiResponse,
      SetCallOutcomeApiArg
    >({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/outcome`,
        method: "PUT",
        body: queryArg.outcomeInput,
      }),
    }),
    setCallContact: build.mutation<
      SetCallContactApiResponse,
      SetCallContactApiArg
    >({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/contact`,
        method: "PUT",
        body: queryArg.callContactInput,
      }),
    }),
    getTranscript: build.query<GetTranscriptApiResponse, GetTranscriptApiArg>({
      query: (queryArg) => ({ url: `/calls/${queryArg.callId}/transcript` }),
    }),
    updateFollowUp: build.mutation<
      UpdateFollowUpApiResponse,
      UpdateFollowUpApiArg
    >({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/follow-up`,
        method: "PUT",
        body: queryArg.followUpInput,
      }),
    }),
    updateNextStep: build.mutation<
      UpdateNextStepApiResponse,
      UpdateNextStepApiArg
    >({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/next-steps/${queryArg.stepIndex}`,
        method: "PUT",
        body: queryArg.nextStepInput,
      }),
    }),
    retryAnalysis: build.mutation<
      RetryAnalysisApiResponse,
      RetryAnalysisApiArg
    >({
      query: (queryArg) => ({
        url: `/calls/${queryArg.callId}/retry-analysis`,
        method: "POST",
      }),
    }),
    getAudioAddress: build.query<
      GetAudioAddressApiResponse,
      GetAudioAddressApiArg
    >({
      query: (queryArg) => ({ url: `/calls/${queryArg.callId}/audio-address` }),
    }),
    getDiscProfile: build.query<
      GetDiscProfileApiResponse,
      GetDiscProfileApiArg
    >({
      query: (queryArg) => ({
        url: `/contacts/${queryArg.contactId}/disc-profile`,
      }),
    }),
    getBrief: build.query<GetBriefApiResponse, GetBriefApiArg>({
      query: (queryArg) => ({ url: `/contacts/${queryArg.contactId}/brief` }),
    }),
    listCoachThreads: build.query<
      ListCoachThreadsApiResponse,
      ListCoachThreadsApiArg
    >({
      query: (queryArg) => ({
        url: `/coach/threads`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getCoachThread: build.query<
      GetCoachThreadApiResponse,
      GetCoachThreadApiArg
    >({
      query: (queryArg) => ({ url: `/coach/threads/${queryArg.threadId}` }),
    }),
    deleteCoachThread: build.mutation<
      DeleteCoachThreadApiResponse,
      DeleteCoachThreadApiArg
    >({
      query: (queryArg) => ({
        url: `/coach/threads/${queryArg.threadId}`,
        method: "DELETE",
      }),
    }),
    askCoach: build.mutation<AskCoachApiResponse, AskCoachApiArg>({
      query: (queryArg) => ({
        url: `/coach/threads/${queryArg.threadId}/questions`,
        method: "POST",
        body: queryArg.questionInput,
      }),
    }),
    listRecentObjections: build.query<
      ListRecentObjectionsApiResponse,
      ListRecentObjectionsApiArg
    >({
      query: () => ({ url: `/drills/recent-objections` }),
    }),
    gradeResponse: build.mutation<
      GradeResponseApiResponse,
      GradeResponseApiArg
    >({
      query: (queryArg) => ({
        url: `/drills/grades`,
        method: "POST",
        body: queryArg.gradeInput,
      }),
    }),
    getInsights: build.query<GetInsightsApiResponse, GetInsightsApiArg>({
      query: (queryArg) => ({
        url: `/insights`,
        params: {
          days: queryArg.days,
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    createTeam: build.mutation<CreateTeamApiResponse, CreateTeamApiArg>({
      query: (queryArg) => ({
        url: `/team`,
        method: "POST",
        body: queryArg.teamInput,
      }),
    }),
    getTeam: build.query<GetTeamApiResponse, GetTeamApiArg>({
      query: () => ({ url: `/team` }),
    }),
    renameTeam: build.mutation<RenameTeamApiResponse, RenameTeamApiArg>({
      query: (queryArg) => ({
        url: `/team`,
        method: "PATCH",
        body: queryArg.teamInput,
      }),
    }),
    dissolveTeam: build.mutation<DissolveTeamApiResponse, DissolveTeamApiArg>({
      query: () => ({ url: `/team`, method: "DELETE" }),
    }),
    joinTeam: build.mutation<JoinTeamApiResponse, JoinTeamApiArg>({
      query: (queryArg) => ({
        url: `/team/join`,
        method: "POST",
        body: queryArg.joinInput,
      }),
    }),
    leaveTeam: build.mutation<LeaveTeamApiResponse, LeaveTeamApiArg>({
      query: () => ({ url: `/team/leave`, method: "POST" }),
    }),
    setMemberRole: build.mutation<
      SetMemberRoleApiResponse,
      SetMemberRoleApiArg
    >({
      query: (queryArg) => ({
        url: `/team/members/${queryArg.userId}/role`,
        method: "PUT",
        body: queryArg.memberRoleInput,
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: (queryArg) => ({
        url: `/team/members/${queryArg.userId}`,
        method: "DELETE",
      }),
    }),
    getMemberTrends: build.query<
      GetMemberTrendsApiResponse,
      GetMemberTrendsApiArg
    >({
      query: (queryArg) => ({
        url: `/team/members/${queryArg.userId}/trends`,
        params: {
          days: queryArg.days,
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    getTeamBenchmarks: build.query<
      GetTeamBenchmarksApiResponse,
      GetTeamBenchmarksApiArg
    >({
      query: (queryArg) => ({
        url: `/team/benchmarks`,
        params: {
          days: queryArg.days,
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
      query: () => ({ url: `/team/invites` }),
    }),
    createInvites: build.mutation<
      CreateInvitesApiResponse,
      CreateInvitesApiArg
    >({
      query: (queryArg) => ({
        url: `/team/invites`,
        method: "POST",
        body: queryArg.inviteInput,
      }),
    }),
    resendInvite: build.mutation<ResendInviteApiResponse, ResendInviteApiArg>({
      query: (queryArg) => ({
        url: `/team/invites/${queryArg.inviteId}/resend`,
        method: "POST",
      }),
    }),
    revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>({
      query: (queryArg) => ({
        url: `/team/invites/${queryArg.inviteId}`,
        method: "DELETE",
      }),
    }),
    listSharedInsights: build.query<
      ListSharedInsightsApiResponse,
      ListSharedInsightsApiArg
    >({
      query: (queryArg) => ({
        url: `/team/insights`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    shareInsight: build.mutation<ShareInsightApiResponse, ShareInsightApiArg>({
      query: (queryArg) => ({
        url: `/team/insights`,
        method: "POST",
        body: queryArg.sharedInsightInput,
      }),
    }),
    deleteSharedInsight: build.mutation<
      DeleteSharedInsightApiResponse,
      DeleteSharedInsightApiArg
    >({
      query: (queryArg) => ({
        url: `/team/insights/${queryArg.insightId}`,
        method: "DELETE",
      }),
    }),
    streamEvents: build.query<StreamEventsApiResponse, StreamEventsApiArg>({
      query: () => ({ url: `/events` }),
    }),
  }),
  overrideExisting: false,
})
export { injectedRtkApi as generatedApi }
export type GetAuthOptionsApiResponse = /** status 200 Success. */ AuthOptions
export type GetAuthOptionsApiArg = void
export type SignUpApiResponse = /** status 201 Created. */ SignInResult
export type SignUpApiArg = {
  signUpInput: SignUpInput
}
export type SignInApiResponse = /** status 200 Success. */ SignInResult
export type SignInApiArg = {
  credentials: Credentials
}
export type SignInWithProviderApiResponse =
  /** status 200 Success. */ SignInResult
export type SignInWithProviderApiArg = {
  socialSignInInput: SocialSignInInput
}
export type RefreshTokensApiResponse = /** status 200 Success. */ TokenPair
export type RefreshTokensApiArg = {
  refreshInput: RefreshInput
}
export type SignOutApiResponse = unknown
export type SignOutApiArg = void
export type RequestPasswordResetApiResponse = unknown
export type RequestPasswordResetApiArg = {
  emailInput: EmailInput
}
export type ResetPasswordApiResponse = /** status 200 Success. */ SignInResult
export type ResetPasswordApiArg = {
  passwordResetInput: PasswordResetInput
}
export type RequestEmailVerificationApiResponse = unknown
export type RequestEmailVerificationApiArg = void
export type VerifyEmailApiResponse = /** status 200 Success. */ User
export type VerifyEmailApiArg = {
  codeInput: CodeInput
}
export type ChangePasswordApiResponse = unknown
export type ChangePasswordApiArg = {
  passwordChangeInput: PasswordChangeInput
}
export type ListAuthSessionsApiResponse =
  /** status 200 Success. */ AuthSessionList
export type ListAuthSessionsApiArg = void
export type RevokeAuthSessionApiResponse = unknown
export type RevokeAuthSessionApiArg = {
  sessionId: string
}
export type GetUserApiResponse = /** status 200 Success. */ User
export type GetUserApiArg = void
export type UpdateUserApiResponse = /** status 200 Success. */ User
export type UpdateUserApiArg = {
  userUpdate: UserUpdate
}
export type DeleteUserDataApiResponse = unknown
export type DeleteUserDataApiArg = void
export type ListContactsApiResponse = /** status 200 Success. */ ContactPage
export type ListContactsApiArg = {
  /** Part of a name, company or number. */
  query?: string
  /** Exact number. */
  phoneE164?: PhoneE164
  /** The `nextCursor` of the previous page. */
  cursor?: string
  limit?: number
}
export type CreateContactApiResponse = /** status 201 Created. */ Contact
export type CreateContactApiArg = {
  newContact: NewContact
}
export type GetContactApiResponse = /** status 200 Success. */ Contact
export type GetContactApiArg = {
  contactId: string
}
export type UpdateContactApiResponse = /** status 200 Success. */ Contact
export type UpdateContactApiArg = {
  contactId: string
  contactInput: ContactInput
}
export type DeleteContactApiResponse = unknown
export type DeleteContactApiArg = {
  contactId: string
}
export type ImportContactsApiResponse =
  /** status 200 Success. */ ContactImportResult
export type ImportContactsApiArg = {
  region: Region
  /** True stores nothing. */
  isPreview: boolean
  /** One role for each column, replacing the detected roles. */
  columnRoles?: ImportColumnRole[]
  contactImportFile: ContactImportFile
}
export type ListBlockedNumbersApiResponse =
  /** status 200 Success. */ BlockedNumberPage
export type ListBlockedNumbersApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string
  limit?: number
}
export type BlockNumberApiResponse = unknown
export type BlockNumberApiArg = {
  blockedNumber: BlockedNumber
}
export type UnblockNumberApiResponse = unknown
export type UnblockNumberApiArg = {
  phoneE164: PhoneE164
}
export type ListCallsApiResponse = /** status 200 Success. */ CallPage
export type ListCallsApiArg = {
  status?: CallStatus
  contactId?: string
  /** Only calls that count in averages and hold this objection. */
  objectionType?: ObjectionType
  startedAfter?: string
  /** The `nextCursor` of the previous page. */
  cursor?: string
  limit?: number
}
export type StartCallApiResponse = /** status 201 Created. */ StartedCall
export type StartCallApiArg = {
  startCallInput: StartCallInput
}
export type GetActiveCallApiResponse = /** status 200 Success. */ ActiveCall
export type GetActiveCallApiArg = void
export type SearchCallsApiResponse =
  /** status 200 Success. */ CallSearchResults
export type SearchCallsApiArg = {
  query: string
  status?: CallStatus
  contactId?: string
  limit?: number
}
export type GetCallApiResponse = /** status 200 Success. */ CallDetail
export type GetCallApiArg = {
  callId: string
}
export type DeleteCallApiResponse = unknown
export type DeleteCallApiArg = {
  callId: string
}
export type HangUpCallApiResponse = /** status 200 Success. */ Call
export type HangUpCallApiArg = {
  callId: string
}
export type SendDigitsApiResponse = unknown
export type SendDigitsApiArg = {
  callId: string
  digitsInput: DigitsInput
}
export type RestartMediaApiResponse = /** status 200 Success. */ MediaAnswer
export type RestartMediaApiArg = {
  callId: string
  mediaOffer: MediaOffer
}
export type PlayNoticeApiResponse = unknown
export type PlayNoticeApiArg = {
  callId: string
}
export type DiscardRecordingApiResponse = unknown
export type DiscardRecordingApiArg = {
  callId: string
}
export type SetCallOutcomeApiResponse = /** status 200 Success. */ Call
export type SetCallOutcomeApiArg = {
  callId: string
  outcomeInput: OutcomeInput
}
export type SetCallContactApiResponse = /** status 200 Success. */ Call
export type SetCallContactApiArg = {
  callId: string
  callContactInput: CallContactInput
}
export type GetTranscriptApiResponse = /** status 200 Success. */ Transcript
export type GetTranscriptApiArg = {
  callId: string
}
export type UpdateFollowUpApiResponse = unknown
export type UpdateFollowUpApiArg = {
  callId: string
  followUpInput: FollowUpInput
}
export type UpdateNextStepApiResponse = unknown
export type UpdateNextStepApiArg = {
  callId: string
  stepIndex: number
  nextStepInput: NextStepInput
}
export type RetryAnalysisApiResponse = /** status 200 Success. */ Call
export type RetryAnalysisApiArg = {
  callId: string
}
export type GetAudioAddressApiResponse = /** status 200 Success. */ AudioAddress
export type GetAudioAddressApiArg = {
  callId: string
}
export type GetDiscProfileApiResponse =
  /** status 200 Success. */ DiscProfileResult
export type GetDiscProfileApiArg = {
  contactId: string
}
export type GetBriefApiResponse = /** status 200 Success. */ Brief
export type GetBriefApiArg = {
  contactId: string
}
export type ListCoachThreadsApiResponse =
  /** status 200 Success. */ CoachThreadPage
export type ListCoachThreadsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string
  limit?: number
}
export type GetCoachThreadApiResponse =
  /** status 200 Success. */ CoachConversation
export type GetCoachThreadApiArg = {
  threadId: string
}
export type DeleteCoachThreadApiResponse = unknown
export type DeleteCoachThreadApiArg = {
  threadId: string
}
export type AskCoachApiResponse = /** status 200 Success. */ CoachConversation
export type AskCoachApiArg = {
  threadId: string
  questionInput: QuestionInput
}
export type ListRecentObjectionsApiResponse =
  /** status 200 Success. */ RecentObjectionList
export type ListRecentObjectionsApiArg = void
export type GradeResponseApiResponse = /** status 200 Success. */ Grade
export type GradeResponseApiArg = {
  gradeInput: GradeInput
}
export type GetInsightsApiResponse = /** status 200 Success. */ Insights
export type GetInsightsApiArg = {
  /** Length of the period, which ends today. */
  days: 7 | 30 | 90
  /** The viewer's IANA time zone. */
  timeZone: string
}
export type CreateTeamApiResponse = /** status 201 Created. */ Team
export type CreateTeamApiArg = {
  teamInput: TeamInput
}
export type GetTeamApiResponse = /** status 200 Success. */ Team
export type GetTeamApiArg = void
export type RenameTeamApiResponse = /** status 200 Success. */ Team
export type RenameTeamApiArg = {
  teamInput: TeamInput
}
export type DissolveTeamApiResponse = unknown
export type DissolveTeamApiArg = void
export type JoinTeamApiResponse = /** status 200 Success. */ Team
export type JoinTeamApiArg = {
  joinInput: JoinInput
}
export type LeaveTeamApiResponse = unknown
export type LeaveTeamApiArg = void
export type SetMemberRoleApiResponse = unknown
export type SetMemberRoleApiArg = {
  userId: string
  memberRoleInput: MemberRoleInput
}
export type RemoveMemberApiResponse = unknown
export type RemoveMemberApiArg = {
  userId: string
}
export type GetMemberTrendsApiResponse = /** status 200 Success. */ Trends
export type GetMemberTrendsApiArg = {
  userId: string
  /** Length of the period, which ends today. */
  days: 7 | 30 | 90
  /** The viewer's IANA time zone. */
  timeZone: string
}
export type GetTeamBenchmarksApiResponse =
  /** status 200 Success. */ TeamBenchmarks
export type GetTeamBenchmarksApiArg = {
  /** Length of the period, which ends today. */
  days: 7 | 30 | 90
  /** The viewer's IANA time zone. */
  timeZone: string
}
export type ListInvitesApiResponse = /** status 200 Success. */ InviteList
export type ListInvitesApiArg = void
export type CreateInvitesApiResponse = /** status 201 Created. */ InviteResult
export type CreateInvitesApiArg = {
  inviteInput: InviteInput
}
export type ResendInviteApiResponse = /** status 200 Success. */ Invite
export type ResendInviteApiArg = {
  inviteId: string
}
export type RevokeInviteApiResponse = unknown
export type RevokeInviteApiArg = {
  inviteId: string
}
export type ListSharedInsightsApiResponse =
  /** status 200 Success. */ SharedInsightPage
export type ListSharedInsightsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string
  limit?: number
}
export type ShareInsightApiResponse = /** status 201 Created. */ SharedInsight
export type ShareInsightApiArg = {
  sharedInsightInput: SharedInsightInput
}
export type DeleteSharedInsightApiResponse = unknown
export type DeleteSharedInsightApiArg = {
  insightId: string
}
export type StreamEventsApiResponse = unknown
export type StreamEventsApiArg = void
export type SocialProvider = {
  id: string
  name: string
  issuer: string
  clientId: string
  redirectUrl: string
}
export type AuthOptions = {
  socialProviders: SocialProvider[]
}
export type ErrorCode =
  | "invalid_input"
  | "payload_too_large"
  | "unauthorized"
  | "forbidden"
  | "not_found"
  | "rate_limited"
  | "internal"
  | "unavailable"
  | "invalid_credentials"
  | "wrong_password"
  | "email_taken"
  | "email_domain_not_allowed"
  | "email_not_verified"
  | "invalid_code"
  | "daily_code_limit"
  | "invalid_identity_token"
  | "account_link_refused"
  | "onboarding_required"
  | "invalid_phone_number"
  | "emergency_number"
  | "number_not_allowed"
  | "number_blocked"
  | "call_already_active"
  | "call_not_active"
  | "recording_discarded"
  | "daily_call_limit"
  | "daily_minute_limit"
  | "capacity_reached"
  | "analysis_not_retryable"
  | "audio_not_ready"
  | "follow_up_conflict"
  | "duplicate_contact"
  | "import_empty"
  | "import_not_csv"
  | "import_malformed"
  | "import_too_many_rows"
  | "coach_busy"
  | "daily_model_limit"
  | "already_in_team"
  | "not_in_team"
  | "invite_not_found"
  | "invite_expired"
  | "invite_used"
  | "invite_revoked"
  | "invite_wrong_email"
  | "last_lead"
  | "daily_invite_limit"
export type Error = {
  code: ErrorCode
  /** Technical English for developers. The app translates `code`. */
  message: string
  /** The input that was refused. */
  field?: string
  /** The limit that was exceeded. */
  limit?: number
  /** The line of an uploaded file that could not be read. */
  line?: number
  /** The existing contact of `duplicate_contact`, or the call of `call_already_active`. */
  resourceId?: string
}
export type TokenPair = {
  accessToken: string
  refreshToken: string
}
export type Role = "rep" | "lead"
export type Methodology = "challenger" | "spin" | "meddic" | "general"
export type Region = string
export type User = {
  id: string
  email: string
  isEmailVerified: boolean
  /** True when the user cannot call until the email is verified. */
  needsEmailVerification: boolean
  hasPassword: boolean
  displayName: string
  /** The role chosen in Onboarding. It grants nothing. */
  role: Role
  methodology: Methodology
  region?: Region
  /** Absent until Onboarding is complete. */
  consentAcceptedAt?: string
  teamId?: string
  teamRole?: Role
  createdAt: string
}
export type SignInResult = {
  tokens: TokenPair
  user: User
}
export type Email = string
export type Password = string
export type Device = {
  /** Random, generated on first launch. */
  installationId: string
  name: string
}
export type SignUpInput = {
  email: Email
  password: Password
  device: Device
}
export type Credentials = {
  email: Email
  password: string
  device: Device
}
export type SocialSignInInput = {
  provider: string
  identityToken: string
  nonce: string
  displayName?: string
  device: Device
}
export type RefreshInput = {
  refreshToken: string
}
export type EmailInput = {
  email: Email
}
export type MailedCode = string
export type PasswordResetInput = {
  email: Email
  code: MailedCode
  newPassword: Password
  device: Device
}
export type CodeInput = {
  code: MailedCode
}
export type PasswordChangeInput = {
  currentPassword: string
  newPassword: Password
}
export type AuthSession = {
  id: string
  deviceName: string
  createdAt: string
  lastUsedAt: string
  isCurrent: boolean
}
export type AuthSessionList = {
  items: AuthSession[]
}
export type UserUpdate = {
  displayName?: string
  role?: Role
  methodology?: Methodology
  region?: Region
  acceptsConsent?: boolean
}
export type Contact = {
  id: string
  name: string
  company?: string
  phoneE164: string
  extension?: string
  email?: string
  notes?: string
  doNotCall: boolean
  lastCallAt?: string
  createdAt: string
  updatedAt: string
}
export type ContactPage = {
  items: Contact[]
  nextCursor?: string
}
export type PhoneE164 = string
export type Extension = string
export type NewContact = {
  /** Generated by the app, so that a repeated request creates one contact. */
  id: string
  name: string
  company?: string
  phoneE164: PhoneE164
  extension?: Extension
  email?: string
  notes?: string
}
export type ContactInput = {
  name: string
  company?: string
  phoneE164: PhoneE164
  extension?: Extension
  email?: string
  notes?: string
}
export type ImportColumnRole =
  | "name"
  | "first_name"
  | "middle_name"
  | "last_name"
  | "company"
  | "phone"
  | "extension"
  | "email"
  | "notes"
  | "do_not_call"
  | "ignore"
export type ImportColumn = {
  header: string
  sample: string
  role: ImportColumnRole
}
export type ImportProblem =
  | "no_name_column"
  | "no_phone_column"
  | "ambiguous_name_column"
  | "ambiguous_phone_column"
export type ImportSkipReason =
  | "missing_name"
  | "name_too_long"
  | "missing_phone"
  | "invalid_phone"
  | "phone_lost_digits"
  | "extra_cells"
  | "duplicate_in_file"
  | "already_exists"
export type ImportRow = {
  /** The row number as a spreadsheet shows it. */
  row: number
  name: string
  company?: string
  phone: string
  doNotCall: boolean
  skipReason?: ImportSkipReason
}
export type ContactImportResult = {
  columns: ImportColumn[]
  problem?: ImportProblem
  addedCount: number
  skippedCount: number
  /** Numbers marked "Do not call". */
  blockedCount: number
  /** The first 100. */
  addedRows: ImportRow[]
  skippedRows: ImportRow[]
}
export type ContactImportFile = {
  /** CSV of at most 10 MB and 20,000 rows. */
  file: Blob
}
export type BlockedNumber = {
  phoneE164: PhoneE164
}
export type BlockedNumberPage = {
  items: BlockedNumber[]
  nextCursor?: string
}
export type ContactReference = {
  id: string
  name: string
  company?: string
}
export type CallDirection = "outbound"
export type CallState =
  | "dialing"
  | "live"
  | "ended"
  | "transcribing"
  | "analysing"
  | "ready"
  | "failed"
  | "too_short"
export type CallStatus =
  | "active"
  | "processing"
  | "ready"
  | "too_short"
  | "failed"
  | "unanswered"
  | "not_recorded"
export type RecordingState =
  "off" | "notice_playing" | "recording" | "discarded"
export type EndReason =
  | "hangup"
  | "no_answer"
  | "busy"
  | "rejected"
  | "canceled"
  | "time_limit"
  | "connection_lost"
export type FailureReason =
  | "no_consent_notice"
  | "provider_unreachable"
  | "media_not_connected"
  | "transcription_failed"
  | "analysis_failed"
export type Outcome =
  | "meeting_booked"
  | "follow_up"
  | "not_now"
  | "not_interested"
  | "voicemail"
  | "wrong_number"
export type Band = "good" | "warn" | "poor"
export type ObjectionType =
  "price" | "timing" | "authority" | "think_about_it" | "other"
export type Call = {
  id: string
  contactId: string | null
  contact?: ContactReference
  phoneE164: string
  extension?: string
  direction: CallDirection
  state: CallState
  status: CallStatus
  recordingState: RecordingState
  methodology: Methodology
  startedAt: string
  ringingAt?: string
  answeredAt?: string
  endedAt?: string
  /** When the server will end a live call. */
  timeLimitAt?: string
  durationSec: number
  endReason?: EndReason
  failureReason?: FailureReason
  outcome?: Outcome
  overall?: number
  overallBand?: Band
  objectionTypes: ObjectionType[]
}
export type CallPage = {
  items: Call[]
  nextCursor?: string
}
export type Sdp = string
export type StartedCall = {
  call: Call
  /** Absent when the call has already failed or ended. */
  answerSdp?: Sdp
}
export type StartCallInput = {
  /** Generated by the app, so that a repeated request starts one call. */
  id: string
  phoneE164: PhoneE164
  extension?: Extension
  contactId?: string
  offerSdp: Sdp
}
export type ActiveCall = {
  call?: Call
}
export type Speaker = "rep" | "contact"
export type SegmentExcerpt = {
  speaker: Speaker
  startMs: number
  text: string
}
export type CallSearchResult = {
  call: Call
  /** Absent when only the contact matches. */
  segment?: SegmentExcerpt
}
export type CallSearchResults = {
  items: CallSearchResult[]
}
export type FeedbackItem = {
  text: string
  startMs: number
}
export type Objection = {
  type: ObjectionType
  quote: string
  suggestedResponse: string
  startMs: number
}
export type NextStep = {
  text: string
  startMs: number
  completedAt?: string
}
export type DealFactKind =
  "budget" | "timeline" | "decision_maker" | "competitor" | "pain"
export type DealFact = {
  kind: DealFactKind
  text: string
  startMs: number
}
export type MethodologyElement =
  | "teach"
  | "tailor"
  | "take_control"
  | "situation"
  | "problem"
  | "implication"
  | "need_payoff"
  | "metrics"
  | "economic_buyer"
  | "decision_criteria"
  | "decision_process"
  | "identify_pain"
  | "champion"
  | "agenda"
  | "discovery"
  | "value"
  | "next_step"
export type CoverageItem = {
  element: MethodologyElement
  /** Absent when the element was not covered. */
  startMs?: number
}
export type Analysis = {
  focus: string
  landed: FeedbackItem[]
  refine: FeedbackItem[]
  objections: Objection[]
  nextSteps: NextStep[]
  summaryBullets: string[]
  dealFacts: DealFact[]
  coverage: CoverageItem[]
  followUpDraft: string
  followUpEdited?: string
  modelVersion: string
  createdAt: string
}
export type Scorecard = {
  talkRatio: number
  questionCount: number
  openQuestionRatio: number | null
  questionQuality: number
  commitmentLanguage: number
  longestMonologueSec: number
  repWordsPerMinute: number
  interruptionCount: number
  responseLatencyMs: number | null
  overall: number
}
export type MetricKey =
  | "overall"
  | "talkRatio"
  | "questionQuality"
  | "commitmentLanguage"
  | "questionCount"
  | "openQuestionRatio"
  | "longestMonologueSec"
  | "repWordsPerMinute"
  | "interruptionCount"
  | "responseLatencyMs"
export type Metric = {
  key: MetricKey
  value: number | null
  band?: Band
  targetMin?: number
  targetMax?: number
  /** The right end of a bar that starts at 0. */
  scaleMax: number
}
export type AudioStatus = "none" | "preparing" | "ready"
export type CallDetail = {
  call: Call
  analysis?: Analysis
  scorecard?: Scorecard
  /** The computed metrics from `analysing` on, and all metrics once `ready`. */
  metrics: Metric[]
  /** The mean of the rep's other scored calls of the last 90 days. */
  averageOverall?: number
  audioStatus: AudioStatus
  audioDurationMs: number
  canRetryAnalysis: boolean
}
export type DigitsInput = {
  digits: string
}
export type MediaAnswer = {
  answerSdp: Sdp
}
export type MediaOffer = {
  offerSdp: Sdp
}
export type OutcomeInput = {
  /** Absent clears the outcome. */
  outcome?: Outcome
}
export type CallContactInput = {
  /** Absent unlinks the call. */
  contactId?: string
}
export type TranscriptSegment = {
  id: string
  speaker: Speaker
  startMs: number
  endMs: number
  text: string
  hasOpenQuestion: boolean
  objectionType?: ObjectionType
}
export type TranscriptGap = {
  startMs: number
  endMs: number
}
export type Transcript = {
  segments: TranscriptSegment[]
  gaps: TranscriptGap[]
}
export type FollowUpInput = {
  text: string
  /** The text that the edit started from. */
  baseText: string
}
export type NextStepInput = {
  isCompleted: boolean
}
export type AudioAddress = {
  /** Relative to the origin of the API, with its signature. */
  path: string
  expiresAt: string
}
export type DiscType = "D" | "I" | "S" | "C"
export type DiscConfidence = "low" | "medium" | "high"
export type DiscProfile = {
  d: number
  i: number
  s: number
  c: number
  primary: DiscType
  confidence: DiscConfidence
  phrases: string[]
  basedOnCallIds: string[]
  updatedAt: string
}
export type DiscProfileResult = {
  profile?: DiscProfile
  /** True while a recomputation is due. */
  isUpdating: boolean
}
export type BriefSummary = {
  callId: string
  callStartedAt: string
  bullets: string[]
}
export type BriefItem = {
  callId: string
  callStartedAt: string
  startMs: number
  text: string
  /** For a next step. */
  stepIndex?: number
  /** For a deal fact. */
  kind?: DealFactKind
  /** For an objection. */
  objectionType?: ObjectionType
}
export type Brief = {
  lastCall?: BriefSummary
  openNextSteps: BriefItem[]
  dealFacts: BriefItem[]
  objections: BriefItem[]
  discType?: DiscType
}
export type CoachMode = "coach" | "memory"
export type CoachThread = {
  id: string
  mode: CoachMode
  callId?: string
  title: string
  createdAt: string
  updatedAt: string
}
export type CoachThreadPage = {
  items: CoachThread[]
  nextCursor?: string
}
export type MessageRole = "user" | "assistant"
export type Citation = {
  callId: string
  startMs: number
  speaker: Speaker
  quote: string
  contactName?: string
  phoneE164: string
  callStartedAt: string
}
export type CoachMessage = {
  id: string
  role: MessageRole
  text: string
  citations: Citation[]
  suggestedQuestions: string[]
  createdAt: string
}
export type CoachConversation = {
  thread: CoachThread
  messages: CoachMessage[]
}
export type QuestionInput = {
  /** Generated by the app, so that a retry stores one question. */
  id: string
  text: string
  /** Used when the thread is new. */
  mode: CoachMode
  /** The call that a new thread is about. */
  callId?: string
  /** The segment that the question is about. */
  segmentStartMs?: number
  /** IANA name, for dates such as "last week". */
  timeZone: string
}
export type RecentObjection = {
  callId: string
  callStartedAt: string
  contactName?: string
  type: ObjectionType
  quote: string
  suggestedResponse: string
  startMs: number
}
export type RecentObjectionList = {
  items: RecentObjection[]
}
export type Grade = {
  score: number
  band: Band
  feedback: string
  betterResponse: string
}
export type GradeInput = {
  objectionType: ObjectionType
  objection: string
  response: string
  contactId?: string
}
export type TrendPoint = {
  date: string
  value: number
}
export type MetricTrend = {
  average: Metric
  /** The difference from the previous period. */
  change?: number
  points: TrendPoint[]
}
export type Trends = {
  callCount: number
  startDate: string
  endDate: string
  metrics: MetricTrend[]
  weakestMetric?: MetricKey
}
export type ObjectionCount = {
  type: ObjectionType
  count: number
}
export type Insights = {
  trends: Trends
  periodStart: string
  /** Analysed calls in any period. */
  totalCallCount: number
  topObjections: ObjectionCount[]
}
export type TeamMember = {
  userId: string
  displayName: string
  role: Role
  joinedAt: string
}
export type Team = {
  id: string
  name: string
  createdAt: string
  members: TeamMember[]
}
export type TeamInput = {
  name: string
}
export type JoinInput = {
  code: string
}
export type MemberRoleInput = {
  role: Role
}
export type Comparison = "better" | "similar" | "worse"
export type BenchmarkValue = {
  key: MetricKey
  value: number | null
  comparison?: Comparison
}
export type MemberBenchmark = {
  userId: string
  displayName: string
  role: Role
  callCount: number
  hasEnoughCalls: boolean
  /** Empty below three ready calls. */
  values: BenchmarkValue[]
}
export type TeamBenchmarks = {
  /** Empty when no median can be shown. */
  median: BenchmarkValue[]
  qualifyingMemberCount: number
  /** Every member for a lead, and only the viewer for a rep. */
  members: MemberBenchmark[]
}
export type InviteStatus = "pending" | "accepted" | "expired" | "revoked"
export type Invite = {
  id: string
  email: string
  status: InviteStatus
  expiresAt: string
}
export type InviteList = {
  items: Invite[]
}
export type InviteSkipReason =
  "invalid_email" | "already_member" | "already_invited"
export type SkippedInvite = {
  email: string
  reason: InviteSkipReason
}
export type InviteResult = {
  invites: Invite[]
  skipped: SkippedInvite[]
}
export type InviteInput = {
  emails: Email[]
}
export type InsightExcerpt = {
  speaker: Speaker
  text: string
}
export type SharedInsight = {
  id: string
  authorId: string
  authorName: string
  note: string
  excerpt?: InsightExcerpt
  createdAt: string
}
export type SharedInsightPage = {
  items: SharedInsight[]
  nextCursor?: string
}
export type SharedInsightInput = {
  callId: string
  /** The transcript segment to show as the excerpt. */
  segmentId?: string
  note: string
}
export type EventType =
  | "connected"
  | "heartbeat"
  | "call_updated"
  | "call_ready"
  | "call_deleted"
  | "talk_time"
  | "contacts_updated"
  | "disc_updated"
  | "user_updated"
  | "team_updated"
export type TalkTime = {
  repMs: number
  contactMs: number
  /** The length of the monologue in progress. */
  monologueMs: number
  isLongMonologue: boolean
}
export type Event = {
  type: EventType
  callId?: string
  contactId?: string
  talkTime?: TalkTime
}
export const {
  useGetAuthOptionsQuery,
  useLazyGetAuthOptionsQuery,
  useSignUpMutation,
  useSignInMutation,
  useSignInWithProviderMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  useRequestEmailVerificationMutation,
  useVerifyEmailMutation,
  useChangePasswordMutation,
  useListAuthSessionsQuery,
  useLazyListAuthSessionsQuery,
  useRevokeAuthSessionMutation,
  useGetUserQuery,
  useLazyGetUserQuery,
  useUpdateUserMutation,
  useDeleteUserDataMutation,
  useListContactsQuery,
  useLazyListContactsQuery,
  useCreateContactMutation,
  useGetContactQuery,
  useLazyGetContactQuery,
  useUpdateContactMutation,
  useDeleteContactMutation,
  useImportContactsMutation,
  useListBlockedNumbersQuery,
  useLazyListBlockedNumbersQuery,
  useBlockNumberMutation,
  useUnblockNumberMutation,
  useListCallsQuery,
  useLazyListCallsQuery,
  useStartCallMutation,
  useGetActiveCallQuery,
  useLazyGetActiveCallQuery,
  useSearchCallsQuery,
  useLazySearchCallsQuery,
  useGetCallQuery,
  useLazyGetCallQuery,
  useDeleteCallMutation,
  useHangUpCallMutation,
  useSendDigitsMutation,
  useRestartMediaMutation,
  usePlayNoticeMutation,
  useDiscardRecordingMutation,
  useSetCallOutcomeMutation,
  useSetCallContactMutation,
  useGetTranscriptQuery,
  useLazyGetTranscriptQuery,
  useUpdateFollowUpMutation,
  useUpdateNextStepMutation,
  useRetryAnalysisMutation,
  useGetAudioAddressQuery,
  useLazyGetAudioAddressQuery,
  useGetDiscProfileQuery,
  useLazyGetDiscProfileQuery,
  useGetBriefQuery,
  useLazyGetBriefQuery,
  useListCoachThreadsQuery,
  useLazyListCoachThreadsQuery,
  useGetCoachThreadQuery,
  useLazyGetCoachThreadQuery,
  useDeleteCoachThreadMutation,
  useAskCoachMutation,
  useListRecentObjectionsQuery,
  useLazyListRecentObjectionsQuery,
  useGradeResponseMutation,
  useGetInsightsQuery,
  useLazyGetInsightsQuery,
  useCreateTeamMutation,
  useGetTeamQuery,
  useLazyGetTeamQuery,
  useRenameTeamMutation,
  useDissolveTeamMutation,
  useJoinTeamMutation,
  useLeaveTeamMutation,
  useSetMemberRoleMutation,
  useRemoveMemberMutation,
  useGetMemberTrendsQuery,
  useLazyGetMemberTrendsQuery,
  useGetTeamBenchmarksQuery,
  useLazyGetTeamBenchmarksQuery,
  useListInvitesQuery,
  useLazyListInvitesQuery,
  useCreateInvitesMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
  useListSharedInsightsQuery,
  useLazyListSharedInsightsQuery,
  useShareInsightMutation,
  useDeleteSharedInsightMutation,
  useStreamEventsQuery,
  useLazyStreamEventsQuery,
} = injectedRtkApi
