import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Chip } from "components/Chip/Chip"
import { ChipRow } from "components/ChipRow/ChipRow"
import { DiscardGuard } from "components/DiscardGuard/DiscardGuard"
import { Screen, ScrollContent } from "components/Screen/Screen"
import { StackHeader } from "components/StackHeader/StackHeader"
import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import type { StackScreenProps } from "navigation/routes"

import { AnswerForm } from "./components/AnswerForm"
import { PromptGuide, PromptGuideSkeleton } from "./components/PromptGuide"
import { drillTypes, type DrillPrompt } from "./drillPrompts"
import { styles } from "./styles"
import { useDrill } from "./useDrill"

export function ObjectionDrillScreen({
  route,
}: StackScreenProps<"ObjectionDrill">) {
  const { t } = useTranslation()
  const drill = useDrill(route.params)
  const { prompt, contact } = drill
  const [answeredPrompt, setAnsweredPrompt] = useState<DrillPrompt>()
  const [draftsByPromptId, setDraftsByPromptId] = useState<
    Record<string, string>
  >({})

  if (answeredPrompt) {
    const closeForm = (draft: string) => {
      setDraftsByPromptId({ ...draftsByPromptId, [answeredPrompt.id]: draft })
      setAnsweredPrompt(undefined)
    }
    return (
      <AnswerForm
        prompt={answeredPrompt}
        type={drill.type}
        contactId={contact && route.params?.contactId}
        draft={draftsByPromptId[answeredPrompt.id] ?? ""}
        onClose={closeForm}
        onNext={drill.showNextPrompt}
      />
    )
  }

  return (
    <Screen
      header={<StackHeader title={t("drill.title")} />}
      footer={
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t("drill.next")}
            onPress={drill.showNextPrompt}
            style={styles.secondaryAction}
          />
          <Button
            label={t("drill.tryAnswer")}
            isDisabled={!prompt}
            onPress={() => setAnsweredPrompt(prompt)}
            style={styles.primaryAction}
          />
        </View>
      }
    >
      <ChipRow style={styles.types}>
        {drillTypes.map((type) => (
          <Chip
            key={type}
            label={t(`common.objectionTypes.${type}`)}
            isSelected={type === drill.type}
            onPress={() => drill.selectType(type)}
          />
        ))}
      </ChipRow>
      <ScrollContent key={prompt?.id}>
        <View style={styles.context}>
          <Tag
            tone="accent"
            label={t(`common.methodologies.${drill.methodology}`)}
          />
          {contact && (
            <Tag
              tone="contact"
              label={t(
                contact.discType
                  ? "drill.forContactWithType"
                  : "drill.forContact",
                {
                  name: contact.firstName,
                  discType: contact.discType,
                }
              )}
              style={styles.contactTag}
            />
          )}
          <Text variant="caption" color="textMuted" style={styles.position}>
            {t("drill.position", {
              position: drill.position,
              count: drill.promptCount,
            })}
          </Text>
        </View>
        {prompt ? <PromptGuide prompt={prompt} /> : <PromptGuideSkeleton />}
      </ScrollContent>
      <DiscardGuard
        hasChanges={Object.values(draftsByPromptId).some((draft) =>
          draft.trim()
        )}
      />
    </Screen>
  )
}
