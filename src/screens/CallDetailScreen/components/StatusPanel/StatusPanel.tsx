import { useNavigation } from "@react-navigation/native"
import MicOff from "lucide-react-native/icons/mic-off"
import PhoneCall from "lucide-react-native/icons/phone-call"
import PhoneMissed from "lucide-react-native/icons/phone-missed"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import Timer from "lucide-react-native/icons/timer"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Voicemail from "lucide-react-native/icons/voicemail"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { Card } from "components/Card/Card"
import { EmptyState } from "components/EmptyState/EmptyState"
import { Icon } from "components/Icon/Icon"
import { ScrollContent } from "components/Screen/Screen"
import { Text } from "components/Text/Text"
import { useToast } from "components/Toast/useToast"
import {
  useRetryAnalysisMutation,
  type Call,
  type CallDetail,
} from "services/api"
import { getErrorText } from "services/api/errors"
import { sizes, tones } from "styles/theme"
import { callStatusTones } from "utils/callStatus"

import { OutcomeChips } from "../OutcomeChips/OutcomeChips"
import { styles } from "./styles"

function explainStatus({
  status,
  endReason,
  failureReason,
  outcome,
  recordingState,
}: Call) {
  switch (status) {
    case "active":
      return { icon: PhoneCall, cause: "active" } as const
    case "unanswered": {
      const hasOwnText =
        endReason === "no_answer" ||
        endReason === "busy" ||
        endReason === "rejected"
      return {
        icon: PhoneMissed,
        cause: hasOwnText ? endReason : "canceled",
      } as const
    }
    case "not_recorded":
      return {
        icon: MicOff,
        cause: recordingState === "discarded" ? "discarded" : "not_recorded",
      } as const
    case "too_short":
      return outcome === "voicemail"
        ? ({ icon: Voicemail, cause: "voicemail" } as const)
        : ({ icon: Timer, cause: "too_short" } as const)
    default:
      return {
        icon: TriangleAlert,
        cause: failureReason ?? "analysis_failed",
      } as const
  }
}

/** Says why a call has no feedback, and what the rep can do about it. */
export function StatusPanel({
  detail: { call, canRetryAnalysis },
}: {
  detail: CallDetail
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { showErrorToast } = useToast()
  const [retryAnalysis, { isLoading }] = useRetryAnalysisMutation()
  const { icon, cause } = explainStatus(call)
  const tone = callStatusTones[call.status]
  const explanation = {
    icon,
    tone,
    title: t(`callDetail.statuses.${cause}.title`),
    message: t(`callDetail.statuses.${cause}.message`),
  }

  async function requestRetry() {
    const { error } = await retryAnalysis({ callId: call.id })
    if (error) showErrorToast(getErrorText(error))
  }

  if (call.status === "active") {
    const returnToCall = () =>
      navigation.navigate("ActiveCall", undefined, { pop: true })
    return (
      <EmptyState
        {...explanation}
        action={{
          label: t("callDetail.actions.returnToCall"),
          onPress: returnToCall,
        }}
      />
    )
  }
  if (!call.answeredAt && !canRetryAnalysis)
    return <EmptyState {...explanation} />

  return (
    <ScrollContent>
      <Card tone={tone} style={styles.card}>
        <View style={styles.heading}>
          <Icon glyph={icon} size={sizes.iconLarge} color={tones[tone].text} />
          <Text role="heading" variant="heading" style={styles.title}>
            {explanation.title}
          </Text>
        </View>
        <Text variant="small">{explanation.message}</Text>
        {canRetryAnalysis && (
          <Button
            size="small"
            label={t("callDetail.actions.retryAnalysis")}
            icon={RotateCw}
            isLoading={isLoading}
            onPress={requestRetry}
            style={styles.retryButton}
          />
        )}
      </Card>
      <OutcomeChips call={call} />
    </ScrollContent>
  )
}
