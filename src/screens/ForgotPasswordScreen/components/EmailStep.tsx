import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { ScreenIntro } from "components/ScreenIntro/ScreenIntro"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useServerForm } from "hooks/useServerForm"
import { useRequestPasswordResetMutation, type EmailInput } from "services/api"
import { getEmailFieldProps } from "utils/accountFields"

type EmailStepProps = {
  initialEmail: string
  onCodeRequested: (email: string) => void
}

export function EmailStep({ initialEmail, onCodeRequested }: EmailStepProps) {
  const { t } = useTranslation()
  const [requestReset] = useRequestPasswordResetMutation()
  const form = useServerForm<EmailInput>({
    defaultValues: { email: initialEmail },
    errorFields: { invalid_input: "email" },
    async onSubmit(emailInput) {
      await requestReset({ emailInput }).unwrap()
      onCodeRequested(emailInput.email.trim())
    },
  })

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button
          label={t("auth.reset.sendCode")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ScreenIntro
        title={t("auth.reset.title")}
        message={t("auth.reset.message")}
      />
      <FormField
        control={form.control}
        name="email"
        {...getEmailFieldProps()}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {!!form.errorText && <Notice message={form.errorText} />}
    </FormScreen>
  )
}
