import type { Metric } from "services/api"

import { formatDay, formatTimeAgo } from "../formatDate"
import {
  formatDuration,
  formatRoundedDuration,
  formatTimestamp,
} from "../formatDuration"
import { formatMetricTarget, formatMetricValue } from "../formatMetric"
import { getInitials } from "../formatName"
import { formatPhoneNumber } from "../formatPhoneNumber"

beforeEach(() => jest.setSystemTime(new Date("2026-03-10T12:00:00")))

test.each([
  ["2026-03-10T00:00:00", "Today"],
  ["2026-03-09T23:59:59", "Yesterday"],
  ["2026-01-04T09:00:00", "Jan 4"],
  ["2025-12-31T09:00:00", "Dec 31, 2025"],
])("formatDay(%s) returns %s", (date, expected) => {
  expect(formatDay(date)).toBe(expected)
})

test.each([
  ["2026-03-10T12:00:30", "Just now"],
  ["2026-03-10T11:55:00", "5 min ago"],
  ["2026-03-10T09:30:00", "2 h ago"],
  ["2026-03-09T11:00:00", "Yesterday"],
])("formatTimeAgo(%s) returns %s", (date, expected) => {
  expect(formatTimeAgo(date)).toBe(expected)
})

test.each([
  [0, "0:00"],
  [341_999, "5:41"],
  [3_941_000, "1:05:41"],
])("formatTimestamp(%d) returns %s", (positionMs, expected) => {
  expect(formatTimestamp(positionMs)).toBe(expected)
})

test.each([
  [0, "0 s"],
  [756, "12 min 36 s"],
  [7200, "2 h"],
])("formatDuration(%d) returns %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected)
})

test.each([
  [18, "18 s"],
  [756, "13 min"],
  [3590, "1 h"],
])("formatRoundedDuration(%d) returns %s", (durationSec, expected) => {
  expect(formatRoundedDuration(durationSec)).toBe(expected)
})

test.each([
  ["talkRatio", 0.6, "60%"],
  ["openQuestionRatio", null, "–"],
  ["longestMonologueSec", 128, "2:08"],
  ["repWordsPerMinute", 151.6, "152 wpm"],
  ["responseLatencyMs", 820, "0.8 s"],
  ["questionCount", 3.26, "3.3"],
] as const)("formatMetricValue(%s, %s) returns %s", (key, value, expected) => {
  expect(formatMetricValue(key, value)).toBe(expected)
})

test.each<[Omit<Metric, "value">, string]>([
  [
    { key: "talkRatio", targetMin: 0.35, targetMax: 0.55, scaleMax: 1 },
    "Aim for 35–55%",
  ],
  [
    { key: "longestMonologueSec", targetMax: 90, scaleMax: 240 },
    "Aim for 1:30 or less",
  ],
  [{ key: "overall", targetMin: 70, scaleMax: 100 }, "Aim for 70 or more"],
])("formatMetricTarget(%j) returns %s", (metric, expected) => {
  expect(formatMetricTarget({ ...metric, value: null })).toBe(expected)
})

test.each([
  [{ phoneE164: "+14155550132" }, "US", "(415) 555-0132"],
  [{ phoneE164: "+14155550132" }, "GB", "+1 415 555 0132"],
  [
    { phoneE164: "+14155550132", extension: "12" },
    "US",
    "(415) 555-0132 ext. 12",
  ],
])("formatPhoneNumber(%j, %s) returns %s", (number, region, expected) => {
  expect(formatPhoneNumber(number, region)).toBe(expected)
})

test.each([
  ["Dana van Whitfield", "DW"],
  ["élodie", "É"],
  ["🎉 42", ""],
])("getInitials(%j) returns %j", (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})
