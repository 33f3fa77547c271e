package calls

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"ringside/server/internal/model"
	"ringside/server/internal/retrieval"
)

// SearchResult is a matching call. Segment is nil when only its contact or number matches.
type SearchResult struct {
	Call    model.Call
	Segment *model.Segment
}

// SearchCalls returns the user's matching calls with their summaries, best first.
func (s *Service) SearchCalls(ctx context.Context, userID uuid.UUID, request retrieval.SearchRequest) ([]SearchResult, error) {
	db := s.DB.WithContext(ctx)
	matches, err := retrieval.SearchCalls(db, userID, request)
	if err != nil || len(matches) == 0 {
		return nil, err
	}
	callIDs := make([]uuid.UUID, len(matches))
	for index, match := range matches {
		callIDs[index] = match.CallID
	}
	var calls []model.Call
	if err := preloadSummary(db).Find(&calls, callIDs).Error; err != nil {
		return nil, err
	}
	var results []SearchResult
	for _, match := range matches {
		// A call can be deleted between the two queries.
		if index := slices.IndexFunc(calls, func(call model.Call) bool { return call.ID == match.CallID }); index >= 0 {
			results = append(results, SearchResult{Call: calls[index], Segment: match.Segment})
		}
	}
	return results, nil
}
