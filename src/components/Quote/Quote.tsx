import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "components/Text/Text"
import type { Speaker } from "services/api"

import { styles } from "./styles"

type QuoteProps = { text: string; speaker?: Speaker; numberOfLines?: number }

/** Words from a transcript, with quotation marks and a rule in the speaker's color. */
export function Quote({
  text,
  speaker = "contact",
  numberOfLines,
}: QuoteProps) {
  const { t } = useTranslation()

  return (
    <View style={[styles.quote, styles[speaker]]}>
      <Text variant="small" color="textMuted" numberOfLines={numberOfLines}>
        {t("common.quote", { text })}
      </Text>
    </View>
  )
}
