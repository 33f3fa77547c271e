import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "components/Text/Text"

import type { DrillPrompt } from "../drillPrompts"
import { styles } from "../styles"

const longObjectionLength = 110

export function ObjectionCard({ prompt }: { prompt: DrillPrompt }) {
  const { t } = useTranslation()
  const isLong = prompt.objection.length > longObjectionLength
  return (
    <View aria-live="polite" style={styles.objectionCard}>
      <Text variant="label" color="textInverseMuted">
        {prompt.source}
      </Text>
      <Text variant={isLong ? "rowTitle" : "subtitle"} color="textInverse">
        {t("common.quote", { text: prompt.objection })}
      </Text>
    </View>
  )
}
