import type {
  BenchmarkValue,
  Insights,
  MemberBenchmark,
  MetricKey,
  MetricTrend,
  SharedInsight,
  Team,
  TeamBenchmarks,
} from "services/api"

type MetricRow = [
  MetricKey,
  value: number,
  band: "good" | "warn",
  targetMin: number | undefined,
  targetMax: number | undefined,
  scaleMax: number,
]

const metricRows: MetricRow[] = [
  ["overall", 67, "warn", 70, undefined, 100],
  ["talkRatio", 0.52, "good", 0.35, 0.55, 1],
  ["questionQuality", 71, "good", 70, undefined, 100],
  ["commitmentLanguage", 58, "warn", 70, undefined, 100],
  ["questionCount", 8.4, "good", 3, undefined, 15],
  ["openQuestionRatio", 0.61, "good", 0.5, undefined, 1],
  ["longestMonologueSec", 98, "warn", undefined, 90, 240],
  ["repWordsPerMinute", 152, "good", 130, 180, 260],
  ["interruptionCount", 0.8, "good", undefined, 1, 5],
  ["responseLatencyMs", 720, "good", 600, undefined, 2000],
]

// The weekdays from March 2 to 27, 2026.
const callDays = [2, 9, 16, 23].flatMap((monday) =>
  [0, 1, 2, 3, 4].map((offset) => monday + offset)
)

function buildTrend(
  [key, value, band, targetMin, targetMax, scaleMax]: MetricRow,
  rowIndex: number
): MetricTrend {
  return {
    average: { key, value, band, targetMin, targetMax, scaleMax },
    change: value * 0.075,
    points: callDays.map((day, index) => ({
      date: `2026-03-${String(day).padStart(2, "0")}`,
      value:
        value *
        (0.88 + index * 0.012 + 0.04 * Math.sin(index * (1.3 + rowIndex))),
    })),
  }
}

export function buildInsights(fields?: Partial<Insights>): Insights {
  return {
    trends: {
      callCount: 42,
      startDate: "2026-02-26",
      endDate: "2026-03-27",
      metrics: metricRows.map(buildTrend),
      weakestMetric: "commitmentLanguage",
    },
    periodStart: "2026-02-26T00:00:00Z",
    totalCallCount: 120,
    topObjections: [
      { type: "price", count: 17 },
      { type: "timing", count: 10 },
      { type: "think_about_it", count: 6 },
      { type: "authority", count: 3 },
    ],
    ...fields,
  }
}

function buildValues(
  factor: number,
  comparison?: BenchmarkValue["comparison"]
): BenchmarkValue[] {
  return metricRows.map(([key, value]) => ({
    key,
    value: value * factor,
    comparison: key === "talkRatio" && comparison ? "similar" : comparison,
  }))
}

function buildMember(
  userId: string,
  displayName: string,
  callCount: number,
  values: BenchmarkValue[]
): MemberBenchmark {
  return {
    userId,
    displayName,
    role: "rep",
    callCount,
    hasEnoughCalls: values.length > 0,
    values,
  }
}

/** As a lead sees it: Jo is above the median, Noah below, and Rae has two calls. */
export function buildBenchmarks(viewerId: string): TeamBenchmarks {
  return {
    median: buildValues(1),
    qualifyingMemberCount: 3,
    members: [
      buildMember("jo", "Jo Alvarez", 51, buildValues(1.16, "better")),
      buildMember("noah", "Noah Kim", 38, buildValues(0.82, "worse")),
      buildMember("rae", "Rae Patel", 2, []),
      buildMember(viewerId, "Sam Rivera", 42, buildValues(1, "similar")),
    ],
  }
}

export function buildTeam(viewerId: string): Team {
  const joinedAt = "2026-01-05T15:00:00Z"
  return {
    id: "team",
    name: "West Coast",
    createdAt: joinedAt,
    members: buildBenchmarks(viewerId).members.map(
      ({ userId, displayName }) => ({
        userId,
        displayName,
        role: userId === viewerId ? "lead" : "rep",
        joinedAt,
      })
    ),
  }
}

export function buildSharedInsight(): SharedInsight {
  return {
    id: "insight",
    authorId: "jo",
    authorName: "Jo Alvarez",
    note: "Don’t discount on the first push. This one question reopened the deal.",
    excerpt: {
      speaker: "rep",
      text: "If price weren’t a factor, would this be the right fit?",
    },
    createdAt: new Date(Date.now() - 2 * 60 * 60 * 1000).toISOString(),
  }
}
