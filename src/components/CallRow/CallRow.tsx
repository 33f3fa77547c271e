import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Pressable } from "react-native-gesture-handler"

import { Avatar } from "components/Avatar/Avatar"
import { Quote } from "components/Quote/Quote"
import { ScoreRing } from "components/ScoreRing/ScoreRing"
import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import { TimestampChip } from "components/TimestampChip/TimestampChip"
import { useIsCompactLayout } from "hooks/useIsCompactLayout"
import { useCallName } from "hooks/useCallName"
import { api, type Call, type SegmentExcerpt } from "services/api"
import { callStatusTones, getCallStatusLabel } from "utils/callStatus"
import { formatDayAndTime, formatTime } from "utils/formatDate"
import { formatRoundedDuration } from "utils/formatDuration"
import { joinDetails } from "utils/joinDetails"

import { styles } from "./styles"

type CallRowProps = {
  call: Call
  /** `date` titles the row with its date, for a list of one contact's calls. */
  variant?: "contact" | "date"
  /** Leaves the day out, for a row under a day header. */
  isUnderDayHeader?: boolean
  /** A matching segment, which the row quotes and opens. */
  segment?: SegmentExcerpt
  /** Offered to screen readers and on a long press. */
  onDelete?: () => void
}

/** A call in a list. It opens Call Detail. Its container supplies the gutters. */
export function CallRow({
  call,
  variant = "contact",
  isUnderDayHeader = false,
  segment,
  onDelete,
}: CallRowProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const name = useCallName(call)
  const isCompact = useIsCompactLayout()
  const prefetchCall = api.usePrefetch("getCall")

  const {
    overall,
    overallBand,
    objectionTypes: [objectionType],
  } = call
  const isScored = overall !== undefined && overallBand !== undefined
  const time = isUnderDayHeader
    ? formatTime(call.startedAt)
    : formatDayAndTime(call.startedAt)
  const duration =
    call.durationSec > 0 && formatRoundedDuration(call.durationSec)
  const [title, subtitle] =
    variant === "date"
      ? [
          time,
          joinDetails(
            duration,
            objectionType && t(`common.objectionNames.${objectionType}`)
          ),
        ]
      : [name, joinDetails(time, duration)]
  // Where width is scarce, the ring alone says that a call is ready.
  const hasStatusTag = !isScored || (isUnderDayHeader && !isCompact)

  function openCall() {
    navigation.navigate("CallDetail", {
      callId: call.id,
      startMs: segment?.startMs,
    })
  }

  // React Native's Pressable would also fire at the end of a swipe.
  return (
    <Pressable
      role="button"
      accessibilityActions={[
        { name: "activate" },
        ...(onDelete
          ? [{ name: "delete", label: t("calls.delete.action") }]
          : []),
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === "delete" ? onDelete?.() : openCall()
      }
      onPressIn={() => prefetchCall({ callId: call.id })}
      onPress={openCall}
      onLongPress={onDelete}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.summary}>
        {variant === "contact" && <Avatar name={call.contact?.name} />}
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={isCompact ? 2 : 1}>
            {title}
          </Text>
          {subtitle !== "" && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {hasStatusTag && (
          <Tag
            label={getCallStatusLabel(call)}
            tone={callStatusTones[call.status]}
          />
        )}
        {isScored && <ScoreRing score={overall} band={overallBand} />}
      </View>
      {segment && (
        <View style={styles.excerpt}>
          <View style={styles.text}>
            <Quote
              text={segment.text}
              speaker={segment.speaker}
              numberOfLines={3}
            />
          </View>
          <TimestampChip startMs={segment.startMs} />
        </View>
      )}
    </Pressable>
  )
}
