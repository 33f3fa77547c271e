import { screen } from "@testing-library/react-native"

import { buildReadyDetail } from "test/support/callFixtures"
import { pressControl } from "test/support/formActions"
import { renderCallDetail } from "test/support/renderCallDetail"

const detail = buildReadyDetail()

test("acceptance 5: a talkRatio of 0.6 shows as 60% in the warn band", async () => {
  await renderCallDetail(detail)

  await pressControl("Scorecard", "tab")

  expect(
    screen.getByLabelText("Talk-to-listen, 60%, Watch, Aim for 35–55%")
  ).toBeOnTheScreen()
})

test("a fractional count target is rounded to the counts inside it", async () => {
  await renderCallDetail(detail)

  await pressControl("Scorecard", "tab")

  expect(
    screen.getByLabelText("Questions asked, 11, Good, Aim for 4 or more")
  ).toBeOnTheScreen()
  expect(
    screen.getByLabelText("Interruptions, 5, Poor, Aim for 1 or less")
  ).toBeOnTheScreen()
})
