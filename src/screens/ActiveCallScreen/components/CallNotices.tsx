import Info from "lucide-react-native/icons/info"
import PhoneIncoming from "lucide-react-native/icons/phone-incoming"
import Timer from "lucide-react-native/icons/timer"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactNode } from "react"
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

type NoticeCardProps = {
  timeLimitAt?: string
  hasCues: boolean
  children: ReactNode
}

/** Holds the clock, so that a tick renders only the warning and not `children`. */
function NoticeCard({ timeLimitAt, hasCues, children }: NoticeCardProps) {
  const { t } = useTranslation()
  const currentTimeMs = useCurrentTime()
  const remainingMs = timeLimitAt
    ? Math.max(0, Date.parse(timeLimitAt) - currentTimeMs)
    : Infinity
  const hasWarning = remainingMs <= timeLimitWarningMs

  if (!hasWarning && !hasCues) {
    return null
  }
  return (
    <View style={styles.card}>
      {hasWarning && (
        <CallCue
          icon={Timer}
          message={t("activeCall.timeLimitWarning", {
            time: formatTimestamp(remainingMs),
          })}
        />
      )}
      {children}
    </View>
  )
}

export function CallNotices({ session }: { session: CallSession }) {
  const { t } = useTranslation()
  const { call, mediaState, isInterrupted } = session
  const { playNotice, isLoading } = usePlayNotice(call.id)
  const isReconnecting = mediaState === "reconnecting"
  const isAwaitingNotice = getRecordingStatus(call) === "awaitingNotice"

  return (
    <NoticeCard
      timeLimitAt={call.timeLimitAt}
      hasCues={isReconnecting || isInterrupted || isAwaitingNotice}
    >
      {isReconnecting && (
        <CallCue icon={WifiOff} message={t("activeCall.reconnectingHint")} />
      )}
      {isInterrupted && (
        <CallCue icon={PhoneIncoming} message={t("activeCall.interrupted")} />
      )}
      {isAwaitingNotice && (
        <>
          <CallCue icon={Info} message={t("activeCall.extension.hint")} />
          <Button
            variant="tinted"
            label={t("activeCall.extension.playNotice")}
            isLoading={isLoading}
            onPress={playNotice}
          />
        </>
      )}
    </NoticeCard>
  )
}
