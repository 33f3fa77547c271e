import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { FormField } from "components/FormField/FormField"
import { Notice } from "components/Notice/Notice"
import { useToast } from "components/Toast/useToast"
import { useServerForm } from "hooks/useServerForm"
import { useRenameTeamMutation, type TeamInput } from "services/api"
import { getTeamNameFieldProps } from "utils/teamFields"

import { styles } from "../styles"

type RenameFormProps = { teamName: string; onRenamed: () => void }

export function RenameForm({ teamName, onRenamed }: RenameFormProps) {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const [renameTeam] = useRenameTeamMutation()
  const form = useServerForm<TeamInput>({
    defaultValues: { name: teamName },
    async onSubmit({ name }) {
      await renameTeam({ teamInput: { name: name.trim() } }).unwrap()
      onRenamed()
      showToast(t("team.settings.renamed"))
    },
  })

  return (
    <View style={styles.form}>
      <FormField
        control={form.control}
        name="name"
        {...getTeamNameFieldProps()}
        onSubmitEditing={form.submit}
      />
      {!!form.errorText && <Notice message={form.errorText} />}
      <Button
        label={t("common.actions.save")}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </View>
  )
}
