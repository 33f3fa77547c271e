import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { Quote } from "components/Quote/Quote"
import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import { TimestampChip } from "components/TimestampChip/TimestampChip"
import type { Objection } from "services/api"

import { styles } from "./styles"

type ObjectionCardProps = {
  objection: Objection
  onPlay: () => void
  onPractice: () => void
}

export function ObjectionCard({
  objection,
  onPlay,
  onPractice,
}: ObjectionCardProps) {
  const { t } = useTranslation()

  return (
    <Card style={styles.objection}>
      <View style={styles.objectionHeader}>
        <Tag label={t(`common.objectionTypes.${objection.type}`)} tone="warn" />
        <TimestampChip startMs={objection.startMs} onPress={onPlay} />
      </View>
      <Quote text={objection.quote} />
      <Text selectable>
        <Text variant="bodyStrong">{t("callDetail.feedback.try")} </Text>
        {t("common.quote", { text: objection.suggestedResponse })}
      </Text>
      {objection.type !== "other" && (
        <Button
          variant="link"
          label={t("calls.objection.practice")}
          onPress={onPractice}
          style={styles.practiceLink}
        />
      )}
    </Card>
  )
}
