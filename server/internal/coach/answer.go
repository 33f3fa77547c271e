package coach

import (
	"slices"

	"github.com/google/uuid"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
	"ringside/server/internal/provider"
)

// NoEvidenceAnswer replaces any "Ask my calls" answer that cites nothing.
const NoEvidenceAnswer = "I couldn’t find that in your calls. Try a contact’s name, or words that were said on the call."

const (
	maxAnswerLength     = 4000
	maxCitationCount    = 8
	maxSuggestionCount  = 3
	maxSuggestionLength = 120
)

// validateAnswer turns the Analyst's untrusted answer into a message. It drops a
// citation that is not in the evidence, and orders the others newest call first.
func validateAnswer(answer provider.Answer, evidence evidenceSet) (model.CoachMessage, error) {
	message := model.CoachMessage{
		ID: uuid.New(), Role: model.MessageRoleAssistant, Text: plaintext.CleanWithEllipsis(answer.Text, maxAnswerLength),
		SuggestedQuestions: []string{},
	}
	var indexes []int
	for _, index := range answer.EvidenceIndexes {
		if index >= 0 && index < len(evidence.segments) && !slices.Contains(indexes, index) && len(indexes) < maxCitationCount {
			indexes = append(indexes, index)
		}
	}
	if evidence.request.IsMemoryMode && len(indexes) == 0 {
		message.Text = NoEvidenceAnswer
		return message, nil
	}
	if message.Text == "" {
		return message, apperror.New(apperror.CoachBusy, "the model returned an empty answer")
	}
	slices.Sort(indexes)
	for position, index := range indexes {
		message.Citations = append(message.Citations, model.CoachCitation{
			MessageID: message.ID, Position: position, SegmentID: evidence.segments[index].ID,
		})
	}
	for _, suggestion := range answer.SuggestedQuestions {
		suggestion = plaintext.CleanWithEllipsis(suggestion, maxSuggestionLength)
		if suggestion != "" && !slices.Contains(message.SuggestedQuestions, suggestion) && len(message.SuggestedQuestions) < maxSuggestionCount {
			message.SuggestedQuestions = append(message.SuggestedQuestions, suggestion)
		}
	}
	return message, nil
}
