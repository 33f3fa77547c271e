import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "components/Text/Text"
import { useAnnouncement } from "hooks/useAnnouncement"
import type { Call } from "services/api"
import { getRecordingStatus } from "services/call/recordingStatus"
import { fontScaleLimits } from "styles/theme"

import { styles } from "./styles"

type RecordingIndicatorProps = { call: Call; isCompact?: boolean }

/** Says whether the server is recording. For dark backgrounds. */
export function RecordingIndicator({
  call,
  isCompact,
}: RecordingIndicatorProps) {
  const { t } = useTranslation()
  const status = getRecordingStatus(call)
  useAnnouncement(t(`activeCall.recording.${status}`))

  return (
    <View style={styles.pill}>
      <View
        style={[
          styles.dot,
          status === "recording" && styles.recordingDot,
          status === "noticePlaying" && styles.noticeDot,
        ]}
      />
      <Text
        variant="captionStrong"
        color="textInverse"
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.label}
      >
        {t(
          `activeCall.${isCompact ? "recordingShort" : "recording"}.${status}`
        )}
      </Text>
    </View>
  )
}
