import Copy from "lucide-react-native/icons/copy"
import MessageCircle from "lucide-react-native/icons/message-circle"
import Target from "lucide-react-native/icons/target"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ActionSheet } from "components/ActionSheet/ActionSheet"
import { Quote } from "components/Quote/Quote"
import { useToast } from "components/Toast/useToast"
import type { Call, TranscriptSegment } from "services/api"
import { useServices } from "services/device/ServicesContext"
import { formatTimestamp } from "utils/formatDuration"

import { useCallActions } from "../../hooks/useCallActions"
import { styles } from "./styles"

type SegmentMenuProps = {
  call: Call
  /** The menu is open while this is set. */
  segment: TranscriptSegment | undefined
  speakerName: string
  onClose: () => void
}

export function SegmentMenu({
  call,
  segment,
  speakerName,
  onClose,
}: SegmentMenuProps) {
  const { t } = useTranslation()
  const { clipboard } = useServices()
  const { showToast } = useToast()
  const { askCoach, canShareInsight, shareInsight, practiceObjection } =
    useCallActions(call)
  const { startMs = 0, text = "", speaker, objectionType } = segment ?? {}

  function copySegment() {
    clipboard.copyText(text)
    showToast(t("callDetail.transcript.copied"))
  }

  return (
    <ActionSheet
      isOpen={!!segment}
      onClose={onClose}
      title={t("callDetail.transcript.segmentTitle", {
        speaker: speakerName,
        time: formatTimestamp(startMs),
      })}
      actions={[
        {
          icon: MessageCircle,
          label: t("callDetail.transcript.askCoach"),
          onPress: () => askCoach(startMs),
        },
        objectionType &&
          objectionType !== "other" && {
            icon: Target,
            label: t("calls.objection.practice"),
            onPress: () => practiceObjection(objectionType),
          },
        canShareInsight && {
          icon: Users,
          label: t("callDetail.actions.shareInsight"),
          onPress: () => shareInsight(segment?.id),
        },
        {
          icon: Copy,
          label: t("callDetail.transcript.copy"),
          onPress: copySegment,
        },
      ]}
    >
      <View style={styles.menuQuote}>
        <Quote text={text} speaker={speaker} numberOfLines={4} />
      </View>
    </ActionSheet>
  )
}
