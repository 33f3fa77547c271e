package insights

import (
	"cmp"
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"ringside/server/internal/model"
)

// ObjectionCount is the number of calls in which a type of objection came up.
type ObjectionCount struct {
	Type  model.ObjectionType
	Count int
}

// Insights is what a user sees of their own calls.
type Insights struct {
	Trends
	// TotalCallCount counts the scored calls of any period.
	TotalCallCount int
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
	counts := make([]ObjectionCount, len(model.ObjectionTypes))
	columns, targets := []string{"coalesce(at_end.call_count, 0)"}, []any{&result.TotalCallCount}
	for index, objectionType := range model.ObjectionTypes {
		counts[index].Type = objectionType
		columns = append(columns, buildTotal(string(objectionType)+"_objection_count"))
		targets = append(targets, &counts[index].Count)
	}
	sinceFirstDay := db.Raw(`
		SELECT CAST(? AS uuid) AS owner_id, CAST(? AS timestamptz) AS start_time, timestamptz 'infinity' AS end_time`,
		userID, trends.FirstDay)
	if err := joinTotals(db, sinceFirstDay).Select(strings.Join(columns, ", ")).Row().Scan(targets...); err != nil {
		return Insights{}, err
	}
	result.TopObjections = slices.DeleteFunc(counts, func(objection ObjectionCount) bool { return objection.Count == 0 })
	slices.SortFunc(result.TopObjections, func(a, b ObjectionCount) int { return cmp.Or(b.Count-a.Count, cmp.Compare(a.Type, b.Type)) })
	return result, nil
}
