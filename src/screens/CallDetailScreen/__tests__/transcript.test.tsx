import { fireEvent, screen } from "@testing-library/react-native"

import {
  buildLongTranscript,
  buildReadyDetail,
} from "test/support/callFixtures"
import { pressControl } from "test/support/formActions"
import { renderCallDetail } from "test/support/renderCallDetail"

const detail = buildReadyDetail()

test("a two-hour transcript mounts fewer than 50 segments", async () => {
  await renderCallDetail(detail, {
    startMs: 0,
    handlers: { "GET /calls/:callId/transcript": buildLongTranscript() },
  })

  expect(screen.getAllByText(/^Sentence/).length).toBeLessThan(50)
})

test("a segment shows its tags", async () => {
  await renderCallDetail(detail, { startMs: 0 })

  expect(screen.getByText("Price objection")).toBeOnTheScreen()
  expect(screen.getAllByText("Open question")).toHaveLength(2)
})

test("a gap shows its time range", async () => {
  await renderCallDetail(detail, { startMs: 0 })

  expect(
    screen.getByText("8:00–8:30 couldn’t be transcribed")
  ).toBeOnTheScreen()
})

test("Previous match wraps from the first match to the last", async () => {
  await renderCallDetail(detail, { startMs: 0 })
  fireEvent.changeText(screen.getByPlaceholderText("Find in transcript"), "cfo")

  await pressControl("Previous match")

  expect(screen.getByText("2 of 2")).toBeOnTheScreen()
})
