import { createContext, useContext } from "react"

type PlaybackControls = {
  /** Plays from `positionMs`, or resumes without it. */
  startPlayback: (positionMs?: number) => void
  pausePlayback: () => void
  seekTo: (positionMs: number) => void
  cycleRate: () => void
}

type PlaybackStatus = {
  isPlaying: boolean
  isLoading: boolean
  rate: number
}

// Three contexts, so that a progress event re-renders only the readers of the position.
export const PlaybackControlsContext = createContext<PlaybackControls | null>(
  null
)
export const PlaybackStatusContext = createContext<PlaybackStatus>({
  isPlaying: false,
  isLoading: false,
  rate: 1,
})
/** Undefined until the user plays or seeks. */
export const PlaybackPositionContext = createContext<number | undefined>(
  undefined
)

export function usePlaybackControls(): PlaybackControls {
  const controls = useContext(PlaybackControlsContext)
  if (!controls)
    throw new Error("usePlaybackControls requires a PlaybackProvider ancestor")
  return controls
}
