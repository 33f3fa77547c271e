import { memo, useContext, useState } from "react"
import { useTranslation } from "react-i18next"
import { View, type GestureResponderEvent } from "react-native"
import { clamp } from "react-native-reanimated"

import { Text } from "components/Text/Text"
import type { Speaker, TranscriptSegment } from "services/api"
import { formatTimestamp } from "utils/formatDuration"

import {
  PlaybackPositionContext,
  usePlaybackControls,
} from "../../playback/PlaybackContext"
import { buildLaneSpans } from "./speakerLanes"
import { styles } from "./styles"

const accessibilityStepMs = 15_000

type SeekBarProps = {
  segments: TranscriptSegment[] | undefined
  durationMs: number
}

const SpeakerLane = memo(function Lane({
  segments = [],
  durationMs,
  speaker,
}: SeekBarProps & { speaker: Speaker }) {
  return (
    <View style={styles.lane}>
      {buildLaneSpans(segments, speaker, durationMs).map(({ start, end }) => (
        <View
          key={start}
          style={[
            styles.span,
            styles[speaker],
            { left: `${start * 100}%`, width: `${(end - start) * 100}%` },
          ]}
        />
      ))}
    </View>
  )
})

export function SeekBar({ segments, durationMs }: SeekBarProps) {
  const { t } = useTranslation()
  const { seekTo } = usePlaybackControls()
  const playbackMs = useContext(PlaybackPositionContext) ?? 0
  const [width, setWidth] = useState(1)
  const [drag, setDrag] = useState<{ originX: number; pageX: number }>()

  const getPositionMs = (offsetX: number) =>
    Math.round(clamp(offsetX / width, 0, 1) * durationMs)
  const positionMs = drag
    ? getPositionMs(drag.pageX - drag.originX)
    : Math.min(playbackMs, durationMs)
  const position = formatTimestamp(positionMs)
  const duration = formatTimestamp(durationMs)

  // On Android `locationX` changes its origin once the finger leaves the view; `pageX` does not.
  function startDrag({
    nativeEvent: { pageX, locationX },
  }: GestureResponderEvent) {
    setDrag({ originX: pageX - locationX, pageX })
  }

  function finishDrag({ nativeEvent: { pageX } }: GestureResponderEvent) {
    if (drag) seekTo(getPositionMs(pageX - drag.originX))
    setDrag(undefined)
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t("callDetail.player.position")}
      aria-valuemin={0}
      aria-valuemax={Math.floor(durationMs / 1000)}
      aria-valuenow={Math.floor(positionMs / 1000)}
      aria-valuetext={t("callDetail.player.positionValue", {
        position,
        duration,
      })}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        const stepMs =
          actionName === "increment"
            ? accessibilityStepMs
            : -accessibilityStepMs
        seekTo(clamp(positionMs + stepMs, 0, durationMs))
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={({ nativeEvent: { pageX } }) =>
        setDrag(drag && { ...drag, pageX })
      }
      onResponderRelease={finishDrag}
      onResponderTerminate={() => setDrag(undefined)}
      style={styles.seekBar}
    >
      <View style={styles.lanes}>
        <SpeakerLane
          segments={segments}
          durationMs={durationMs}
          speaker="rep"
        />
        <SpeakerLane
          segments={segments}
          durationMs={durationMs}
          speaker="contact"
        />
        <View
          style={[
            styles.playhead,
            { left: `${(positionMs / Math.max(durationMs, 1)) * 100}%` },
          ]}
        />
      </View>
      <View style={styles.times}>
        <Text
          variant="tag"
          color={drag ? "text" : "textMuted"}
          allowFontScaling={false}
          style={styles.time}
        >
          {position}
        </Text>
        <Text
          variant="tag"
          color="textMuted"
          allowFontScaling={false}
          style={styles.time}
        >
          {duration}
        </Text>
      </View>
    </View>
  )
}
