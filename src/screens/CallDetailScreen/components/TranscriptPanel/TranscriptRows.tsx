import Ellipsis from "lucide-react-native/icons/ellipsis"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "components/IconButton/IconButton"
import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import type { TranscriptGap, TranscriptSegment } from "services/api"
import { colors, tones } from "styles/theme"
import { formatTimestamp } from "utils/formatDuration"

import { styles } from "./styles"

const speakerTones = { rep: tones.accent, contact: tones.contact }

type SegmentRowProps = {
  segment: TranscriptSegment
  speakerName: string
  isActive: boolean
  isCurrentMatch: boolean
  pattern: RegExp | undefined
  onSelect: (startMs: number) => void
  onOpenMenu: (segment: TranscriptSegment) => void
}

export const SegmentRow = memo(function Row({
  segment,
  speakerName,
  isActive,
  isCurrentMatch,
  pattern,
  onSelect,
  onOpenMenu,
}: SegmentRowProps) {
  const { t } = useTranslation()
  const tone = speakerTones[segment.speaker]
  const time = formatTimestamp(segment.startMs)
  const parts = pattern ? segment.text.split(pattern) : [segment.text]

  return (
    <View>
      <Touchable
        accessibilityHint={t("callDetail.transcript.playHint")}
        testID={isActive ? "active-segment" : undefined}
        onPress={() => onSelect(segment.startMs)}
        onLongPress={() => onOpenMenu(segment)}
        style={[
          styles.segment,
          isActive && { backgroundColor: colors[tone.tint] },
        ]}
      >
        <View style={styles.segmentHeader}>
          <Text
            variant="smallStrong"
            color={tone.text}
            numberOfLines={1}
            style={styles.speaker}
          >
            {speakerName}
          </Text>
          <Text variant="caption" color="textMuted" style={styles.time}>
            {time}
          </Text>
          {segment.objectionType && (
            <Tag
              label={t(`common.objectionNames.${segment.objectionType}`)}
              tone="warn"
            />
          )}
          {segment.hasOpenQuestion && (
            <Tag label={t("callDetail.transcript.openQuestion")} tone="good" />
          )}
        </View>
        <Text>
          {parts.map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text
                key={index}
                style={isCurrentMatch ? styles.currentMatch : styles.match}
              >
                {part}
              </Text>
            )
          )}
        </Text>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        iconSize={16}
        color="textMuted"
        label={t("callDetail.transcript.segmentMenu", {
          speaker: speakerName,
          time,
        })}
        onPress={() => onOpenMenu(segment)}
        style={styles.menuButton}
      />
    </View>
  )
})

export function GapRow({ gap }: { gap: TranscriptGap }) {
  const { t } = useTranslation()

  return (
    <View style={styles.gap}>
      <Text variant="caption" color="textMuted" align="center">
        {t("callDetail.transcript.gap", {
          start: formatTimestamp(gap.startMs),
          end: formatTimestamp(gap.endMs),
        })}
      </Text>
    </View>
  )
}
