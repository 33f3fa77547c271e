import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { FormProvider, useForm } from "react-hook-form"

import { useSignedInUser } from "hooks/useSignedInUser"

import { MethodologyStep } from "./components/MethodologyStep"
import { PermissionsStep } from "./components/PermissionsStep"
import { ProfileStep } from "./components/ProfileStep"
import type { OnboardingValues, StepParamList } from "./steps"

const Steps = createNativeStackNavigator<StepParamList>()

/** One form across a stack of steps, so that the system's back gesture keeps the answers. */
export function OnboardingScreen() {
  const { displayName, role, methodology } = useSignedInUser()
  const form = useForm<OnboardingValues>({
    defaultValues: { displayName, role, methodology, acceptsConsent: false },
  })

  return (
    <FormProvider {...form}>
      <Steps.Navigator screenOptions={{ headerShown: false }}>
        <Steps.Screen name="Profile" component={ProfileStep} />
        <Steps.Screen name="Methodology" component={MethodologyStep} />
        <Steps.Screen name="Permissions" component={PermissionsStep} />
      </Steps.Navigator>
    </FormProvider>
  )
}
