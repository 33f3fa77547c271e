import { useNavigation } from "@react-navigation/native"
import { skipToken } from "@reduxjs/toolkit/query"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "components/Card/Card"
import { Quote } from "components/Quote/Quote"
import { Text } from "components/Text/Text"
import { TimestampChip } from "components/TimestampChip/TimestampChip"
import { useCallName } from "hooks/useCallName"
import { useGetCallQuery, useGetTranscriptQuery, type Call } from "services/api"
import { formatDayAndTime } from "utils/formatDate"

import { styles } from "../styles"

type SubjectCardProps = { callId: string; startMs?: number }

function CallTitle({ call }: { call: Call }) {
  return (
    <View>
      <Text variant="rowTitle" numberOfLines={2}>
        {useCallName(call)}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatDayAndTime(call.startedAt)}
      </Text>
    </View>
  )
}

/** The call or segment that a thread is about. The conversation does not wait for it. */
export function SubjectCard({ callId, startMs }: SubjectCardProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isSegment = startMs !== undefined
  const { data: detail } = useGetCallQuery({ callId })
  const { data: transcript } = useGetTranscriptQuery(
    isSegment ? { callId } : skipToken
  )
  const segment = transcript?.segments.find((item) => item.startMs === startMs)

  return (
    <Card
      onPress={() => navigation.navigate("CallDetail", { callId, startMs })}
    >
      <View style={styles.subjectHeader}>
        <Text variant="label" color="accent" style={styles.subjectLabel}>
          {t(isSegment ? "coach.subject.segment" : "coach.subject.call")}
        </Text>
        {isSegment && <TimestampChip startMs={startMs} />}
      </View>
      {detail && <CallTitle call={detail.call} />}
      {segment && (
        <Quote
          text={segment.text}
          speaker={segment.speaker}
          numberOfLines={6}
        />
      )}
    </Card>
  )
}
