package scoring_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/model"
	"ringside/server/internal/scoring"
)

func findMetric(metrics []scoring.Metric, key scoring.MetricKey) scoring.Metric {
	return metrics[slices.IndexFunc(metrics, func(metric scoring.Metric) bool { return metric.Key == key })]
}

func TestRateAverageIncludesBandLimits(t *testing.T) {
	for key, expectedBands := range map[scoring.MetricKey]map[float64]scoring.Band{
		"overall":             {70: "good", 69: "warn", 50: "warn", 49: "poor"},
		"questionQuality":     {70: "good", 69: "warn", 49: "poor"},
		"commitmentLanguage":  {70: "good", 69: "warn", 49: "poor"},
		"talkRatio":           {0.249: "poor", 0.25: "warn", 0.35: "good", 0.55: "good", 0.7: "warn", 0.701: "poor"},
		"openQuestionRatio":   {0.5: "good", 0.3: "warn", 0.29: "poor"},
		"longestMonologueSec": {90: "good", 91: "warn", 150: "warn", 151: "poor"},
		"repWordsPerMinute":   {109: "poor", 110: "warn", 130: "good", 180: "good", 200: "warn", 201: "poor"},
		"questionCount":       {3: "good", 1: "warn", 0.9: "poor"},
		"interruptionCount":   {1: "good", 3: "warn", 3.1: "poor"},
		"responseLatencyMs":   {600: "good", 300: "warn", 299: "poor"},
	} {
		for value, expected := range expectedBands {
			assert.Equal(t, expected, *scoring.RateAverage(key, &value).Band, "%s %v", key, value)
		}
	}
}

func TestRateAverageIgnoresFloatingPointErrorAtLimit(t *testing.T) {
	assert.Equal(t, scoring.BandGood, *scoring.RateAverage(scoring.TalkRatio, new(0.5500000000000002)).Band)
}

func TestRateScorecardConvertsRatesToCountsOfCall(t *testing.T) {
	actual := findMetric(scoring.RateScorecard(model.Scorecard{QuestionCount: 7}, 25*60), scoring.QuestionCount)

	assert.Equal(t, scoring.Metric{
		Key: "questionCount", Value: new(7.0), Band: new(scoring.BandWarn), TargetMin: new(8.0), ScaleMax: 25,
	}, actual)
}

func TestRateScorecardGivesMissingValueNoBand(t *testing.T) {
	actual := findMetric(scoring.RateScorecard(model.Scorecard{}, 600), scoring.OpenQuestionRatio)

	assert.Equal(t, scoring.Metric{Key: "openQuestionRatio", TargetMin: new(0.5), ScaleMax: 1}, actual)
}

func TestRateScorecardExtendsScaleToValue(t *testing.T) {
	actual := findMetric(scoring.RateScorecard(model.Scorecard{LongestMonologueSec: 400}, 600), scoring.LongestMonologueSec)

	assert.InDelta(t, 400, actual.ScaleMax, 0)
}

func TestRateTranscriptOmitsMetricsOfAnalyst(t *testing.T) {
	var actual []scoring.MetricKey
	for _, metric := range scoring.RateTranscript(nil, 0) {
		actual = append(actual, metric.Key)
	}

	assert.Equal(t, []scoring.MetricKey{
		"talkRatio", "questionCount", "openQuestionRatio", "longestMonologueSec",
		"repWordsPerMinute", "interruptionCount", "responseLatencyMs",
	}, actual)
}

func TestMeasureTargetDistanceCountsWidthsOfWarnBand(t *testing.T) {
	assert.InDeltaSlice(t, []float64{0, 0.5, 2}, []float64{
		scoring.MeasureTargetDistance(scoring.TalkRatio, 0.45),
		scoring.MeasureTargetDistance(scoring.Overall, 60),
		scoring.MeasureTargetDistance(scoring.LongestMonologueSec, 210),
	}, 1e-9)
}

func TestCompareValuesFollowsDirectionOfMetric(t *testing.T) {
	assert.Equal(t, []int{1, -1, 1, 0}, []int{
		scoring.CompareValues(scoring.Overall, 90, 80),
		scoring.CompareValues(scoring.InterruptionCount, 2, 1),
		scoring.CompareValues(scoring.TalkRatio, 0.5, 0.2),
		scoring.CompareValues(scoring.TalkRatio, 0.5, 0.4),
	})
}
