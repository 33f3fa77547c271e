package retrieval

import (
	"cmp"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// RankTranscript returns every segment of one of the user's calls: first those
// that match query, then the highlights, then the rest in spoken order.
func RankTranscript(db *gorm.DB, userID, callID uuid.UUID, query Query) ([]Segment, error) {
	query.Scope = Scope{CallIDs: []uuid.UUID{callID}}
	matches, err := RetrieveSegments(db, userID, query, maxHitCount)
	if err != nil {
		return nil, err
	}
	overview, err := RetrieveSegments(db, userID, Query{Scope: query.Scope}, maxHitCount)
	if err != nil {
		return nil, err
	}
	ranked := slices.Concat(matches, overview)
	ranks := map[uuid.UUID]int{}
	for index, segment := range slices.Backward(ranked) {
		ranks[segment.ID] = index - len(ranked)
	}

	var segments []Segment
	err = db.Table("transcript_segments").Select("id, call_id, speaker, start_ms, end_ms, text").
		Where("call_id = ? AND owner_id = ?", callID, userID).Order("start_ms").Find(&segments).Error
	if err != nil {
		return nil, fmt.Errorf("read transcript: %w", err)
	}
	if err := describeSegments(db, segments); err != nil {
		return nil, fmt.Errorf("describe segments: %w", err)
	}
	// The ranks are negative, so a segment without one sorts last.
	slices.SortStableFunc(segments, func(a, b Segment) int { return cmp.Compare(ranks[a.ID], ranks[b.ID]) })
	return segments, nil
}
