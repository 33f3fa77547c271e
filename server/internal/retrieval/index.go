package retrieval

import (
	"cmp"
	"math"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"
)

const (
	// allSegmentsTerm is in every segment, so its count is the size of the corpus.
	allSegmentsTerm = ""
	// maxScoredTermCount keeps the rarest terms of a long question.
	maxScoredTermCount = 12
	// maxCandidateCallCount bounds the postings that one query reads.
	maxCandidateCallCount = 150
)

// newArray binds values as one PostgreSQL array. GORM would expand a slice.
func newArray[T any](values []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(values)), LowerBound: 1}
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// findStems maps each word to its index term. A stop word has none.
func findStems(db *gorm.DB, words []string) (map[string]string, error) {
	var rows []struct{ Word, Term string }
	err := db.Raw("SELECT word, term FROM unnest(CAST(? AS text[])) AS word, unnest(extract_terms(word)) AS term",
		newArray(words)).Scan(&rows).Error
	stems := make(map[string]string, len(rows))
	for _, row := range rows {
		stems[row.Word] = row.Term
	}
	return stems, err
}

// weightedTerm holds a term's inverse document frequency among the user's
// segments and among the user's calls.
type weightedTerm struct {
	term                      string
	segmentWeight, callWeight float64
}

// weighTerms returns the terms that the user's calls hold, rarest first.
func weighTerms(db *gorm.DB, userID uuid.UUID, terms []string) ([]weightedTerm, error) {
	var rows []struct {
		Term                    string
		SegmentCount, CallCount float64
	}
	err := db.Raw(`
		SELECT term, sum(segment_count) AS segment_count, count(*) AS call_count FROM call_terms
		WHERE owner_id = ? AND term = ANY (?) GROUP BY term ORDER BY term`,
		userID, newArray(append([]string{allSegmentsTerm}, terms...))).Scan(&rows).Error
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	corpus := rows[0]
	var weighted []weightedTerm
	for _, row := range rows[1:] {
		weighted = append(weighted, weightedTerm{
			term:          row.Term,
			segmentWeight: computeIDF(row.SegmentCount, corpus.SegmentCount),
			callWeight:    computeIDF(row.CallCount, corpus.CallCount),
		})
	}
	slices.SortStableFunc(weighted, func(a, b weightedTerm) int { return cmp.Compare(b.segmentWeight, a.segmentWeight) })
	return weighted[:min(len(weighted), maxScoredTermCount)], nil
}

// computeIDF is BM25's inverse document frequency.
func computeIDF(matchCount, totalCount float64) float64 {
	return math.Log(1 + (totalCount-matchCount+0.5)/(matchCount+0.5))
}

// scoredCall is a call with its BM25 score.
type scoredCall struct {
	ID    uuid.UUID
	Score float64
}

// findCandidateCalls returns the best of scopedCalls, and the newest among equals.
func findCandidateCalls(db *gorm.DB, userID uuid.UUID, scopedCalls *gorm.DB, terms []weightedTerm) ([]scoredCall, error) {
	texts, weights := make([]string, len(terms)), make([]float64, len(terms))
	for index, term := range terms {
		texts[index], weights[index] = term.term, term.callWeight
	}
	var calls []scoredCall
	// A union that is grouped has one plan, whereas a join of these two sets
	// becomes a nested loop when the planner takes the user for an average one.
	err := db.Raw(`
		SELECT id, sum(score) AS score FROM (
			SELECT id, started_at, NULL AS score FROM (?) AS scoped_calls
			UNION ALL
			SELECT call_id, NULL, weight * segment_count / (segment_count + CAST(? AS float8))
			FROM unnest(CAST(? AS text[]), CAST(? AS float8[])) AS query (term, weight)
			JOIN call_terms ON owner_id = ? AND call_terms.term = query.term
		) AS matches
		GROUP BY id HAVING count(started_at) > 0 AND count(score) > 0
		ORDER BY score DESC, max(started_at) DESC LIMIT ?`,
		scopedCalls, termSaturation, newArray(texts), newArray(weights), userID, maxCandidateCallCount).Scan(&calls).Error
	return calls, err
}

// termRange is the terms from first to last, inclusive.
type termRange struct{ first, last string }

// posting lists the segments of a call that hold a term of one range.
type posting struct {
	CallID     uuid.UUID
	RangeIndex int
	StartTimes []int `gorm:"serializer:json"`
}

// findPostings does not check who owns the calls.
func findPostings(db *gorm.DB, callIDs []uuid.UUID, ranges []termRange) ([]posting, error) {
	firstTerms, lastTerms := make([]string, len(ranges)), make([]string, len(ranges))
	for index, termRange := range ranges {
		firstTerms[index], lastTerms[index] = termRange.first, termRange.last
	}
	var postings []posting
	err := db.Raw(`
		SELECT call_id, ranges.number - 1 AS range_index, matches.start_times
		FROM unnest(CAST(? AS uuid[])) AS candidates (call_id)
		CROSS JOIN unnest(CAST(? AS text[]), CAST(? AS text[])) WITH ORDINALITY AS ranges (first, last, number)
		JOIN LATERAL (
			SELECT json_agg(DISTINCT start_ms) AS start_times FROM call_terms, unnest(start_times) AS start_ms
			WHERE call_id = candidates.call_id AND term BETWEEN ranges.first AND ranges.last
		) AS matches ON matches.start_times IS NOT NULL`,
		newArray(callIDs), newArray(firstTerms), newArray(lastTerms)).Scan(&postings).Error
	return postings, err
}
