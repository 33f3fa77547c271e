package insights

import (
	"math"
	"strings"
	"time"

	"gorm.io/gorm"

	"ringside/server/internal/scoring"
)

// metricExpressions gives each metric of one call. Counts become rates per 10
// minutes, so that calls of any length compare.
var metricExpressions = map[scoring.MetricKey]string{
	scoring.Overall:             "overall",
	scoring.TalkRatio:           "talk_ratio",
	scoring.QuestionQuality:     "question_quality",
	scoring.CommitmentLanguage:  "commitment_language",
	scoring.QuestionCount:       "question_count * 600::float8 / nullif(duration_sec, 0)",
	scoring.OpenQuestionRatio:   "open_question_ratio",
	scoring.LongestMonologueSec: "longest_monologue_sec",
	scoring.RepWordsPerMinute:   "rep_words_per_minute",
	scoring.InterruptionCount:   "interruption_count * 600::float8 / nullif(duration_sec, 0)",
	scoring.ResponseLatencyMs:   "response_latency_ms",
}

// averages holds the means over a group of calls. A metric that no call of the
// group has is nil.
type averages struct {
	CallCount int
	Values    map[scoring.MetricKey]*float64
}

// selectCountedCalls selects the scored calls that count, from start up to end.
func selectCountedCalls(db *gorm.DB, start, end time.Time) *gorm.DB {
	return db.Table("calls").Joins("JOIN scorecards ON scorecards.call_id = calls.id").
		Where("is_counted AND started_at >= ? AND started_at < ?", start, end)
}

// averageByGroup averages every metric over calls, for each value of the SQL
// expression groupKey.
func averageByGroup[Key comparable](calls *gorm.DB, groupKey string, arguments ...any) (map[Key]averages, error) {
	columns := []string{groupKey + " AS group_key", "count(*)"}
	for _, key := range scoring.MetricKeys {
		columns = append(columns, "avg("+metricExpressions[key]+")::float8")
	}
	rows, err := calls.Select(strings.Join(columns, ", "), arguments...).Group("group_key").Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	groups := map[Key]averages{}
	for rows.Next() {
		var key Key
		group := averages{Values: map[scoring.MetricKey]*float64{}}
		values := make([]*float64, len(scoring.MetricKeys))
		targets := []any{&key, &group.CallCount}
		for index := range values {
			targets = append(targets, &values[index])
		}
		if err := rows.Scan(targets...); err != nil {
			return nil, err
		}
		for index, value := range values {
			if value != nil {
				group.Values[scoring.MetricKeys[index]] = roundValue(*value)
			}
		}
		groups[key] = group
	}
	return groups, rows.Err()
}

// roundValue keeps floating-point error from moving a mean across a band's limit.
func roundValue(value float64) *float64 {
	return new(math.Round(value*1e4) / 1e4)
}
