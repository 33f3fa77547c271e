import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { StackHeader } from "components/StackHeader/StackHeader"
import { Text } from "components/Text/Text"
import { useToast } from "components/Toast/useToast"
import { useServerForm } from "hooks/useServerForm"
import type { StackScreenProps } from "navigation/routes"
import {
  useChangePasswordMutation,
  type PasswordChangeInput,
} from "services/api"
import {
  getCurrentPasswordFieldProps,
  getNewPasswordFieldProps,
} from "utils/accountFields"

export function ChangePasswordScreen({
  navigation,
}: StackScreenProps<"ChangePassword">) {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const [changePassword] = useChangePasswordMutation()
  const form = useServerForm<PasswordChangeInput>({
    defaultValues: { currentPassword: "", newPassword: "" },
    errorFields: { wrong_password: "currentPassword" },
    async onSubmit(passwordChangeInput) {
      await changePassword({ passwordChangeInput }).unwrap()
      showToast(t("auth.reset.done"))
      navigation.goBack()
    },
  })

  return (
    <FormScreen
      header={<StackHeader title={t("auth.changePassword.title")} />}
      footer={
        <Button
          label={t("auth.changePassword.submit")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text color="textMuted">{t("auth.changePassword.message")}</Text>
      <FormField
        control={form.control}
        name="currentPassword"
        {...getCurrentPasswordFieldProps()}
        label={t("auth.fields.currentPassword")}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("newPassword")}
      />
      <FormField
        control={form.control}
        name="newPassword"
        {...getNewPasswordFieldProps()}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {!!form.errorText && <Notice message={form.errorText} />}
    </FormScreen>
  )
}
