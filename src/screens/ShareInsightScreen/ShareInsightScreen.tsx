import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { DiscardGuard } from "components/DiscardGuard/DiscardGuard"
import { FormField } from "components/FormField/FormField"
import { FormScreen } from "components/FormScreen/FormScreen"
import { Notice } from "components/Notice/Notice"
import { QueryView } from "components/QueryView/QueryView"
import { Skeleton, SkeletonBlock } from "components/Skeleton/Skeleton"
import { StackHeader } from "components/StackHeader/StackHeader"
import { Text } from "components/Text/Text"
import { useToast } from "components/Toast/useToast"
import { useServerForm } from "hooks/useServerForm"
import type { StackScreenProps } from "navigation/routes"
import {
  limits,
  useGetTranscriptQuery,
  useShareInsightMutation,
} from "services/api"
import { radii } from "styles/theme"

import { ExcerptField } from "./components/ExcerptField"

export function ShareInsightScreen({
  navigation,
  route,
}: StackScreenProps<"ShareInsight">) {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { callId } = route.params
  const transcript = useGetTranscriptQuery({ callId })
  const [shareInsight, { isSuccess }] = useShareInsightMutation()
  const [segmentId, setSegmentId] = useState(route.params.segmentId)
  const form = useServerForm<{ note: string }>({
    defaultValues: { note: "" },
    async onSubmit({ note }) {
      await shareInsight({
        sharedInsightInput: { callId, segmentId, note: note.trim() },
      }).unwrap()
      showToast(t("team.share.done"))
    },
  })
  useEffect(() => {
    if (isSuccess) navigation.goBack()
  }, [isSuccess, navigation])

  function validateNote(note: string) {
    const characterCount = [...note.trim()].length
    const max = limits.SharedInsightInput.note.maxLength
    if (characterCount === 0) return t("team.share.noteRequired")
    return characterCount <= max || t("team.share.noteLength", { max })
  }

  return (
    <FormScreen
      header={<StackHeader title={t("team.share.title")} />}
      footer={
        <Button
          label={t("team.share.submit")}
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Text color="textMuted">{t("team.share.message")}</Text>
      <FormField
        control={form.control}
        name="note"
        label={t("team.share.noteLabel")}
        placeholder={t("team.share.notePlaceholder")}
        rules={{ validate: validateNote }}
        multiline
      />
      {!!form.errorText && <Notice message={form.errorText} />}
      <QueryView
        isCompact
        query={transcript}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={96} radius={radii.card} />
          </Skeleton>
        }
      >
        {({ segments }) => (
          <ExcerptField
            segments={segments}
            segmentId={segmentId}
            onChange={setSegmentId}
          />
        )}
      </QueryView>
      <DiscardGuard hasChanges={!isSuccess && !!form.watch("note").trim()} />
    </FormScreen>
  )
}
