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
	err = db.Model(&model.Call{}).Where("owner_id = ? AND is_counted", userID).Count(&result.TotalCallCount).Error
	if err != nil {
		return Insights{}, err
	}
	err = db.Raw(`
		SELECT type, count(DISTINCT call_id) AS count
		FROM objections JOIN calls ON calls.id = objections.call_id
		WHERE owner_id = ? AND is_counted AND started_at >= ?
		GROUP BY type ORDER BY count DESC, type`, userID, trends.FirstDay).Scan(&result.TopObjections).Error
	return result, err
}

func (s *Service) buildTrends(db *gorm.DB, ownerID uuid.UUID, period Period) (Trends, error) {
	now := s.Clock.Now()
	start, end := period.getDayStart(now, 0), period.getDayStart(now, period.DayCount)
	bothPeriods := selectCountedCalls(db, period.getDayStart(now, -period.DayCount), end).Where("owner_id = ?", ownerID)
	averagesByIsCurrent, err := averageByGroup[bool](bothPeriods, "started_at >= ?", start)
	if err != nil {
		return Trends{}, err
	}
	current, previous := averagesByIsCurrent[true], averagesByIsCurrent[false]

	// Go finds the midnights, so that PostgreSQL need not know the zone's name.
	days := make([]time.Time, period.DayCount)
	midnights := make([]string, period.DayCount)
	for index := range days {
		days[index] = period.getDayStart(now, index)
		midnights[index] = days[index].Format(time.RFC3339)
	}
	averagesByDayIndex, err := averageByGroup[int](selectCountedCalls(db, start, end).Where("owner_id = ?", ownerID),
		"width_bucket(started_at, ?::timestamptz[]) - 1", "{"+strings.Join(midnights, ",")+"}")
	if err != nil {
		return Trends{}, err
	}

	trends := Trends{
		CallCount: current.CallCount, FirstDay: start, LastDay: days[len(days)-1], WeakestMetric: findWeakestMetric(current),
	}
	for _, key := range scoring.MetricKeys {
		trend := MetricTrend{Average: scoring.RateAverage(key, current.Values[key])}
		if current.Values[key] != nil && previous.Values[key] != nil {
			trend.Change = roundValue(*current.Values[key] - *previous.Values[key])
		}
		for index, day := range days {
			if value := averagesByDayIndex[index].Values[key]; value != nil {
				trend.Points = append(trend.Points, Point{Day: day, Value: *value})
			}
		}
		trends.Metrics = append(trends.Metrics, trend)
	}
	return trends, nil
}

// findWeakestMetric leaves out the overall score, which is no skill to practise.
func findWeakestMetric(group averages) *scoring.MetricKey {
	var weakest *scoring.MetricKey
	largestDistance := 0.0
	for _, key := range scoring.MetricKeys {
		if key == scoring.Overall || group.Values[key] == nil {
			continue
		}
		if distance := scoring.MeasureTargetDistance(key, *group.Values[key]); distance > largestDistance {
			weakest, largestDistance = &key, distance
		}
	}
	return weakest
}
