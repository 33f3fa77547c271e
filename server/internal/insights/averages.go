package insights

import (
	"database/sql"
	"math"
	"strings"
	"time"

	"gorm.io/gorm"

	"ringside/server/internal/scoring"
)

// metricColumns gives the column of scorecards that holds each metric.
var metricColumns = map[scoring.MetricKey]struct {
	name       string
	isNullable bool
}{
	scoring.Overall:             {name: "overall"},
	scoring.TalkRatio:           {name: "talk_ratio"},
	scoring.QuestionQuality:     {name: "question_quality"},
	scoring.CommitmentLanguage:  {name: "commitment_language"},
	scoring.QuestionCount:       {name: "question_rate", isNullable: true},
	scoring.OpenQuestionRatio:   {name: "open_question_ratio", isNullable: true},
	scoring.LongestMonologueSec: {name: "longest_monologue_sec"},
	scoring.RepWordsPerMinute:   {name: "rep_words_per_minute"},
	scoring.InterruptionCount:   {name: "interruption_rate", isNullable: true},
	scoring.ResponseLatencyMs:   {name: "response_latency_ms", isNullable: true},
}

// metricValues holds one value for each of scoring.MetricKeys, in that order. A
// metric without a value is nil.
type metricValues []*float64

func newMetricValues() metricValues {
	return make(metricValues, len(scoring.MetricKeys))
}

// totals holds the sums over a group of calls. Unlike means, the totals of two
// groups add up, so one scan serves both the days and their period.
type totals struct {
	callCount int
	// sums and valueCounts are in the order of scoring.MetricKeys.
	sums        []float64
	valueCounts []int
}

func newTotals() totals {
	return totals{sums: make([]float64, len(scoring.MetricKeys)), valueCounts: make([]int, len(scoring.MetricKeys))}
}

func (t *totals) add(other totals) {
	t.callCount += other.callCount
	for index, sum := range other.sums {
		t.sums[index] += sum
		t.valueCounts[index] += other.valueCounts[index]
	}
}

func (t *totals) computeMeans() metricValues {
	means := newMetricValues()
	for index, valueCount := range t.valueCounts {
		if valueCount > 0 {
			means[index] = roundValue(t.sums[index] / float64(valueCount))
		}
	}
	return means
}

// roundValue keeps floating-point error from moving a mean across a band's limit.
func roundValue(value float64) *float64 {
	return new(math.Round(value*1e4) / 1e4)
}

// selectScorecards selects the scorecards of the counted calls from start up to
// end. With a condition on owner_id, it reads scorecards_counted_index only.
func selectScorecards(db *gorm.DB, start, end time.Time) *gorm.DB {
	return db.Table("scorecards").Where("is_counted AND started_at >= ? AND started_at < ?", start, end)
}

// sumByGroup sums every metric over scorecards, for each value of the SQL
// expression groupKey.
func sumByGroup[Key comparable](scorecards *gorm.DB, groupKey string, arguments ...any) (map[Key]totals, error) {
	var key Key
	var callCount int64
	sums := make([]sql.NullFloat64, len(scoring.MetricKeys))
	valueCounts := make([]*int64, len(scoring.MetricKeys))
	columns, targets := []string{groupKey + " AS group_key", "count(*)"}, []any{&key, &callCount}
	for index, metricKey := range scoring.MetricKeys {
		column := metricColumns[metricKey]
		columns, targets = append(columns, "sum("+column.name+")::float8"), append(targets, &sums[index])
		valueCounts[index] = &callCount
		if column.isNullable {
			valueCounts[index] = new(int64)
			columns, targets = append(columns, "count("+column.name+")"), append(targets, valueCounts[index])
		}
	}
	rows, err := scorecards.Select(strings.Join(columns, ", "), arguments...).Group("group_key").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	groups := map[Key]totals{}
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		group := newTotals()
		group.callCount = int(callCount)
		for index, sum := range sums {
			group.sums[index], group.valueCounts[index] = sum.Float64, int(*valueCounts[index])
		}
		groups[key] = group
	}
	return groups, rows.Err()
}
