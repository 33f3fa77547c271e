import Info from "lucide-react-native/icons/info"
import PhoneIncoming from "lucide-react-native/icons/phone-incoming"
import Timer from "lucide-react-native/icons/timer"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { useCurrentTime } from "hooks/useCurrentTime"
import { getRecordingStatus } from "services/call/recordingStatus"
import type { CallSession } from "store/activeCall"
import { formatTimestamp } from "utils/formatDuration"

import { styles } from "../styles"
import { usePlayNotice } from "../usePlayNotice"
import { CallCue } from "./CallCue"

const timeLimitWarningMs = 5 * 60_000

export function CallNotices({ session }: { session: CallSession }) {
  const { t } = useTranslation()
  const { call, mediaState, isInterrupted } = session
  const { playNotice, isLoading } = usePlayNotice(call.id)
  const currentTimeMs = useCurrentTime()

  const remainingMs = call.timeLimitAt
    ? Math.max(0, Date.parse(call.timeLimitAt) - currentTimeMs)
    : Infinity
  const isAwaitingNotice = getRecordingStatus(call) === "awaitingNotice"

  const cues = [
    mediaState === "reconnecting" && {
      icon: WifiOff,
      message: t("activeCall.reconnectingHint"),
    },
    isInterrupted && {
      icon: PhoneIncoming,
      message: t("activeCall.interrupted"),
    },
    remainingMs <= timeLimitWarningMs && {
      icon: Timer,
      message: t("activeCall.timeLimitWarning", {
        time: formatTimestamp(remainingMs),
      }),
    },
    isAwaitingNotice && { icon: Info, message: t("activeCall.extension.hint") },
  ].filter((cue) => cue !== false)

  if (cues.length === 0) {
    return null
  }
  return (
    <View style={styles.card}>
      {cues.map((cue, index) => (
        <CallCue key={index} {...cue} />
      ))}
      {isAwaitingNotice && (
        <Button
          variant="tinted"
          label={t("activeCall.extension.playNotice")}
          isLoading={isLoading}
          onPress={playNotice}
        />
      )}
    </View>
  )
}
