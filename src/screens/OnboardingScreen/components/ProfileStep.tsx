import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { RadioCard } from "components/RadioCard/RadioCard"
import { ScreenIntro } from "components/ScreenIntro/ScreenIntro"
import { Text } from "components/Text/Text"
import { useSignOut } from "hooks/useSignOut"
import type { Role } from "services/api"
import { getNameFieldProps } from "utils/accountFields"

import type { OnboardingValues, StepProps } from "../steps"
import { styles } from "../styles"
import { StepHeader } from "./StepHeader"

const roles: Role[] = ["rep", "lead"]

export function ProfileStep({ navigation, route }: StepProps) {
  const { t } = useTranslation()
  const { signOut } = useSignOut()
  const { control, handleSubmit } = useFormContext<OnboardingValues>()
  const { field } = useController({ control, name: "role" })

  return (
    <FormScreen
      header={
        <StepHeader
          stepName={route.name}
          backLabel={t("onboarding.profile.useAnotherAccount")}
          onBack={signOut}
        />
      }
      footer={
        <Button
          label={t("common.actions.continue")}
          onPress={handleSubmit(() => navigation.navigate("Methodology"))}
        />
      }
    >
      <ScreenIntro
        title={t("onboarding.profile.title")}
        message={t("onboarding.profile.message")}
      />
      <FormField
        control={control}
        name="displayName"
        {...getNameFieldProps()}
        enterKeyHint="done"
      />
      <View
        role="radiogroup"
        aria-label={t("onboarding.profile.role")}
        style={styles.options}
      >
        <Text variant="label" color="textMuted">
          {t("onboarding.profile.role")}
        </Text>
        {roles.map((role) => (
          <RadioCard
            key={role}
            title={t(`common.roles.${role}`)}
            description={t(`onboarding.profile.roleDescriptions.${role}`)}
            isSelected={field.value === role}
            onPress={() => field.onChange(role)}
          />
        ))}
      </View>
    </FormScreen>
  )
}
