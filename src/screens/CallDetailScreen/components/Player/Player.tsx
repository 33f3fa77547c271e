import Pause from "lucide-react-native/icons/pause"
import Play from "lucide-react-native/icons/play"
import { useContext } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "components/Icon/Icon"
import { Spinner } from "components/Spinner/Spinner"
import { Text } from "components/Text/Text"
import { Touchable } from "components/Touchable/Touchable"
import { useGetTranscriptQuery, type CallDetail } from "services/api"
import { fontScaleLimits } from "styles/theme"

import { hasTranscript } from "../../callProgress"
import {
  PlaybackStatusContext,
  usePlaybackControls,
} from "../../playback/PlaybackContext"
import { SeekBar } from "./SeekBar"
import { styles } from "./styles"

export function Player({
  detail: { call, audioStatus, audioDurationMs },
}: {
  detail: CallDetail
}) {
  const { t } = useTranslation()
  const { isPlaying, isLoading, rate } = useContext(PlaybackStatusContext)
  const { startPlayback, pausePlayback, cycleRate } = usePlaybackControls()
  const { data: transcript } = useGetTranscriptQuery(
    { callId: call.id },
    { skip: !hasTranscript(call) }
  )

  if (audioStatus === "preparing") {
    return (
      <View style={styles.player}>
        <View style={[styles.playButton, styles.preparing]}>
          <Spinner color="textMuted" />
        </View>
        <Text
          variant="small"
          color="textMuted"
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.preparingText}
        >
          {t("callDetail.player.preparing")}
        </Text>
      </View>
    )
  }

  return (
    <View style={styles.player}>
      <Touchable
        aria-label={t(
          isPlaying ? "callDetail.player.pause" : "callDetail.player.play"
        )}
        onPress={() => (isPlaying ? pausePlayback() : startPlayback())}
        style={styles.playButton}
      >
        {isLoading ? (
          <Spinner color="textInverse" />
        ) : (
          <Icon
            glyph={isPlaying ? Pause : Play}
            size={16}
            color="textInverse"
            isFilled
          />
        )}
      </Touchable>
      <SeekBar segments={transcript?.segments} durationMs={audioDurationMs} />
      <Touchable
        aria-label={t("callDetail.player.rateLabel", { rate })}
        onPress={cycleRate}
        style={styles.rateButton}
      >
        <View style={styles.rate}>
          <Text
            variant="tag"
            color="textMuted"
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {t("callDetail.player.rate", { rate })}
          </Text>
        </View>
      </Touchable>
    </View>
  )
}
