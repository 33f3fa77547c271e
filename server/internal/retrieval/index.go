package retrieval

import (
	"cmp"
	"math"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/database"
)

const (
	// allSegmentsTerm is in every segment, so its count is the size of the corpus.
	allSegmentsTerm = ""
	// maxScoredTermCount keeps the rarest terms of a long question.
	maxScoredTermCount = 10
	// maxCandidateCallCount bounds the postings that one query reads.
	maxCandidateCallCount = 80
	// maxCandidateEntryCount bounds the index entries that select those calls.
	maxCandidateEntryCount = 10_000
)

// findStems maps each word to its index term. A stop word has none.
func findStems(db *gorm.DB, words []string) (map[string]string, error) {
	var rows []struct{ Word, Term string }
	err := db.Raw("SELECT word, term FROM unnest(CAST(? AS text[])) AS word, unnest(extract_terms(word)) AS term",
		database.NewArray(words)).Find(&rows).Error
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
	callCount                 int
}

// weighTerms returns the terms that the user's calls hold, rarest first.
func weighTerms(db *gorm.DB, userID uuid.UUID, terms []string) ([]weightedTerm, error) {
	var rows []struct {
		Term                    string
		SegmentCount, CallCount float64
	}
	err := db.Raw(`
		SELECT * FROM unnest(CAST(? AS text[])) AS query (term) CROSS JOIN LATERAL (
			SELECT sum(segment_count) AS segment_count, count(*) AS call_count FROM call_terms
			WHERE owner_id = ? AND term = query.term
		) AS counts WHERE call_count > 0 ORDER BY term`,
		database.NewArray(append([]string{allSegmentsTerm}, terms...)), userID).Find(&rows).Error
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	corpus := rows[0]
	var weighted []weightedTerm
	for _, row := range rows[1:] {
		weighted = append(weighted, weightedTerm{
			term:          row.Term,
			callCount:     int(row.CallCount),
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
// It leaves out the commonest terms, which are in most calls and tell none apart.
func findCandidateCalls(db *gorm.DB, userID uuid.UUID, scopedCalls *gorm.DB, terms []weightedTerm) ([]scoredCall, error) {
	var texts []string
	var weights []float64
	entryCount := 0
	for _, term := range terms {
		if entryCount += term.callCount; entryCount > maxCandidateEntryCount && len(texts) > 0 {
			break
		}
		texts, weights = append(texts, term.term), append(weights, term.callWeight)
	}
	var calls []scoredCall
	// A union that is grouped has one plan, whereas a join of these two sets
	// becomes a nested loop when the planner takes the user for an average one.
	err := db.Raw(`
		SELECT id, sum(score) AS score FROM (
			SELECT id, started_at, CAST(0 AS float8) AS score FROM (?) AS scoped_calls
			UNION ALL
			SELECT call_id, NULL, weight * segment_count / (segment_count + CAST(? AS float8))
			FROM unnest(CAST(? AS text[]), CAST(? AS float8[])) AS query (term, weight)
			JOIN call_terms ON owner_id = ? AND call_terms.term = query.term
		) AS matches
		GROUP BY id HAVING count(started_at) > 0
		ORDER BY score DESC, max(started_at) DESC LIMIT ?`,
		scopedCalls, termSaturation, database.NewArray(texts), database.NewArray(weights), userID, maxCandidateCallCount).Find(&calls).Error
	return calls, err
}

// termRange is the terms from first to last, inclusive.
type termRange struct{ first, last string }

// postingKey is a call and the index of a termRange.
type postingKey struct {
	callID     uuid.UUID
	rangeIndex int
}

// findPostings returns the start times of the segments that hold a term of each
// range. It does not check who owns the calls.
func findPostings(db *gorm.DB, callIDs []uuid.UUID, ranges []termRange) (map[postingKey][]int, error) {
	firstTerms, lastTerms := make([]string, len(ranges)), make([]string, len(ranges))
	for index, termRange := range ranges {
		firstTerms[index], lastTerms[index] = termRange.first, termRange.last
	}
	var rows []struct {
		CallIndex, RangeIndex int
		StartTimes            string
	}
	// OFFSET 0 keeps the planner to one index lookup for each call and range.
	err := db.Raw(`
		SELECT candidates.number - 1 AS call_index, ranges.number - 1 AS range_index,
			array_to_string(start_times, ' ') AS start_times
		FROM unnest(CAST(? AS uuid[])) WITH ORDINALITY AS candidates (id, number)
		CROSS JOIN unnest(CAST(? AS text[]), CAST(? AS text[])) WITH ORDINALITY AS ranges (first, last, number)
		CROSS JOIN LATERAL (
			SELECT start_times FROM call_terms
			WHERE call_id = candidates.id AND term BETWEEN ranges.first AND ranges.last OFFSET 0
		) AS matches`,
		database.NewArray(callIDs), database.NewArray(firstTerms), database.NewArray(lastTerms)).Find(&rows).Error
	if err != nil {
		return nil, err
	}
	postings := make(map[postingKey][]int, len(callIDs)*len(ranges))
	for _, row := range rows {
		key := postingKey{callIDs[row.CallIndex], row.RangeIndex}
		startTimes := postings[key]
		for text := range strings.FieldsSeq(row.StartTimes) {
			startMs, err := strconv.Atoi(text)
			if err != nil {
				return nil, err
			}
			startTimes = append(startTimes, startMs)
		}
		slices.Sort(startTimes)
		postings[key] = slices.Compact(startTimes)
	}
	return postings, nil
}
