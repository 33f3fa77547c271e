import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { ResendCodeButton } from "components/ResendCodeButton/ResendCodeButton"
import { ScreenIntro } from "components/ScreenIntro/ScreenIntro"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useToast } from "components/Toast/useToast"
import { useServerForm } from "hooks/useServerForm"
import { useSignedInUser } from "hooks/useSignedInUser"
import type { StackScreenProps } from "navigation/routes"
import {
  useRequestEmailVerificationMutation,
  useVerifyEmailMutation,
  type CodeInput,
} from "services/api"
import { getErrorText } from "services/api/errors"
import { getCodeFieldProps } from "utils/accountFields"

export function VerifyEmailScreen({
  navigation,
}: StackScreenProps<"VerifyEmail">) {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { email } = useSignedInUser()
  const [requestCode, codeRequest] = useRequestEmailVerificationMutation()
  const [verifyEmail] = useVerifyEmailMutation()
  const form = useServerForm<CodeInput>({
    defaultValues: { code: "" },
    errorFields: { invalid_code: "code" },
    async onSubmit(codeInput) {
      await verifyEmail({ codeInput }).unwrap()
      showToast(t("auth.verify.done"))
      navigation.goBack()
    },
  })

  useEffect(() => {
    void requestCode()
  }, [requestCode])

  const errorText = codeRequest.error
    ? getErrorText(codeRequest.error)
    : form.errorText

  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <Button
          label={t("auth.verify.submit")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ScreenIntro
        title={t("auth.verify.title")}
        message={t("auth.verify.message", { email })}
      />
      <FormField
        control={form.control}
        name="code"
        {...getCodeFieldProps()}
        autoFocus
        onSubmitEditing={form.submit}
      />
      {!!errorText && <Notice message={errorText} />}
      <ResendCodeButton requestCode={() => requestCode()} />
    </FormScreen>
  )
}
