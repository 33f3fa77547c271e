import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { Methodology, Role } from "services/api"

export const stepNames = ["Profile", "Methodology", "Permissions"] as const

export type StepName = (typeof stepNames)[number]

export type StepParamList = Record<StepName, undefined>

export type StepProps = NativeStackScreenProps<StepParamList, StepName>

export type OnboardingValues = {
  displayName: string
  role: Role
  methodology: Methodology
  acceptsConsent: boolean
}
