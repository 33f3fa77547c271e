import MessageCircle from "lucide-react-native/icons/message-circle"
import Phone from "lucide-react-native/icons/phone"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "components/Button/Button"
import { IconButton } from "components/IconButton/IconButton"
import { useIsCompactLayout } from "hooks/useIsCompactLayout"
import { useStartCall } from "hooks/useStartCall"
import type { CallDetail } from "services/api"

import { hasJustEnded, hasTranscript } from "../../callProgress"
import { useCallActions } from "../../hooks/useCallActions"
import { Player } from "../Player/Player"
import { styles } from "./styles"

/** The player, and the way to the next call for a call that has just ended or has no audio. */
export function CallFooter({ detail }: { detail: CallDetail }) {
  const { t } = useTranslation()
  const { call } = detail
  const isCompact = useIsCompactLayout()
  const { startCall, isStarting } = useStartCall()
  const { askCoach, nextCallIcon, openNextCall } = useCallActions(call)
  const hasPlayer = detail.audioStatus !== "none"
  const buttonSize = hasPlayer ? "small" : "regular"
  const askCoachLabel = t("callDetail.actions.askCoachAboutCall")

  const askCoachButton = isCompact ? (
    <IconButton
      variant="tinted"
      size={44}
      icon={MessageCircle}
      label={askCoachLabel}
      onPress={() => askCoach()}
    />
  ) : (
    <Button
      variant="tinted"
      size="small"
      icon={MessageCircle}
      label={t("callDetail.actions.askCoach")}
      aria-label={askCoachLabel}
      onPress={() => askCoach()}
    />
  )

  return (
    <>
      {hasPlayer && (
        <View style={styles.row}>
          <Player detail={detail} />
          {hasTranscript(call) && askCoachButton}
        </View>
      )}
      {(!hasPlayer || hasJustEnded(call)) && (
        <View style={styles.row}>
          <Button
            variant="secondary"
            size={buttonSize}
            isInBar
            icon={Phone}
            label={t("callDetail.actions.redial")}
            isLoading={isStarting}
            onPress={() => startCall(call)}
            style={styles.button}
          />
          <Button
            variant="secondary"
            size={buttonSize}
            isInBar
            icon={nextCallIcon}
            label={t("callDetail.actions.nextCall")}
            onPress={openNextCall}
            style={styles.button}
          />
        </View>
      )}
    </>
  )
}
