package scoring

import (
	"math"
	"slices"

	"ringside/server/internal/model"
)

// Band rates a value, as in the API.
type Band string

// The bands.
const (
	BandGood Band = "good"
	BandWarn Band = "warn"
	BandPoor Band = "poor"
)

// Metric is a rated value. Value and Band are nil together. TargetMin and
// TargetMax are the ends of the good band, and nil where it is open.
type Metric struct {
	Key       MetricKey
	Value     *float64
	Band      *Band
	TargetMin *float64
	TargetMax *float64
	// ScaleMax is the right end of a bar that starts at 0. It is never below Value.
	ScaleMax float64
}

// RateScorecard returns all metrics of one call, in the order of MetricKeys.
func RateScorecard(scorecard model.Scorecard, durationSec int) []Metric {
	values := readValues(scorecard)
	metrics := make([]Metric, len(MetricKeys))
	for index, key := range MetricKeys {
		callTarget := targets[key]
		if callTarget.isPerTenMinutes {
			callTarget = callTarget.convertToCounts(durationSec)
		}
		metrics[index] = rateValue(key, values[key], callTarget)
	}
	return metrics
}

// RateTranscript returns the metrics of one call that need no Analyst.
func RateTranscript(segments []model.Segment, durationSec int) []Metric {
	return slices.DeleteFunc(RateScorecard(BuildScorecard(segments, 0, 0), durationSec), func(metric Metric) bool {
		return metric.Key == Overall || metric.Key == QuestionQuality || metric.Key == CommitmentLanguage
	})
}

// RateAverage rates a mean or a median over calls. The value of QuestionCount
// and of InterruptionCount is a rate per 10 minutes.
func RateAverage(key MetricKey, value *float64) Metric {
	if value != nil {
		// A floating-point mean of values on a band's limit can fall just outside it.
		const precision = 1e9
		value = new(math.Round(*value*precision) / precision)
	}
	return rateValue(key, value, targets[key])
}

// RateOverall returns the band of an overall score.
func RateOverall(overall int) Band {
	return scoreTarget.findBand(float64(overall))
}

func (t target) findBand(value float64) Band {
	switch {
	case t.good.contains(value):
		return BandGood
	case t.warn.contains(value):
		return BandWarn
	default:
		return BandPoor
	}
}

func rateValue(key MetricKey, value *float64, bands target) Metric {
	metric := Metric{Key: key, Value: value, ScaleMax: bands.scaleMax}
	if !math.IsInf(bands.good.min, 0) {
		metric.TargetMin = &bands.good.min
	}
	if !math.IsInf(bands.good.max, 0) {
		metric.TargetMax = &bands.good.max
	}
	if value != nil {
		metric.Band = new(bands.findBand(*value))
		metric.ScaleMax = max(bands.scaleMax, math.Ceil(*value))
	}
	return metric
}

func readValues(scorecard model.Scorecard) map[MetricKey]*float64 {
	values := map[MetricKey]*float64{
		Overall:             new(float64(scorecard.Overall)),
		TalkRatio:           new(scorecard.TalkRatio),
		QuestionQuality:     new(float64(scorecard.QuestionQuality)),
		CommitmentLanguage:  new(float64(scorecard.CommitmentLanguage)),
		QuestionCount:       new(float64(scorecard.QuestionCount)),
		OpenQuestionRatio:   scorecard.OpenQuestionRatio,
		LongestMonologueSec: new(float64(scorecard.LongestMonologueSec)),
		RepWordsPerMinute:   new(float64(scorecard.RepWordsPerMinute)),
		InterruptionCount:   new(float64(scorecard.InterruptionCount)),
	}
	if scorecard.ResponseLatencyMs != nil {
		values[ResponseLatencyMs] = new(float64(*scorecard.ResponseLatencyMs))
	}
	return values
}
