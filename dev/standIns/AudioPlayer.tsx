import { useEffect, useImperativeHandle, useRef } from "react"
import type { AudioPlayerProps } from "services/device/AudioPlayer"

export function PreviewAudioPlayer({ ref, ...props }: AudioPlayerProps) {
  const { uri, isPlaying, rate } = props
  const audioRef = useRef<HTMLAudioElement>(null)

  useImperativeHandle(ref, () => ({
    seekTo(positionMs) {
      audioRef.current!.currentTime = positionMs / 1000
    },
  }))

  useEffect(() => {
    const audio = audioRef.current!
    audio.playbackRate = rate
    if (isPlaying) {
      // A pause rejects the pending play, and onError reports real failures.
      audio.play().catch(() => {})
    } else {
      audio.pause()
    }
  }, [uri, isPlaying, rate])

  return (
    <audio
      ref={audioRef}
      src={uri}
      onLoadedMetadata={() => props.onLoad()}
      onTimeUpdate={(event) =>
        props.onProgress(event.currentTarget.currentTime * 1000)
      }
      onEnded={() => props.onEnd()}
      onError={() => props.onError()}
    />
  )
}
