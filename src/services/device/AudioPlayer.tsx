import { useImperativeHandle, useRef } from "react"
import type { ComponentType, Ref } from "react"
import { StyleSheet } from "react-native"
import Video, { type VideoRef } from "react-native-video"

export type AudioPlayerHandle = { seekTo(positionMs: number): void }

export type AudioPlayerProps = {
  ref?: Ref<AudioPlayerHandle>
  uri: string
  isPlaying: boolean
  rate: number
  /** Fires once `uri` can be played and sought. */
  onLoad(): void
  onProgress(positionMs: number): void
  onEnd(): void
  onError(): void
}

/** Plays audio and draws nothing. */
export type AudioPlayerComponent = ComponentType<AudioPlayerProps>

export function NativeAudioPlayer({ ref, ...props }: AudioPlayerProps) {
  const videoRef = useRef<VideoRef>(null)
  useImperativeHandle(ref, () => ({
    seekTo: (positionMs) => videoRef.current?.seek(positionMs / 1000),
  }))

  return (
    <Video
      ref={videoRef}
      source={{ uri: props.uri }}
      paused={!props.isPlaying}
      rate={props.rate}
      ignoreSilentSwitch="ignore"
      onLoad={() => props.onLoad()}
      onProgress={({ currentTime }) => props.onProgress(currentTime * 1000)}
      onEnd={() => props.onEnd()}
      onError={() => props.onError()}
      style={styles.hidden}
    />
  )
}

const styles = StyleSheet.create({ hidden: { width: 0, height: 0 } })
