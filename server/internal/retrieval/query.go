// Package retrieval finds transcript segments in the calls of one user: the
// evidence for a question, and the results of a search.
package retrieval

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/model"
)

// maxQuestionTermCount bounds the index entries that one question reads.
const maxQuestionTermCount = 32

// Query is a question in the terms of the index.
type Query struct {
	Scope
	Terms  []string `json:"terms,omitempty"`
	Topics []Topic  `json:"topics,omitempty"`
	// Speaker is the side whose words are asked for, or empty.
	Speaker    model.Speaker `json:"speaker,omitempty"`
	AnswerType AnswerType    `json:"answerType,omitempty"`
}

// Request is a question with the state of its thread.
type Request struct {
	User model.User
	Text string
	// Now is in the user's time zone.
	Now time.Time
	// Previous is the query of the thread's last question, and CitedCallIDs are
	// the calls that its answer cited. Both are zero in a new thread.
	Previous     Query
	CitedCallIDs []uuid.UUID
}

// BuildQuery reads the names, period, speaker and subject of a question, and
// takes what a follow-up question leaves out from its thread.
func BuildQuery(db *gorm.DB, request Request) (Query, error) {
	text, err := removeAccents(db, request.Text)
	if err != nil {
		return Query{}, fmt.Errorf("fold question: %w", err)
	}
	parsed := parseQuestion(text, request.Now)
	var forms []string
	for _, word := range parsed.words {
		forms = append(forms, getInflections(word.text)...)
	}
	if parsed.period != nil {
		forms = append(forms, parsed.period.SpokenWord)
	}
	stems, err := findStems(db, forms)
	if err != nil {
		return Query{}, fmt.Errorf("stem question: %w", err)
	}
	names, err := matchNames(db, request.User.ID, parsed, stems)
	if err != nil {
		return Query{}, fmt.Errorf("match contact names: %w", err)
	}
	query := combineQuery(parsed, stems, names, getTexts(splitWords(request.User.DisplayName)))
	query.inheritFromThread(parsed, request)
	return query, nil
}

// combineQuery sorts the words of a question into people and terms.
func combineQuery(parsed question, stems map[string]string, names nameMatch, repName phraseList) Query {
	query := Query{
		Scope:  Scope{ContactIDs: names.contactIDs, Period: parsed.period, OnlyLatestCall: parsed.asksLatestCall},
		Topics: parsed.topics, AnswerType: parsed.answerType,
	}
	for _, word := range parsed.words {
		namesContact, namesRep := names.words.contains(word.text), word.isProperNoun && repName.contains(word.text)
		// The first person in a question is its subject: "What did I promise Dana?"
		if namesContact || contactWords.contains(word.text) {
			query.Speaker = cmp.Or(query.Speaker, model.SpeakerContact)
		} else if namesRep || repWords.contains(word.text) {
			query.Speaker = cmp.Or(query.Speaker, model.SpeakerRep)
		}
		if !namesContact && !namesRep && !fillerWords.contains(word.text) {
			query.addTerms(getInflections(word.text), stems)
		}
	}
	if parsed.period != nil && query.hasSubject() {
		query.addTerms([]string{parsed.period.SpokenWord}, stems)
	}
	return query
}

func (q *Query) addTerms(words []string, stems map[string]string) {
	for _, word := range words {
		if term := stems[word]; term != "" && !slices.Contains(q.Terms, term) && len(q.Terms) < maxQuestionTermCount {
			q.Terms = append(q.Terms, term)
		}
	}
}

func (q *Query) hasSubject() bool {
	return len(q.Terms) > 0 || len(q.Topics) > 0
}

// inheritFromThread keeps the contact for "Who signs off?" and the subject for
// "And Marcus?", and keeps neither for "Who raised price this month?".
func (q *Query) inheritFromThread(parsed question, request Request) {
	previous := request.Previous
	startsNewScope := parsed.asksAcrossCalls || (q.hasSubject() && (q.Period != nil || q.OnlyLatestCall))
	if len(q.ContactIDs) == 0 && (parsed.hasPronoun || !startsNewScope) {
		q.ContactIDs, q.CallIDs = previous.ContactIDs, previous.CallIDs
		if parsed.hasPronoun && len(q.ContactIDs) == 0 && len(request.CitedCallIDs) > 0 {
			q.CallIDs = request.CitedCallIDs
		}
	}
	if !q.hasSubject() && !parsed.asksForOverview {
		q.Terms, q.Topics, q.Speaker = previous.Terms, previous.Topics, cmp.Or(q.Speaker, previous.Speaker)
		q.Period, q.AnswerType = cmp.Or(q.Period, previous.Period), cmp.Or(q.AnswerType, previous.AnswerType)
	}
}
