import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useState } from "react"

import { ActiveCallScreen } from "screens/ActiveCallScreen/ActiveCallScreen"
import { BlockedNumbersScreen } from "screens/BlockedNumbersScreen/BlockedNumbersScreen"
import { CallDetailScreen } from "screens/CallDetailScreen/CallDetailScreen"
import { ChangePasswordScreen } from "screens/ChangePasswordScreen/ChangePasswordScreen"
import { CoachHistoryScreen } from "screens/CoachHistoryScreen/CoachHistoryScreen"
import { CoachThreadScreen } from "screens/CoachThreadScreen/CoachThreadScreen"
import { ContactDetailScreen } from "screens/ContactDetailScreen/ContactDetailScreen"
import { ContactFormScreen } from "screens/ContactFormScreen/ContactFormScreen"
import { ContactImportScreen } from "screens/ContactImportScreen/ContactImportScreen"
import { ContactsScreen } from "screens/ContactsScreen/ContactsScreen"
import { CreateTeamScreen } from "screens/CreateTeamScreen/CreateTeamScreen"
import { DevicesScreen } from "screens/DevicesScreen/DevicesScreen"
import { EditFollowUpScreen } from "screens/EditFollowUpScreen/EditFollowUpScreen"
import { EditProfileScreen } from "screens/EditProfileScreen/EditProfileScreen"
import { ForgotPasswordScreen } from "screens/ForgotPasswordScreen/ForgotPasswordScreen"
import { JoinTeamScreen } from "screens/JoinTeamScreen/JoinTeamScreen"
import { MemberTrendScreen } from "screens/MemberTrendScreen/MemberTrendScreen"
import { ObjectionCallsScreen } from "screens/ObjectionCallsScreen/ObjectionCallsScreen"
import { ObjectionDrillScreen } from "screens/ObjectionDrillScreen/ObjectionDrillScreen"
import { OnboardingScreen } from "screens/OnboardingScreen/OnboardingScreen"
import { PrivacyScreen } from "screens/PrivacyScreen/PrivacyScreen"
import { SettingsScreen } from "screens/SettingsScreen/SettingsScreen"
import { ShareInsightScreen } from "screens/ShareInsightScreen/ShareInsightScreen"
import { SignInScreen } from "screens/SignInScreen/SignInScreen"
import { SignUpScreen } from "screens/SignUpScreen/SignUpScreen"
import { TeamInvitesScreen } from "screens/TeamInvitesScreen/TeamInvitesScreen"
import { TeamSettingsScreen } from "screens/TeamSettingsScreen/TeamSettingsScreen"
import { VerifyEmailScreen } from "screens/VerifyEmailScreen/VerifyEmailScreen"
import { selectUser } from "store/auth"
import { useAppSelector } from "store/hooks"

import type { RootStackParamList } from "./routes"
import { TabNavigator } from "./TabNavigator"
import { useTeamSetupPrompt } from "./useTeamSetupPrompt"

const Stack = createNativeStackNavigator<RootStackParamList>()

/** Registers only the screens of the current stage: signed out, onboarding or signed in. */
export function StackNavigator() {
  const user = useAppSelector(selectUser)
  const isOnboarded = !!user?.consentAcceptedAt
  const isOnboarding = !!user && !isOnboarded
  useTeamSetupPrompt(user)

  // Onboarding leads to the Keypad; a returning user starts on Calls.
  const [firstTab, setFirstTab] = useState<"Calls" | "Keypad">("Calls")
  if (isOnboarding && firstTab !== "Keypad") setFirstTab("Keypad")
  if (!user && firstTab !== "Calls") setFirstTab("Calls")

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!user && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen
            name="ForgotPassword"
            component={ForgotPasswordScreen}
          />
        </Stack.Group>
      )}
      {isOnboarding && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {isOnboarded && (
        <Stack.Group>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            initialParams={{ screen: firstTab }}
          />
          <Stack.Screen
            name="ActiveCall"
            component={ActiveCallScreen}
            options={{ animation: "fade" }}
          />
          <Stack.Screen
            name="CallDetail"
            component={CallDetailScreen}
            // A full-screen back swipe would compete with the seek bar.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="EditFollowUp" component={EditFollowUpScreen} />
          <Stack.Screen
            name="ObjectionCalls"
            component={ObjectionCallsScreen}
          />
          <Stack.Screen
            name="ObjectionDrill"
            component={ObjectionDrillScreen}
          />
          <Stack.Screen name="CoachThread" component={CoachThreadScreen} />
          <Stack.Screen name="CoachHistory" component={CoachHistoryScreen} />
          <Stack.Screen name="Contacts" component={ContactsScreen} />
          <Stack.Screen name="ContactDetail" component={ContactDetailScreen} />
          <Stack.Screen name="ContactForm" component={ContactFormScreen} />
          <Stack.Screen name="ContactImport" component={ContactImportScreen} />
          <Stack.Screen
            name="BlockedNumbers"
            component={BlockedNumbersScreen}
          />
          <Stack.Screen name="CreateTeam" component={CreateTeamScreen} />
          <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
          <Stack.Screen name="TeamInvites" component={TeamInvitesScreen} />
          {/* These close when the user leaves the team or is removed. */}
          {!!user?.teamId && (
            <Stack.Group>
              <Stack.Screen
                name="TeamSettings"
                component={TeamSettingsScreen}
              />
              <Stack.Screen name="MemberTrend" component={MemberTrendScreen} />
              <Stack.Screen
                name="ShareInsight"
                component={ShareInsightScreen}
              />
            </Stack.Group>
          )}
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
          <Stack.Screen
            name="ChangePassword"
            component={ChangePasswordScreen}
          />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  )
}
