package insights

import (
	"database/sql"
	"fmt"
	"math"
	"strings"

	"gorm.io/gorm"

	"ringside/server/internal/scoring"
)

// metricColumns gives the columns of running_totals whose quotient is a metric's mean.
var metricColumns = map[scoring.MetricKey]struct{ sum, count string }{
	scoring.Overall:             {"overall", "call_count"},
	scoring.TalkRatio:           {"talk_ratio", "call_count"},
	scoring.QuestionQuality:     {"question_quality", "call_count"},
	scoring.CommitmentLanguage:  {"commitment_language", "call_count"},
	scoring.QuestionCount:       {"question_rate", "question_rate_count"},
	scoring.OpenQuestionRatio:   {"open_question_ratio", "open_question_ratio_count"},
	scoring.LongestMonologueSec: {"longest_monologue_sec", "call_count"},
	scoring.RepWordsPerMinute:   {"rep_words_per_minute", "call_count"},
	scoring.InterruptionCount:   {"interruption_rate", "interruption_rate_count"},
	scoring.ResponseLatencyMs:   {"response_latency_ms", "response_latency_ms_count"},
}

// metricValues holds one value for each of scoring.MetricKeys, in that order. A
// metric without a value is nil.
type metricValues []*float64

func newMetricValues() metricValues {
	return make(metricValues, len(scoring.MetricKeys))
}

// averages describes one user's counted calls in one interval.
type averages struct {
	callCount int
	means     metricValues
}

// roundValue keeps floating-point error from moving a mean across a band's limit.
func roundValue(value float64) float64 {
	return math.Round(value*1e4) / 1e4
}

// joinTotals adds the running totals at_start and at_end to a query whose rows
// have an owner_id, a start_time and an exclusive end_time. That is two index
// lookups for each row, however many calls its interval holds.
func joinTotals(db, intervals *gorm.DB) *gorm.DB {
	const join = `LEFT JOIN LATERAL (
		SELECT * FROM running_totals WHERE owner_id = intervals.owner_id AND started_at < intervals.%s
		ORDER BY started_at DESC LIMIT 1
	) AS %s ON true`
	return db.Table("(?) AS intervals", intervals).
		Joins(fmt.Sprintf(join, "start_time", "at_start")).Joins(fmt.Sprintf(join, "end_time", "at_end"))
}

// buildTotal returns the SQL for a column's total over an interval of joinTotals.
func buildTotal(column string) string {
	return "(coalesce(at_end." + column + ", 0) - coalesce(at_start." + column + ", 0))"
}

// averagesSQL is the select list that scanAverages reads.
var averagesSQL = buildAveragesSQL()

func buildAveragesSQL() string {
	expressions := []string{buildTotal("call_count")}
	for _, key := range scoring.MetricKeys {
		columns := metricColumns[key]
		expressions = append(expressions, buildTotal(columns.sum)+" / nullif("+buildTotal(columns.count)+", 0)")
	}
	return strings.Join(expressions, ", ")
}

// scanAverages calls visit with each row of a query that selects averagesSQL and
// then one column for each of otherTargets.
func scanAverages(query *gorm.DB, visit func(averages), otherTargets ...any) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	var callCount int
	scannedMeans := make([]sql.NullFloat64, len(scoring.MetricKeys))
	targets := []any{&callCount}
	for index := range scannedMeans {
		targets = append(targets, &scannedMeans[index])
	}
	targets = append(targets, otherTargets...)
	for rows.Next() {
		if err := rows.Scan(targets...); err != nil {
			return err
		}
		means, values := newMetricValues(), make([]float64, len(scannedMeans))
		for index, mean := range scannedMeans {
			if mean.Valid {
				values[index] = roundValue(mean.Float64)
				means[index] = &values[index]
			}
		}
		visit(averages{callCount: callCount, means: means})
	}
	return rows.Err()
}
