import { buildInsights } from "test/support/teamFixtures"

import { listDailyValues } from "../components/TrendChart"

test("a day without calls is null, not zero", () => {
  const points = [
    { date: "2026-03-07", value: 40 },
    { date: "2026-03-09", value: 60 },
  ]
  const trend = { ...buildInsights().trends.metrics[0]!, points }

  const actual = listDailyValues({
    trend,
    startDate: "2026-03-07",
    endDate: "2026-03-09",
  })

  expect(actual.map(({ value }) => value)).toEqual([40, null, 60])
})
