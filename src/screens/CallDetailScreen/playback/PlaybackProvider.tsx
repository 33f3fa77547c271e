import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useMemo, useRef, useState, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { useToast } from "components/Toast/useToast"
import { useLazyGetAudioAddressQuery } from "services/api"
import type { AudioPlayerHandle } from "services/device/AudioPlayer"
import { useServices } from "services/device/ServicesContext"
import { selectActiveCallId, selectIsCallStarting } from "store/activeCall"
import { useAppSelector } from "store/hooks"

import {
  PlaybackControlsContext,
  PlaybackPositionContext,
  PlaybackStatusContext,
} from "./PlaybackContext"

const rates = [1, 1.25, 1.5, 2]
/** A second error this close to the first is not caused by an expired address. */
const repeatedErrorRangeMs = 1000

type PlaybackProviderProps = {
  callId: string
  initialPositionMs?: number
  children: ReactNode
}

/**
 * Plays one call's recording. The signed address is requested on the first
 * play, and again when the player fails, which is how an expiry shows.
 */
export function PlaybackProvider({
  callId,
  initialPositionMs,
  children,
}: PlaybackProviderProps) {
  const { t } = useTranslation()
  const { AudioPlayer, apiUrl } = useServices()
  const { showErrorToast } = useToast()
  const hasActiveCall = useAppSelector(
    (state) => selectIsCallStarting(state) || !!selectActiveCallId(state)
  )
  const [getAudioAddress] = useLazyGetAudioAddressQuery()

  const playerRef = useRef<AudioPlayerHandle>(null)
  const errorPositionMs = useRef<number>(undefined)
  const [uri, setUri] = useState<string>()
  const [isLoaded, setIsLoaded] = useState(false)
  const [isPlaying, setIsPlaying] = useState(false)
  const [rateIndex, setRateIndex] = useState(0)
  const [positionMs, setPositionMs] = useState(initialPositionMs)

  const reportFailure = useCallback(() => {
    setIsPlaying(false)
    showErrorToast(t("callDetail.player.failed"))
  }, [showErrorToast, t])

  const loadAddress = useCallback(async () => {
    const { data, isError } = await getAudioAddress({ callId })
    if (isError || !data) reportFailure()
    else setUri(apiUrl + data.path)
  }, [apiUrl, callId, getAudioAddress, reportFailure])

  const controls = useMemo(() => {
    function seekTo(targetMs: number) {
      setPositionMs(targetMs)
      if (isLoaded) playerRef.current?.seekTo(targetMs)
    }
    return {
      seekTo,
      startPlayback(startMs?: number) {
        if (startMs !== undefined) seekTo(startMs)
        // Playback would take over the audio session of the live call.
        if (hasActiveCall)
          return showErrorToast(t("callDetail.player.duringCall"))
        errorPositionMs.current = undefined
        setIsPlaying(true)
        if (!uri) void loadAddress()
      },
      pausePlayback: () => setIsPlaying(false),
      cycleRate: () => setRateIndex((index) => (index + 1) % rates.length),
    }
  }, [hasActiveCall, isLoaded, loadAddress, showErrorToast, t, uri])

  const rate = rates[rateIndex] ?? 1
  const isLoading = isPlaying && !isLoaded
  const status = useMemo(
    () => ({ isPlaying, isLoading, rate }),
    [isPlaying, isLoading, rate]
  )

  const unloadAudio = useCallback(() => {
    setUri(undefined)
    setIsLoaded(false)
  }, [])

  useFocusEffect(
    useCallback(
      () => () => {
        setIsPlaying(false)
        unloadAudio()
      },
      [unloadAudio]
    )
  )

  function handleLoad() {
    playerRef.current?.seekTo(positionMs ?? 0)
    setIsLoaded(true)
  }

  function handleEnd() {
    setIsPlaying(false)
    setPositionMs(undefined)
    playerRef.current?.seekTo(0)
  }

  function handleError() {
    unloadAudio()
    if (!isPlaying) return

    const currentMs = positionMs ?? 0
    const isRepeated =
      errorPositionMs.current !== undefined &&
      Math.abs(currentMs - errorPositionMs.current) < repeatedErrorRangeMs
    errorPositionMs.current = currentMs
    if (isRepeated) reportFailure()
    else void loadAddress()
  }

  const isAudible = isPlaying && isLoaded
  return (
    <PlaybackControlsContext value={controls}>
      <PlaybackStatusContext value={status}>
        <PlaybackPositionContext value={positionMs}>
          {children}
        </PlaybackPositionContext>
      </PlaybackStatusContext>
      {/* On iOS a mounted player resets the audio session to playback only. */}
      {uri && !hasActiveCall && (
        <AudioPlayer
          ref={playerRef}
          uri={uri}
          isPlaying={isAudible}
          rate={rate}
          onLoad={handleLoad}
          onProgress={(progressMs) => isAudible && setPositionMs(progressMs)}
          onEnd={handleEnd}
          onError={handleError}
        />
      )}
    </PlaybackControlsContext>
  )
}
