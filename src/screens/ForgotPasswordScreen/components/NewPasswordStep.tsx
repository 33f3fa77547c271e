import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { ResendCodeButton } from "components/ResendCodeButton/ResendCodeButton"
import { ScreenIntro } from "components/ScreenIntro/ScreenIntro"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useToast } from "components/Toast/useToast"
import { useAndroidBackButton } from "hooks/useAndroidBackButton"
import { useDevice } from "hooks/useDevice"
import { useServerForm } from "hooks/useServerForm"
import {
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
} from "services/api"
import { signedIn } from "store/auth"
import { useAppDispatch } from "store/hooks"
import {
  getCodeFieldProps,
  getNewPasswordFieldProps,
} from "utils/accountFields"

type NewPasswordStepProps = { email: string; onBack: () => void }

export function NewPasswordStep({ email, onBack }: NewPasswordStepProps) {
  const { t } = useTranslation()
  useAndroidBackButton(onBack)
  const { showToast } = useToast()
  const dispatch = useAppDispatch()
  const device = useDevice()
  const [requestReset] = useRequestPasswordResetMutation()
  const [resetPassword] = useResetPasswordMutation()
  const form = useServerForm<{ code: string; newPassword: string }>({
    defaultValues: { code: "", newPassword: "" },
    errorFields: { invalid_code: "code" },
    async onSubmit(values) {
      const passwordResetInput = { ...values, email, device }
      dispatch(signedIn(await resetPassword({ passwordResetInput }).unwrap()))
      showToast(t("auth.reset.done"))
    },
  })

  return (
    <FormScreen
      header={<StackHeader onBack={onBack} />}
      footer={
        <Button
          label={t("auth.reset.submit")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ScreenIntro
        title={t("auth.code.title")}
        message={t("auth.reset.codeMessage", { email })}
      />
      <FormField
        control={form.control}
        name="code"
        {...getCodeFieldProps()}
        autoFocus
      />
      <FormField
        control={form.control}
        name="newPassword"
        {...getNewPasswordFieldProps()}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {!!form.errorText && <Notice message={form.errorText} />}
      <ResendCodeButton
        requestCode={() => requestReset({ emailInput: { email } })}
      />
    </FormScreen>
  )
}
