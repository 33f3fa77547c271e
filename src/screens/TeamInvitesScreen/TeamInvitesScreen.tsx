import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { DiscardGuard } from "components/DiscardGuard/DiscardGuard"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { StackHeader } from "components/StackHeader/StackHeader"
import { useToast } from "components/Toast/useToast"
import { useServerForm } from "hooks/useServerForm"
import { limits, useCreateInvitesMutation } from "services/api"

import { PendingInvites } from "./components/PendingInvites"
import { splitEmails } from "./splitEmails"

export function TeamInvitesScreen() {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const [createInvites, { data: result }] = useCreateInvitesMutation()
  const form = useServerForm<{ emails: string }>({
    defaultValues: { emails: "" },
    async onSubmit({ emails }) {
      const { invites, skipped } = await createInvites({
        inviteInput: { emails: splitEmails(emails) },
      }).unwrap()
      if (invites.length > 0)
        showToast(t("team.invites.sent", { count: invites.length }))
      // A mistyped email stays in the field to be corrected.
      const mistyped = skipped.filter(
        ({ reason }) => reason === "invalid_email"
      )
      form.setValue("emails", mistyped.map(({ email }) => email).join("\n"))
    },
  })
  const skippedText = result?.skipped
    .map(({ email, reason }) => t(`team.invites.skipped.${reason}`, { email }))
    .join("\n")

  function validateEmails(text: string) {
    const emailCount = splitEmails(text).length
    const max = limits.InviteInput.emails.maxItems
    if (emailCount === 0) return t("team.invites.emailsRequired")
    return emailCount <= max || t("team.invites.tooMany", { max })
  }

  return (
    <FormScreen
      header={<StackHeader title={t("team.invites.title")} />}
      footer={
        <Button
          label={t("team.invites.submit")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <FormField
        control={form.control}
        name="emails"
        label={t("team.invites.emailsLabel")}
        placeholder={t("team.invites.emailsPlaceholder")}
        hint={t("team.invites.emailsHint")}
        rules={{ validate: validateEmails }}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {!!form.errorText && <Notice message={form.errorText} />}
      {!!skippedText && <Notice tone="warn" message={skippedText} />}
      <PendingInvites />
      <DiscardGuard hasChanges={!!form.watch("emails").trim()} />
    </FormScreen>
  )
}
