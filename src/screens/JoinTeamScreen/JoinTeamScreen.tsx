import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import { useTranslation } from "react-i18next"

import { Card } from "components/Card/Card"
import { FormField } from "components/FormField/FormField"
import { Tag } from "components/Tag/Tag"
import { TeamSetupForm } from "components/TeamSetupForm/TeamSetupForm"
import { Text } from "components/Text/Text"
import { useToast } from "components/Toast/useToast"
import { useServerForm } from "hooks/useServerForm"
import { useSignedInUser } from "hooks/useSignedInUser"
import type { StackScreenProps } from "navigation/routes"
import { limits, useJoinTeamMutation, type JoinInput } from "services/api"

import { styles } from "./styles"

export function JoinTeamScreen({
  navigation,
  route,
}: StackScreenProps<"JoinTeam">) {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { email } = useSignedInUser()
  const [joinTeam] = useJoinTeamMutation()
  const form = useServerForm<JoinInput>({
    defaultValues: { code: "" },
    errorFields: {
      invite_not_found: "code",
      invite_expired: "code",
      invite_used: "code",
      invite_revoked: "code",
      invite_wrong_email: "code",
    },
    async onSubmit(joinInput) {
      const { name } = await joinTeam({ joinInput }).unwrap()
      showToast(t("team.join.done", { name }))
      navigation.goBack()
    },
  })

  return (
    <TeamSetupForm
      title={t("team.join.title")}
      message={t("team.join.message", { email })}
      submitLabel={t("team.join.submit")}
      isSkippable={route.params?.isSkippable}
      form={form}
    >
      <FormField
        control={form.control}
        name="code"
        label={t("team.join.codeLabel")}
        rules={{ required: t("team.join.codeRequired") }}
        maxLength={limits.JoinInput.code.maxLength}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Card style={styles.card}>
        <Tag icon={Eye} tone="accent" label={t("team.privacy.visibleTitle")} />
        <Text>{t("team.privacy.visible")}</Text>
      </Card>
      <Card style={styles.card}>
        <Tag icon={EyeOff} tone="good" label={t("team.privacy.hiddenTitle")} />
        <Text>{t("team.privacy.hidden")}</Text>
      </Card>
    </TeamSetupForm>
  )
}
