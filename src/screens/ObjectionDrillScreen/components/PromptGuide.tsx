import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark"
import { useTranslation } from "react-i18next"

import { Card } from "components/Card/Card"
import { FadeIn } from "components/FadeIn/FadeIn"
import { IconTextRow } from "components/IconTextRow/IconTextRow"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Skeleton, SkeletonBlock } from "components/Skeleton/Skeleton"
import { Text } from "components/Text/Text"
import { radii } from "styles/theme"

import type { DrillPrompt } from "../drillPrompts"
import { styles } from "../styles"
import { ObjectionCard } from "./ObjectionCard"

export function PromptGuide({ prompt }: { prompt: DrillPrompt }) {
  const { t } = useTranslation()
  return (
    <FadeIn>
      <ObjectionCard prompt={prompt} />
      <SectionLabel label={t("drill.askFirst")} />
      {prompt.questions.map((question) => (
        <IconTextRow
          key={question}
          icon={CircleQuestionMark}
          color="accent"
          text={question}
        />
      ))}
      <SectionLabel label={t("drill.modelResponse")} />
      <Card>
        <Text>{t("common.quote", { text: prompt.response })}</Text>
        <Text variant="caption" color="textMuted">
          {prompt.explanation}
        </Text>
      </Card>
    </FadeIn>
  )
}

export function PromptGuideSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={116} radius={radii.card} />
      <SkeletonBlock width="80%" />
      <SkeletonBlock width="65%" />
      <SkeletonBlock height={150} radius={radii.card} />
    </Skeleton>
  )
}
