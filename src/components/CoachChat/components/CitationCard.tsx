import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "components/Card/Card"
import { Quote } from "components/Quote/Quote"
import { Text } from "components/Text/Text"
import { TimestampChip } from "components/TimestampChip/TimestampChip"
import { useRegion } from "hooks/useRegion"
import { api, type Citation } from "services/api"
import { formatDay } from "utils/formatDate"
import { formatTimestamp } from "utils/formatDuration"
import { formatPhoneNumber } from "utils/formatPhoneNumber"
import { joinDetails } from "utils/joinDetails"

import { styles } from "./styles"

/** Opens Call Detail at the quoted segment. */
export function CitationCard({ citation }: { citation: Citation }) {
  const { callId, startMs, speaker, quote } = citation
  const { t } = useTranslation()
  const navigation = useNavigation()
  const region = useRegion()
  const prefetchTranscript = api.usePrefetch("getTranscript")
  const name = citation.contactName ?? formatPhoneNumber(citation, region)
  const day = formatDay(citation.callStartedAt)

  function openSegment() {
    prefetchTranscript({ callId })
    navigation.navigate("CallDetail", { callId, startMs })
  }

  return (
    <Card
      aria-label={t("coach.citation", {
        speaker: speaker === "rep" ? t("common.you") : name,
        quote,
        name,
        day,
        time: formatTimestamp(startMs),
      })}
      onPress={openSegment}
      style={styles.citation}
    >
      <View style={styles.citationHeader}>
        <Text variant="smallStrong" style={styles.filling}>
          {joinDetails(name, day)}
        </Text>
        <TimestampChip startMs={startMs} />
      </View>
      <Quote text={quote} speaker={speaker} numberOfLines={4} />
    </Card>
  )
}
