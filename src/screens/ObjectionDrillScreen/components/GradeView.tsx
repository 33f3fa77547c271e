import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "components/Card/Card"
import { FadeIn } from "components/FadeIn/FadeIn"
import { Quote } from "components/Quote/Quote"
import { ScoreRing } from "components/ScoreRing/ScoreRing"
import { SectionLabel } from "components/SectionLabel/SectionLabel"
import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import type { Grade } from "services/api"

import { styles } from "../styles"

export function GradeView({
  response,
  grade,
}: {
  response: string
  grade: Grade
}) {
  const { t } = useTranslation()
  const verdict = t(`drill.answer.verdicts.${grade.band}`)
  useAnnouncement(`${verdict}. ${grade.feedback}`)

  return (
    <FadeIn>
      <SectionLabel label={t("drill.answer.label")} />
      <Quote text={response} speaker="rep" />
      <View role="alert" style={styles.grade}>
        <ScoreRing score={grade.score} band={grade.band} size={60} isAnimated />
        <View style={styles.gradeText}>
          <Text variant="heading">{verdict}</Text>
          <Text>{grade.feedback}</Text>
        </View>
      </View>
      <SectionLabel label={t("drill.answer.better")} />
      <Card tone="accent">
        <Text>{t("common.quote", { text: grade.betterResponse })}</Text>
      </Card>
    </FadeIn>
  )
}
