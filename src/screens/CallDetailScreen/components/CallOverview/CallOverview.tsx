import TrendingDown from "lucide-react-native/icons/trending-down"
import TrendingUp from "lucide-react-native/icons/trending-up"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Avatar } from "components/Avatar/Avatar"
import { ScoreRing } from "components/ScoreRing/ScoreRing"
import { Tag } from "components/Tag/Tag"
import { Text } from "components/Text/Text"
import { useIsCompactLayout } from "hooks/useIsCompactLayout"
import { useRegion } from "hooks/useRegion"
import type { CallDetail } from "services/api"
import { fontScaleLimits } from "styles/theme"
import { callStatusTones, getCallStatusLabel } from "utils/callStatus"
import { formatDayAndTime } from "utils/formatDate"
import { formatDuration } from "utils/formatDuration"
import { formatPhoneNumber } from "utils/formatPhoneNumber"
import { joinDetails } from "utils/joinDetails"

import { ringSize, styles } from "./styles"

function StatusTag({
  detail: { call, averageOverall },
}: {
  detail: CallDetail
}) {
  const { t } = useTranslation()
  if (call.overall === undefined || averageOverall === undefined) {
    return (
      <Tag
        label={getCallStatusLabel(call)}
        tone={callStatusTones[call.status]}
      />
    )
  }

  const difference = call.overall - averageOverall
  if (difference === 0) return <Tag label={t("callDetail.average.equal")} />
  return difference > 0 ? (
    <Tag
      label={t("callDetail.average.above", { count: difference })}
      tone="good"
      icon={TrendingUp}
    />
  ) : (
    <Tag
      label={t("callDetail.average.below", { count: -difference })}
      tone="warn"
      icon={TrendingDown}
    />
  )
}

export function CallOverview({ detail }: { detail: CallDetail }) {
  const { t } = useTranslation()
  const { call } = detail
  const region = useRegion()
  const isCompact = useIsCompactLayout()
  // The header already shows the name, or the number of a call without a contact.
  const title = call.contact
    ? call.contact.company || formatPhoneNumber(call, region)
    : t("callDetail.noContact")

  return (
    <View style={styles.overview}>
      {call.overall !== undefined && call.overallBand ? (
        <ScoreRing
          isAnimated
          score={call.overall}
          band={call.overallBand}
          size={ringSize}
        />
      ) : (
        <Avatar name={call.contact?.name} size={ringSize} />
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.title}
          >
            {title}
          </Text>
          {!isCompact && <StatusTag detail={detail} />}
        </View>
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={fontScaleLimits.compact}
        >
          {joinDetails(
            formatDayAndTime(call.startedAt),
            call.durationSec > 0 && formatDuration(call.durationSec)
          )}
        </Text>
        {isCompact && <StatusTag detail={detail} />}
      </View>
    </View>
  )
}
