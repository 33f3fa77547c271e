import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { ObjectionType } from "services/api"

export type TabParamList = {
  Calls: undefined
  Keypad: { phoneE164?: string; extension?: string } | undefined
  Insights: undefined
  Coach: undefined
  Team: undefined
}

export type RootStackParamList = {
  SignIn: undefined
  SignUp: undefined
  ForgotPassword: { email?: string } | undefined
  Onboarding: undefined

  Tabs: NavigatorScreenParams<TabParamList> | undefined
  ActiveCall: undefined
  /** `startMs` opens the transcript at the segment that starts there. */
  CallDetail: { callId: string; startMs?: number }
  EditFollowUp: { callId: string }
  ObjectionCalls: { objectionType: ObjectionType; startedAfter: string }
  /** `callId` starts at that call's objection of `type`. */
  ObjectionDrill:
    { type?: ObjectionType; contactId?: string; callId?: string } | undefined
  /** Opens `threadId`, or starts a thread about `callId`. */
  CoachThread: { threadId?: string; callId?: string; segmentStartMs?: number }
  CoachHistory: undefined

  Contacts: undefined
  ContactDetail: { contactId: string }
  /** Edits `contactId`, or creates a contact and links `callId` to it. */
  ContactForm:
    | {
        contactId?: string
        phoneE164?: string
        extension?: string
        callId?: string
      }
    | undefined
  ContactImport: undefined
  BlockedNumbers: undefined

  /** `isSkippable` is set at the end of Onboarding. */
  CreateTeam: { isSkippable?: boolean } | undefined
  JoinTeam: { isSkippable?: boolean } | undefined
  TeamInvites: undefined
  TeamSettings: undefined
  MemberTrend: { userId: string; days?: 7 | 30 | 90 }
  ShareInsight: { callId: string; segmentId?: string }

  Settings: undefined
  EditProfile: undefined
  VerifyEmail: undefined
  ChangePassword: undefined
  Devices: undefined
  Privacy: undefined
}

export type StackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    StackScreenProps<"Tabs">
  >

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
