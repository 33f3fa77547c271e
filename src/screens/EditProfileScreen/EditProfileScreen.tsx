import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { Avatar } from "components/Avatar/Avatar"
import { Button } from "components/Button/Button"
import { DiscardGuard } from "components/DiscardGuard/DiscardGuard"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useToast } from "components/Toast/useToast"
import { useServerForm } from "hooks/useServerForm"
import { useSignedInUser } from "hooks/useSignedInUser"
import type { StackScreenProps } from "navigation/routes"
import { useUpdateUserMutation } from "services/api"
import { getNameFieldProps } from "utils/accountFields"

export function EditProfileScreen({
  navigation,
}: StackScreenProps<"EditProfile">) {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { displayName, email } = useSignedInUser()
  const [updateUser, { isSuccess }] = useUpdateUserMutation()
  const form = useServerForm<{ displayName: string }>({
    defaultValues: { displayName },
    async onSubmit(userUpdate) {
      await updateUser({ userUpdate }).unwrap()
      showToast(t("settings.profileSaved"))
    },
  })

  useEffect(() => {
    if (isSuccess) navigation.goBack()
  }, [isSuccess, navigation])

  return (
    <FormScreen
      header={<StackHeader title={t("settings.editProfile")} />}
      footer={
        <Button
          label={t("common.actions.save")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Avatar name={form.watch("displayName")} size={72} tone="accent" />
      <FormField
        control={form.control}
        name="displayName"
        {...getNameFieldProps()}
        hint={t("settings.emailHint", { email })}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      {!!form.errorText && <Notice message={form.errorText} />}
      <DiscardGuard hasChanges={form.formState.isDirty && !isSuccess} />
    </FormScreen>
  )
}
