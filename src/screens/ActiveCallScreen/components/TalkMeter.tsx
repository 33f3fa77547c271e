import Lightbulb from "lucide-react-native/icons/lightbulb"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "components/Text/Text"
import { selectTalkTime } from "store/activeCall"
import { useAppSelector } from "store/hooks"
import { fontScaleLimits } from "styles/theme"
import { formatTimestamp } from "utils/formatDuration"
import { getFirstName } from "utils/formatName"

import { styles } from "../styles"
import { CallCue } from "./CallCue"

export function TalkMeter({ contactName }: { contactName?: string }) {
  const { t } = useTranslation()
  const talkTime = useAppSelector(selectTalkTime)
  const speechMs = talkTime ? talkTime.repMs + talkTime.contactMs : 0

  if (!talkTime || speechMs === 0) {
    return (
      <View style={styles.card}>
        <Text variant="small" color="textInverseMuted">
          {t("activeCall.talkMeter.waiting")}
        </Text>
        <View style={[styles.meterBar, styles.emptyBar]} />
      </View>
    )
  }

  const name = contactName
    ? getFirstName(contactName)
    : t("activeCall.talkMeter.contact")
  const repPercent = Math.round((talkTime.repMs / speechMs) * 100)
  const contactPercent = 100 - repPercent

  return (
    <View style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={t("activeCall.talkMeter.label", {
          name,
          repPercent,
          contactPercent,
        })}
        style={styles.meter}
      >
        <View style={styles.meterLabels}>
          <Text
            variant="smallStrong"
            color="textInverse"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {t("activeCall.talkMeter.share", {
              name: t("common.you"),
              percent: repPercent,
            })}
          </Text>
          <Text
            variant="smallStrong"
            color="textInverse"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.contactShare}
          >
            {t("activeCall.talkMeter.share", { name, percent: contactPercent })}
          </Text>
        </View>
        <View style={styles.meterBars}>
          <View
            style={[styles.meterBar, styles.repBar, { flex: repPercent }]}
          />
          <View
            style={[
              styles.meterBar,
              styles.contactBar,
              { flex: contactPercent },
            ]}
          />
        </View>
      </View>
      {talkTime.isLongMonologue && (
        <CallCue
          icon={Lightbulb}
          message={t("activeCall.talkMeter.monologue", {
            time: formatTimestamp(talkTime.monologueMs),
          })}
        />
      )}
    </View>
  )
}
