package retrieval

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	// maxHitCount bounds the matching segments whose context is read and ranked.
	maxHitCount = 60
	// reportingDelay extends a calendar date, since a call tells of an event some days after it.
	reportingDelay = 7 * 24 * time.Hour
)

// RetrieveSegments returns up to limit segments of the user's calls, most
// relevant first. A query with no subject gets the highlights of the newest
// calls in its scope.
func RetrieveSegments(db *gorm.DB, userID uuid.UUID, query Query, limit int) ([]Segment, error) {
	segments, err := rankSegments(db, userID, query)
	if err == nil && len(segments) == 0 && query.Period != nil && query.hasSubject() {
		segments, err = rankSegmentsWithSpokenPeriod(db, userID, query)
	}
	if err != nil {
		return nil, err
	}
	segments = segments[:min(len(segments), limit)]
	if err := describeSegments(db, segments); err != nil {
		return nil, fmt.Errorf("describe segments: %w", err)
	}
	return segments, nil
}

// rankSegmentsWithSpokenPeriod takes the period as words of the call and not as
// its date, as in "What did they spend last year?".
func rankSegmentsWithSpokenPeriod(db *gorm.DB, userID uuid.UUID, query Query) ([]Segment, error) {
	phrase := phraseList{query.Period.Phrase}
	query.Period = nil
	segments, err := rankSegments(db, userID, query)
	hasPhraseByCallID := map[uuid.UUID]bool{}
	for _, segment := range segments {
		if phrase.occursIn(normalizeWords(segment.Text)) {
			hasPhraseByCallID[segment.CallID] = true
		}
	}
	return slices.DeleteFunc(segments, func(segment Segment) bool { return !hasPhraseByCallID[segment.CallID] }), err
}

func rankSegments(db *gorm.DB, userID uuid.UUID, query Query) ([]Segment, error) {
	scores := newScoreTable()
	if err := scoreHighlights(db, userID, query, scores); err != nil {
		return nil, fmt.Errorf("score highlights: %w", err)
	}
	if err := scoreTerms(db, userID, query, scores); err != nil {
		return nil, fmt.Errorf("score terms: %w", err)
	}
	hits := scores.selectHits(maxHitCount)
	contexts, err := findContexts(db, hits, contextRadius)
	if err != nil {
		return nil, fmt.Errorf("read segments: %w", err)
	}
	return scores.rankContexts(hits, contexts, query), nil
}

func scoreHighlights(db *gorm.DB, userID uuid.UUID, query Query, scores scoreTable) error {
	topics, score := query.Topics, highlightScore
	if len(topics) == 0 && (len(query.Terms) == 0 || query.OnlyLatestCall) {
		topics, score = allTopics, overviewScore
	}
	scope := query.Scope
	if scope.Period != nil {
		scope.Period = &Period{Start: scope.Period.Start, End: scope.Period.End}
	}
	highlights, err := findHighlights(db, selectCalls(db, userID, scope), topics, maxHighlightCount)
	for _, highlight := range highlights {
		scores.segments[location{highlight.CallID, highlight.StartMs}] = score
		scores.addCallScore(highlight.CallID, 0)
	}
	return err
}

func scoreTerms(db *gorm.DB, userID uuid.UUID, query Query, scores scoreTable) error {
	terms, err := weighTerms(db, userID, query.Terms)
	if err != nil || len(terms) == 0 {
		return err
	}
	scope := query.Scope
	if scope.Period != nil && scope.Period.SpokenWord != "" && len(query.Topics) == 0 {
		scope.Period = new(*scope.Period)
		scope.Period.End = scope.Period.End.Add(reportingDelay)
	}
	calls, err := findCandidateCalls(db, userID, selectCalls(db, userID, scope), terms)
	if err != nil {
		return err
	}
	callIDs := make([]uuid.UUID, len(calls))
	for index, call := range calls {
		callIDs[index] = call.ID
		scores.addCallScore(call.ID, call.Score)
	}
	ranges := make([]termRange, len(terms))
	for index, term := range terms {
		ranges[index] = termRange{term.term, term.term}
	}
	postings, err := findPostings(db, callIDs, ranges)
	for index, term := range terms {
		for _, callID := range callIDs {
			for _, startMs := range postings[postingKey{callID, index}] {
				scores.segments[location{callID, startMs}] += term.segmentWeight
			}
		}
	}
	return err
}
