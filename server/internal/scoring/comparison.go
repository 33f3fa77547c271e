package scoring

import (
	"cmp"
	"math"
)

// Direction says which values of a metric are better.
type Direction string

// The directions.
const (
	HigherIsBetter  Direction = "higher"
	LowerIsBetter   Direction = "lower"
	InRangeIsBetter Direction = "in_range"
)

// GetDirection returns which values of key are better.
func GetDirection(key MetricKey) Direction {
	switch good := targets[key].good; {
	case math.IsInf(good.max, 0):
		return HigherIsBetter
	case math.IsInf(good.min, 0):
		return LowerIsBetter
	default:
		return InRangeIsBetter
	}
}

// MeasureTargetDistance returns how far an average lies from the good band, in
// widths of the warn band on that side: 0 is good, up to 1 is warn, and more is
// poor. Distances of different metrics are comparable.
func MeasureTargetDistance(key MetricKey, value float64) float64 {
	switch good, warn := targets[key].good, targets[key].warn; {
	case value < good.min:
		return (good.min - value) / (good.min - warn.min)
	case value > good.max:
		return (value - good.max) / (warn.max - good.max)
	default:
		return 0
	}
}

// CompareValues returns 1 when the average value is better than reference, -1
// when it is worse, and 0 otherwise. Two values inside a target range are equal.
func CompareValues(key MetricKey, value, reference float64) int {
	switch GetDirection(key) {
	case HigherIsBetter:
		return cmp.Compare(value, reference)
	case LowerIsBetter:
		return cmp.Compare(reference, value)
	default:
		return cmp.Compare(MeasureTargetDistance(key, reference), MeasureTargetDistance(key, value))
	}
}
