package scoring

import "math"

// MetricKey names a metric, as in the API.
type MetricKey string

// The metrics.
const (
	Overall             MetricKey = "overall"
	TalkRatio           MetricKey = "talkRatio"
	QuestionQuality     MetricKey = "questionQuality"
	CommitmentLanguage  MetricKey = "commitmentLanguage"
	QuestionCount       MetricKey = "questionCount"
	OpenQuestionRatio   MetricKey = "openQuestionRatio"
	LongestMonologueSec MetricKey = "longestMonologueSec"
	RepWordsPerMinute   MetricKey = "repWordsPerMinute"
	InterruptionCount   MetricKey = "interruptionCount"
	ResponseLatencyMs   MetricKey = "responseLatencyMs"
)

// MetricKeys lists every MetricKey in display order.
var MetricKeys = []MetricKey{
	Overall, TalkRatio, QuestionQuality, CommitmentLanguage, QuestionCount, OpenQuestionRatio,
	LongestMonologueSec, RepWordsPerMinute, InterruptionCount, ResponseLatencyMs,
}

// valueRange includes both of its ends. An open end is infinite.
type valueRange struct {
	min, max float64
}

func (r valueRange) contains(value float64) bool {
	return r.min <= value && value <= r.max
}

func newRangeFrom(minimum float64) valueRange { return valueRange{minimum, math.Inf(1)} }
func newRangeUpTo(maximum float64) valueRange { return valueRange{math.Inf(-1), maximum} }

// target holds the bands of a metric. The warn range contains the good range.
type target struct {
	good, warn valueRange
	scaleMax   float64
	// isPerTenMinutes marks a count whose limits are rates.
	isPerTenMinutes bool
}

var scoreTarget = target{good: newRangeFrom(70), warn: newRangeFrom(50), scaleMax: maxScore}

var targets = map[MetricKey]target{
	Overall:             scoreTarget,
	QuestionQuality:     scoreTarget,
	CommitmentLanguage:  scoreTarget,
	TalkRatio:           {good: valueRange{0.35, 0.55}, warn: valueRange{0.25, 0.70}, scaleMax: 1},
	OpenQuestionRatio:   {good: newRangeFrom(0.5), warn: newRangeFrom(0.3), scaleMax: 1},
	LongestMonologueSec: {good: newRangeUpTo(90), warn: newRangeUpTo(150), scaleMax: 240},
	RepWordsPerMinute:   {good: valueRange{130, 180}, warn: valueRange{110, 200}, scaleMax: 260},
	ResponseLatencyMs:   {good: newRangeFrom(600), warn: newRangeFrom(300), scaleMax: 2000},
	QuestionCount:       {good: newRangeFrom(3), warn: newRangeFrom(1), scaleMax: 10, isPerTenMinutes: true},
	InterruptionCount:   {good: newRangeUpTo(1), warn: newRangeUpTo(3), scaleMax: 6, isPerTenMinutes: true},
}

const (
	tenMinutesSec = 600
	// minCountScale keeps the bar of a count readable for a short call.
	minCountScale = 5
)

// convertToCounts turns rates per 10 minutes into the whole counts that meet
// them in a call of durationSec.
func (t target) convertToCounts(durationSec int) target {
	convertRate := func(rate float64) float64 { return rate * float64(max(durationSec, 1)) / tenMinutesSec }
	convertRange := func(rates valueRange) valueRange {
		return valueRange{math.Ceil(convertRate(rates.min)), math.Floor(convertRate(rates.max))}
	}
	return target{
		good:     convertRange(t.good),
		warn:     convertRange(t.warn),
		scaleMax: max(math.Ceil(convertRate(t.scaleMax)), minCountScale),
	}
}
