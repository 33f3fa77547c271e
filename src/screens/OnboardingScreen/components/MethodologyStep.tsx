import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { FormScreen } from "components/FormScreen/FormScreen"
import { RadioCard } from "components/RadioCard/RadioCard"
import { ScreenIntro } from "components/ScreenIntro/ScreenIntro"
import { listMethodologyOptions } from "utils/methodologies"

import type { OnboardingValues, StepProps } from "../steps"
import { styles } from "../styles"
import { StepHeader } from "./StepHeader"

export function MethodologyStep({ navigation, route }: StepProps) {
  const { t } = useTranslation()
  const { field } = useController<OnboardingValues>({ name: "methodology" })

  return (
    <FormScreen
      header={<StepHeader stepName={route.name} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t("common.actions.continue")}
          onPress={() => navigation.navigate("Permissions")}
        />
      }
    >
      <ScreenIntro
        title={t("onboarding.methodology.title")}
        message={t("onboarding.methodology.message")}
      />
      <View role="radiogroup" style={styles.options}>
        {listMethodologyOptions().map(({ value, label, description }) => (
          <RadioCard
            key={value}
            title={label}
            description={description}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </FormScreen>
  )
}
