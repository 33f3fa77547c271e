import PhoneOff from "lucide-react-native/icons/phone-off"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useTranslation } from "react-i18next"

import { Button } from "components/Button/Button"
import { EmptyState } from "components/EmptyState/EmptyState"
import type { FallbackProps } from "components/ErrorBoundary/ErrorBoundary"
import { Screen } from "components/Screen/Screen"
import { Text } from "components/Text/Text"
import { useCallController } from "services/call/CallControllerContext"
import { getRecordingStatus } from "services/call/recordingStatus"
import { selectCallSession } from "store/activeCall"
import { useAppSelector } from "store/hooks"

/** Replaces the navigator after a render error. A call in progress goes on. */
export function RecoveryScreen({ onRestart }: FallbackProps) {
  const { t } = useTranslation()
  const callController = useCallController()
  const call = useAppSelector(selectCallSession)?.call

  const callFooter = call && (
    <>
      <Text variant="smallStrong" align="center">
        {t(`activeCall.recording.${getRecordingStatus(call)}`)}
      </Text>
      <Button
        variant="destructive"
        icon={PhoneOff}
        label={t("activeCall.hangUp")}
        onPress={() => callController.hangUp()}
      />
    </>
  )

  return (
    <Screen footer={callFooter}>
      <EmptyState
        icon={TriangleAlert}
        tone="warn"
        title={t("activeCall.recovery.title")}
        message={t(
          call
            ? "activeCall.recovery.messageDuringCall"
            : "activeCall.recovery.message"
        )}
        action={{ label: t("activeCall.recovery.restart"), onPress: onRestart }}
      />
    </Screen>
  )
}
