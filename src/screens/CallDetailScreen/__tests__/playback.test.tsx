import { act, fireEvent, screen } from "@testing-library/react-native"

import { buildReadyDetail } from "test/support/callFixtures"
import { holdResponse } from "test/support/fakeServer"
import { pressControl } from "test/support/formActions"
import { renderCallDetail } from "test/support/renderCallDetail"
import { advanceTime } from "test/support/renderScreen"

import * as transcriptItems from "../components/TranscriptPanel/transcriptItems"

const detail = buildReadyDetail()
const addressRoute = "GET /calls/:callId/audio-address"

async function renderPlayingCall() {
  const { server, device } = await renderCallDetail(detail)
  const { player } = device
  await pressControl("Play from 5:41")
  act(() => player.props?.onLoad())

  async function failPlayer() {
    act(() => player.props?.onError())
    await advanceTime()
  }
  const reportProgress = (positionMs: number) =>
    act(() => player.props?.onProgress(positionMs))

  return { server, player, failPlayer, reportProgress }
}

afterEach(() => jest.restoreAllMocks())

test("a timestamp chip plays from its position", async () => {
  const { player } = await renderPlayingCall()

  expect(player.seekTo).toHaveBeenLastCalledWith(341_000)
  expect(player.props).toMatchObject({
    uri: "https://ringside.test/audio?token=first",
    isPlaying: true,
  })
})

test("a timestamp chip opens the transcript while audio is preparing", async () => {
  await renderCallDetail({ ...detail, audioStatus: "preparing" })
  expect(screen.getByText("Preparing audio")).toBeOnTheScreen()

  await pressControl("Play from 5:41")

  expect(screen.getByTestId("active-segment")).toHaveTextContent(
    /too expensive/
  )
})

test("a player error renews the address and resumes at the same position", async () => {
  const { server, player, failPlayer, reportProgress } =
    await renderPlayingCall()
  reportProgress(400_000)
  server.setHandlers({ [addressRoute]: { path: "/audio?token=second" } })

  await failPlayer()
  act(() => player.props?.onLoad())

  expect(player.seekTo).toHaveBeenLastCalledWith(400_000)
  expect(player.props).toMatchObject({
    uri: "https://ringside.test/audio?token=second",
    isPlaying: true,
  })
})

test("a second error at the same position stops playback without another request", async () => {
  const { server, failPlayer } = await renderPlayingCall()

  await failPlayer()
  await failPlayer()

  expect(server.getRequests(addressRoute)).toHaveLength(2)
  expect(screen.getByText(/We couldn’t play the recording/)).toBeOnTheScreen()
})

test("the speed button advances the rate", async () => {
  const { player } = await renderPlayingCall()

  await pressControl("Playback speed, 1×")

  expect(player.props?.rate).toBe(1.25)
})

test("a drag to the middle of the seek bar seeks to half the duration", async () => {
  const { player } = await renderPlayingCall()
  const seekBar = screen.getByRole("slider")

  fireEvent(seekBar, "layout", { nativeEvent: { layout: { width: 100 } } })
  fireEvent(seekBar, "responderGrant", {
    nativeEvent: { pageX: 80, locationX: 10 },
  })
  fireEvent(seekBar, "responderRelease", { nativeEvent: { pageX: 120 } })

  expect(player.seekTo).toHaveBeenLastCalledWith(378_000)
})

test("the active segment follows the playback position", async () => {
  const { reportProgress } = await renderPlayingCall()
  await pressControl("Transcript", "tab")

  reportProgress(353_000)

  expect(screen.getByTestId("active-segment")).toHaveTextContent(
    /How did you land/
  )
})

test("progress inside one segment renders no transcript row", async () => {
  const { reportProgress } = await renderPlayingCall()
  await pressControl("Transcript", "tab")
  // The list calls `isSegment` for every row that it renders.
  const isSegment = jest.spyOn(transcriptItems, "isSegment")

  reportProgress(343_000)
  expect(isSegment).not.toHaveBeenCalled()

  reportProgress(353_000)
  expect(isSegment).toHaveBeenCalled()
})

test("the player is released while a new call is starting", async () => {
  const { server, device } = await renderCallDetail(
    buildReadyDetail({ endedAt: new Date().toISOString() })
  )
  server.setHandlers({ "POST /calls": holdResponse })
  await pressControl("Play from 5:41")
  expect(device.player.isMounted).toBe(true)

  await pressControl("Call again")

  expect(device.player.isMounted).toBe(false)
})
