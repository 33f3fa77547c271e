import { useTranslation } from "react-i18next"

import { Text, type TextProps } from "components/Text/Text"
import { useCurrentTime } from "hooks/useCurrentTime"
import type { CallSession } from "store/activeCall"
import { formatTimestamp } from "utils/formatDuration"

import { styles } from "./styles"

type CallStatusTextProps = TextProps & { session: CallSession }

/** The time since the answer, or what the call is waiting for. */
export function CallStatusText({
  session,
  style,
  ...props
}: CallStatusTextProps) {
  const { t } = useTranslation()
  const currentTimeMs = useCurrentTime()
  const { answeredAt, ringingAt } = session.call

  function getStatusText() {
    if (session.mediaState === "reconnecting") {
      return t("activeCall.status.reconnecting")
    }
    if (!answeredAt) {
      return t(`activeCall.status.${ringingAt ? "ringing" : "calling"}`)
    }
    const elapsedMs = Math.max(0, currentTimeMs - Date.parse(answeredAt))
    return formatTimestamp(elapsedMs).padStart("00:00".length, "0")
  }

  return (
    <Text role="timer" style={[styles.text, style]} {...props}>
      {getStatusText()}
    </Text>
  )
}
