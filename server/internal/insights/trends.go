package insights

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/model"
	"ringside/server/internal/scoring"
)

// previousPeriodIndex is the day index of every call before the first midnight.
const previousPeriodIndex = -1

// Point is the mean of a metric on one day that has calls.
type Point struct {
	Day   time.Time
	Value float64
}

// MetricTrend is one metric over a period.
type MetricTrend struct {
	Average scoring.Metric
	// Change is nil unless both this period and the previous one have a value.
	Change *float64
	Points []Point
}

// Trends holds every metric of one user over a period.
type Trends struct {
	CallCount int
	FirstDay  time.Time
	LastDay   time.Time
	Metrics   []MetricTrend
	// WeakestMetric is the furthest from its target, and nil when all are met.
	WeakestMetric *scoring.MetricKey
}

// ObjectionCount is the number of calls in which a type of objection came up.
type ObjectionCount struct {
	Type  model.ObjectionType
	Count int
}

// Insights is what a user sees of their own calls.
type Insights struct {
	Trends
	// TotalCallCount counts the scored calls of any period.
	TotalCallCount int64
	TopObjections  []ObjectionCount
}

// GetInsights returns the user's trends and most frequent objections.
func (s *Service) GetInsights(ctx context.Context, userID uuid.UUID, period Period) (Insights, error) {
	db := s.DB.WithContext(ctx)
	trends, err := s.buildTrends(db, userID, period)
	if err != nil {
		return Insights{}, err
	}
	result := Insights{Trends: trends}
	err = db.Model(&model.Scorecard{}).Where("owner_id = ? AND is_counted", userID).Count(&result.TotalCallCount).Error
	if err != nil {
		return Insights{}, err
	}
	err = db.Raw(`
		SELECT type, count(*) AS count FROM (
			SELECT unnest(objection_types) AS type FROM scorecards WHERE owner_id = ? AND is_counted AND started_at >= ?
		) AS call_objections
		GROUP BY type ORDER BY count DESC, type`, userID, trends.FirstDay).Scan(&result.TopObjections).Error
	return result, err
}

func (s *Service) buildTrends(db *gorm.DB, ownerID uuid.UUID, period Period) (Trends, error) {
	now := s.Clock.Now()
	// Go finds the midnights, so that PostgreSQL need not know the zone's name.
	days := make([]time.Time, period.DayCount)
	midnights := make([]string, period.DayCount)
	for index := range days {
		days[index] = period.getDayStart(now, index)
		midnights[index] = days[index].Format(time.RFC3339)
	}
	bothPeriods := selectScorecards(db, period.getDayStart(now, -period.DayCount), period.getDayStart(now, period.DayCount))
	totalsByDayIndex, err := sumByGroup[int](bothPeriods.Where("owner_id = ?", ownerID),
		"width_bucket(started_at, ?::timestamptz[]) - 1", "{"+strings.Join(midnights, ",")+"}")
	if err != nil {
		return Trends{}, err
	}

	metrics := make([]MetricTrend, len(scoring.MetricKeys))
	current, previous := newTotals(), totalsByDayIndex[previousPeriodIndex]
	for dayIndex, day := range days {
		dayTotals := totalsByDayIndex[dayIndex]
		current.add(dayTotals)
		for index, mean := range dayTotals.computeMeans() {
			if mean != nil {
				metrics[index].Points = append(metrics[index].Points, Point{Day: day, Value: *mean})
			}
		}
	}
	means, previousMeans := current.computeMeans(), previous.computeMeans()
	for index, key := range scoring.MetricKeys {
		metrics[index].Average = scoring.RateAverage(key, means[index])
		if means[index] != nil && previousMeans[index] != nil {
			metrics[index].Change = roundValue(*means[index] - *previousMeans[index])
		}
	}
	return Trends{
		CallCount: current.callCount, FirstDay: days[0], LastDay: days[len(days)-1],
		Metrics: metrics, WeakestMetric: findWeakestMetric(means),
	}, nil
}

// findWeakestMetric leaves out the overall score, which is no skill to practise.
func findWeakestMetric(means metricValues) *scoring.MetricKey {
	var weakest *scoring.MetricKey
	largestDistance := 0.0
	for index, mean := range means {
		key := scoring.MetricKeys[index]
		if key == scoring.Overall || mean == nil {
			continue
		}
		if distance := scoring.MeasureTargetDistance(key, *mean); distance > largestDistance {
			weakest, largestDistance = &key, distance
		}
	}
	return weakest
}
