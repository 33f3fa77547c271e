import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { ScreenIntro } from "components/ScreenIntro/ScreenIntro"
import { StackHeader } from "components/StackHeader/StackHeader"
import type { FormSubmission } from "hooks/useServerForm"

type TeamSetupFormProps = {
  title: string
  message: string
  submitLabel: string
  isSkippable?: boolean
  form: FormSubmission
  children: ReactNode
}

/** The frame that creating and joining a team share. */
export function TeamSetupForm({
  title,
  message,
  submitLabel,
  isSkippable,
  form,
  children,
}: TeamSetupFormProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <>
          <Button
            label={submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
          {isSkippable && (
            <Button
              variant="link"
              label={t("team.skip")}
              onPress={navigation.goBack}
            />
          )}
        </>
      }
    >
      <ScreenIntro title={title} message={message} />
      {!!form.errorText && <Notice message={form.errorText} />}
      {children}
    </FormScreen>
  )
}
