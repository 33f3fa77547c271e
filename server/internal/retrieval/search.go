package retrieval

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/model"
)

// SearchRequest is a search of the user's calls. Status and ContactID are optional.
type SearchRequest struct {
	Text      string
	Status    *model.CallStatus
	ContactID *uuid.UUID
	Limit     int
}

// SearchMatch is a call that holds every word of a search.
type SearchMatch struct {
	CallID uuid.UUID
	// Segment holds the most words. It is nil when the contact or number has them all.
	Segment *model.Segment
}

// searchCandidate is a matching call, before it is ranked.
type searchCandidate struct {
	ID         uuid.UUID
	SearchText string
	PhoneE164  string `gorm:"column:phone_e164"`

	// wordCounts holds the number of words in the segment at each start time.
	wordCounts map[int]int
	// spokenWordCount is the number of words that the contact and number lack.
	spokenWordCount int
	bestStartMs     int
}

func (c *searchCandidate) isNamedBy(word searchWord) bool {
	return strings.Contains(normalizeWords(c.SearchText), " "+word.text) ||
		(word.digits != "" && strings.Contains(c.PhoneE164, word.digits))
}

// getRank is 0 when the contact has every word, 1 when one segment has all the
// others, and higher the more the words are scattered.
func (c *searchCandidate) getRank() int {
	if c.spokenWordCount == 0 {
		return 0
	}
	return 1 + c.spokenWordCount - c.wordCounts[c.bestStartMs]
}

// SearchCalls returns the user's calls in which each word is spoken or is part
// of the contact's name, company or number. Equal matches are newest first.
func SearchCalls(db *gorm.DB, userID uuid.UUID, request SearchRequest) ([]SearchMatch, error) {
	words, err := parseSearch(db, userID, request.Text)
	if err != nil || len(words) == 0 {
		return nil, err
	}
	candidates, err := findSearchCandidates(db, userID, words, request)
	if err != nil {
		return nil, fmt.Errorf("find matching calls: %w", err)
	}
	if err := locateWords(db, candidates, words); err != nil {
		return nil, fmt.Errorf("locate words: %w", err)
	}
	slices.SortStableFunc(candidates, func(a, b *searchCandidate) int { return cmp.Compare(a.getRank(), b.getRank()) })
	return readMatches(db, candidates[:min(len(candidates), request.Limit)], words[len(words)-1])
}

// findSearchCandidates returns the newest calls whose contact has every word, and
// the newest that match in any way.
func findSearchCandidates(db *gorm.DB, userID uuid.UUID, words []searchWord, request SearchRequest) ([]*searchCandidate, error) {
	calls := db.Table("calls").Select("id, started_at, contact_id, phone_e164").Where("owner_id = ?", userID)
	if request.Status != nil {
		calls = calls.Where("status = ?", *request.Status)
	}
	if request.ContactID != nil {
		calls = calls.Where("contact_id = ?", *request.ContactID)
	}
	calls = calls.Order("started_at DESC").Session(&gorm.Session{})

	matchingCalls := calls.Limit(maxCandidateCallCount)
	var namePrefixes []string
	for _, word := range words {
		namePrefix := word.text + ":*"
		namePrefixes = append(namePrefixes, namePrefix)
		matchingCalls = matchingCalls.Where(`(id IN (SELECT call_id FROM call_terms WHERE owner_id = ? AND term BETWEEN ? AND ?)
			OR contact_id IN (?) OR (? AND phone_e164 LIKE ?))`,
			userID, word.terms.first, word.terms.last,
			selectContacts(db, userID, namePrefix).Select("id"), word.digits != "", "%"+word.digits+"%")
	}
	namedContacts := selectContacts(db, userID, strings.Join(namePrefixes, " & ")).Select("id")
	namedCalls := calls.Where("contact_id = ANY (ARRAY(?))", namedContacts).Limit(request.Limit)

	var candidates []*searchCandidate
	err := db.Raw(`
		SELECT calls.id, calls.phone_e164, search_text FROM ((?) UNION (?)) AS calls
		LEFT JOIN contacts ON contacts.id = contact_id ORDER BY started_at DESC`,
		namedCalls, matchingCalls).Find(&candidates).Error
	return candidates, err
}

// locateWords finds the first segment of each call that holds the most words.
func locateWords(db *gorm.DB, candidates []*searchCandidate, words []searchWord) error {
	candidatesByID := map[uuid.UUID]*searchCandidate{}
	for _, candidate := range candidates {
		candidate.wordCounts = map[int]int{}
		candidatesByID[candidate.ID] = candidate
	}
	ranges := make([]termRange, len(words))
	for index, word := range words {
		ranges[index] = word.terms
	}
	postings, err := findPostings(db, slices.Collect(maps.Keys(candidatesByID)), ranges)
	for key, startTimes := range postings {
		candidate := candidatesByID[key.callID]
		if candidate.isNamedBy(words[key.rangeIndex]) {
			continue
		}
		candidate.spokenWordCount++
		for _, startMs := range startTimes {
			candidate.wordCounts[startMs]++
			lead := candidate.wordCounts[startMs] - candidate.wordCounts[candidate.bestStartMs]
			if lead > 0 || (lead == 0 && startMs < candidate.bestStartMs) {
				candidate.bestStartMs = startMs
			}
		}
	}
	return err
}

func readMatches(db *gorm.DB, candidates []*searchCandidate, lastWord searchWord) ([]SearchMatch, error) {
	hits := make([]location, len(candidates))
	for index, candidate := range candidates {
		hits[index] = location{candidate.ID, candidate.bestStartMs}
	}
	contexts, err := findContexts(db, hits, 0)
	if err != nil {
		return nil, fmt.Errorf("read segments: %w", err)
	}
	segments := make([]*model.Segment, len(candidates))
	for _, context := range contexts {
		if candidates[context.HitIndex].spokenWordCount > 0 {
			segments[context.HitIndex] = &context.Segment
		}
	}
	var matches []SearchMatch
	for index, candidate := range candidates {
		segment := segments[index]
		if !lastWord.isPastStem || candidate.isNamedBy(lastWord) ||
			(segment != nil && strings.Contains(normalizeWords(segment.Text), " "+lastWord.text)) {
			matches = append(matches, SearchMatch{CallID: candidate.ID, Segment: segment})
		}
	}
	return matches, nil
}
