import { useTranslation } from "react-i18next"

import { FormField } from "components/FormField/FormField"
import { TeamSetupForm } from "components/TeamSetupForm/TeamSetupForm"
import { useServerForm } from "hooks/useServerForm"
import type { StackScreenProps } from "navigation/routes"
import { useCreateTeamMutation, type TeamInput } from "services/api"
import { getTeamNameFieldProps } from "utils/teamFields"

export function CreateTeamScreen({
  navigation,
  route,
}: StackScreenProps<"CreateTeam">) {
  const { t } = useTranslation()
  const [createTeam] = useCreateTeamMutation()
  const form = useServerForm<TeamInput>({
    defaultValues: { name: "" },
    async onSubmit({ name }) {
      await createTeam({ teamInput: { name: name.trim() } }).unwrap()
      navigation.replace("TeamInvites")
    },
  })

  return (
    <TeamSetupForm
      title={t("team.create.title")}
      message={t("team.create.message")}
      submitLabel={t("team.create.submit")}
      isSkippable={route.params?.isSkippable}
      form={form}
    >
      <FormField
        control={form.control}
        name="name"
        {...getTeamNameFieldProps()}
        placeholder={t("team.create.placeholder")}
        onSubmitEditing={form.submit}
      />
    </TeamSetupForm>
  )
}
