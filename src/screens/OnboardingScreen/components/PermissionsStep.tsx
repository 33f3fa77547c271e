import CircleDot from "lucide-react-native/icons/circle-dot"
import Mic from "lucide-react-native/icons/mic"
import Square from "lucide-react-native/icons/square"
import SquareCheck from "lucide-react-native/icons/square-check"
import { useController, useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Icon } from "components/Icon/Icon"
import { Notice } from "components/Notice/Notice"
import { ScreenIntro } from "components/ScreenIntro/ScreenIntro"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useMicrophonePermission } from "hooks/useMicrophonePermission"
import { useUpdateUserMutation } from "services/api"
import { getErrorText } from "services/api/errors"

import type { OnboardingValues, StepProps } from "../steps"
import { styles } from "../styles"
import { MicrophoneStatus } from "./MicrophoneStatus"
import { RequirementCard } from "./RequirementCard"
import { StepHeader } from "./StepHeader"

/** Saving the consent ends Onboarding: the root navigator then shows the tabs. */
export function PermissionsStep({ navigation, route }: StepProps) {
  const { t } = useTranslation()
  const { control, getValues } = useFormContext<OnboardingValues>()
  const { field: consent } = useController({ control, name: "acceptsConsent" })
  const microphone = useMicrophonePermission()
  const [updateUser, { isLoading, error }] = useUpdateUserMutation()
  const isMicrophoneGranted = microphone.status === "granted"

  return (
    <FormScreen
      header={<StepHeader stepName={route.name} onBack={navigation.goBack} />}
      footer={
        <>
          {!!error && <Notice message={getErrorText(error)} />}
          {/* On a small phone the checkbox is below the fold. */}
          {isMicrophoneGranted && !consent.value && (
            <Text variant="caption" color="textMuted" align="center">
              {t("onboarding.permissions.consentHint")}
            </Text>
          )}
          <Button
            label={t("onboarding.permissions.finish")}
            isDisabled={!isMicrophoneGranted || !consent.value}
            isLoading={isLoading}
            onPress={() => updateUser({ userUpdate: getValues() })}
          />
        </>
      }
    >
      <ScreenIntro
        title={t("onboarding.permissions.title")}
        message={t("onboarding.permissions.message")}
      />
      <RequirementCard
        icon={Mic}
        title={t("onboarding.permissions.microphone")}
        message={t("onboarding.permissions.microphoneMessage")}
      >
        <MicrophoneStatus />
      </RequirementCard>
      <RequirementCard
        icon={CircleDot}
        title={t("onboarding.permissions.recording")}
        message={t("onboarding.permissions.recordingMessage")}
      >
        <Touchable
          role="checkbox"
          aria-checked={consent.value}
          onPress={() => consent.onChange(!consent.value)}
          style={styles.consent}
        >
          <Icon
            glyph={consent.value ? SquareCheck : Square}
            size={24}
            color={consent.value ? "accent" : "textMuted"}
          />
          <Text variant="smallStrong" style={styles.filling}>
            {t("onboarding.permissions.consent")}
          </Text>
        </Touchable>
      </RequirementCard>
    </FormScreen>
  )
}
