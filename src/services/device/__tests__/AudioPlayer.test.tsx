import { fireEvent, render, screen } from "@testing-library/react-native"
import { createRef } from "react"
import Video from "react-native-video"

import {
  NativeAudioPlayer,
  type AudioPlayerHandle,
} from "services/device/AudioPlayer"

const mockSeek = jest.fn()
jest.mock("react-native-video", () => {
  const { useImperativeHandle } = require("react")
  return function MockVideo({ ref }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ seek: mockSeek }))
    return null
  }
})

function renderPlayer() {
  const ref = createRef<AudioPlayerHandle>()
  const onProgress = jest.fn()
  render(
    <NativeAudioPlayer
      ref={ref}
      uri="https://ringside.invalid/call.wav"
      isPlaying
      rate={1}
      onLoad={jest.fn()}
      onProgress={onProgress}
      onEnd={jest.fn()}
      onError={jest.fn()}
    />
  )
  return { ref, onProgress }
}

test("seekTo converts milliseconds to seconds", () => {
  renderPlayer().ref.current?.seekTo(1500)

  expect(mockSeek).toHaveBeenCalledWith(1.5)
})

test("onProgress converts seconds to milliseconds", () => {
  const { onProgress } = renderPlayer()

  fireEvent(screen.UNSAFE_getByType(Video), "progress", { currentTime: 2.5 })

  expect(onProgress).toHaveBeenCalledWith(2500)
})
