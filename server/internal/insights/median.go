package insights

import (
	"math"
	"slices"

	"ringside/server/internal/scoring"
)

// similarShare is the largest difference from the median, as a share of it, that is Similar.
const similarShare = 0.05

// Comparison rates a value against the team median.
type Comparison string

// The comparisons.
const (
	Better  Comparison = "better"
	Similar Comparison = "similar"
	Worse   Comparison = "worse"
)

// BenchmarkValue is a member's mean, or the team's median, of one metric.
type BenchmarkValue struct {
	Key        scoring.MetricKey
	Value      *float64
	Comparison *Comparison
}

func findMedians(groups []metricValues) metricValues {
	medians := newMetricValues()
	for index := range medians {
		values := make([]float64, 0, len(groups))
		for _, group := range groups {
			if mean := group[index]; mean != nil {
				values = append(values, *mean)
			}
		}
		if len(values) > 0 {
			slices.Sort(values)
			medians[index] = new(roundValue((values[(len(values)-1)/2] + values[len(values)/2]) / 2))
		}
	}
	return medians
}

func listValues(values, medians metricValues) []BenchmarkValue {
	list := make([]BenchmarkValue, len(scoring.MetricKeys))
	for index, key := range scoring.MetricKeys {
		list[index] = BenchmarkValue{Key: key, Value: values[index]}
		if value, median := values[index], medians[index]; value != nil && median != nil {
			list[index].Comparison = new(compareWithMedian(key, *value, *median))
		}
	}
	return list
}

func compareWithMedian(key scoring.MetricKey, value, median float64) Comparison {
	order := scoring.CompareValues(key, value, median)
	switch {
	case order == 0 || math.Abs(value-median) <= similarShare*median:
		return Similar
	case order > 0:
		return Better
	default:
		return Worse
	}
}
