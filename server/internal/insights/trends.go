package insights

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/database"
	"ringside/server/internal/scoring"
)

// Point is the mean of a metric on one day that has calls.
type Point struct {
	// Date is the day in the form 2006-01-02.
	Date  string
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

func (s *Service) buildTrends(db *gorm.DB, ownerID uuid.UUID, period Period) (Trends, error) {
	now := s.Clock.Now()
	// Go finds the midnights, so that PostgreSQL need not know the zone's name.
	midnights := make([]time.Time, period.DayCount+1)
	for index := range midnights {
		midnights[index] = period.getDayStart(now, index)
	}
	days, end := midnights[:period.DayCount], midnights[period.DayCount]
	previousStart := period.getDayStart(now, -period.DayCount)
	found, err := findAverages(db, ownerID,
		append([]time.Time{previousStart, days[0]}, days...), append([]time.Time{days[0], end}, midnights[1:]...))
	if err != nil {
		return Trends{}, err
	}
	previous, current, daily := found[0], found[1], found[2:]
	dates := make([]string, len(days))
	for index, day := range days {
		dates[index] = day.Format(time.DateOnly)
	}

	metrics := make([]MetricTrend, len(scoring.MetricKeys))
	for index, key := range scoring.MetricKeys {
		mean, previousMean := current.means[index], previous.means[index]
		metrics[index] = MetricTrend{Average: scoring.RateAverage(key, mean), Points: listPoints(dates, daily, index)}
		if mean != nil && previousMean != nil {
			metrics[index].Change = new(roundValue(*mean - *previousMean))
		}
	}
	return Trends{
		CallCount: current.callCount, FirstDay: days[0], LastDay: days[len(days)-1],
		Metrics: metrics, WeakestMetric: findWeakestMetric(current.means),
	}, nil
}

// findAverages returns the owner's averages from each of startTimes up to the
// time at the same index of endTimes.
func findAverages(db *gorm.DB, ownerID uuid.UUID, startTimes, endTimes []time.Time) ([]averages, error) {
	intervals := db.Raw(`
		SELECT CAST(? AS uuid) AS owner_id, * FROM unnest(CAST(? AS timestamptz[]), CAST(? AS timestamptz[]))
			WITH ORDINALITY AS bounds (start_time, end_time, number)`,
		ownerID, database.NewArray(startTimes), database.NewArray(endTimes))
	found := make([]averages, 0, len(startTimes))
	err := scanAverages(joinTotals(db, intervals).Select(averagesSQL).Order("number"), func(row averages) {
		found = append(found, row)
	})
	return found, err
}

func listPoints(dates []string, daily []averages, metricIndex int) []Point {
	points := make([]Point, 0, len(dates))
	for index, date := range dates {
		if mean := daily[index].means[metricIndex]; mean != nil {
			points = append(points, Point{Date: date, Value: *mean})
		}
	}
	return points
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
