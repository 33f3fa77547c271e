package phraserules

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

func askAboutBudgetCalls(question string) provider.Answer {
	now := time.Date(2027, time.January, 10, 9, 0, 0, 0, time.UTC)
	newEvidence := func(startedAt time.Time, speaker model.Speaker, text string) provider.Evidence {
		segment := model.Segment{Speaker: speaker, Text: text}
		return provider.Evidence{Segment: segment, CallStartedAt: startedAt, ContactName: "Dana Whitfield"}
	}
	return AnswerQuestion(provider.QuestionRequest{Question: question, IsMemoryMode: true, Now: now, Evidence: []provider.Evidence{
		newEvidence(now, model.SpeakerRep, "What's your budget?"),
		newEvidence(now, model.SpeakerContact, "Let me see. We set aside eighteen thousand."),
		newEvidence(now.AddDate(0, 0, -6), model.SpeakerContact, "our budget is fifteen thousand"),
	}})
}

func TestAnswerQuestionCitesConflictingFactsNewestFirst(t *testing.T) {
	actual := askAboutBudgetCalls("What budget did Dana give?")

	assert.Equal(t, []int{1, 2}, actual.EvidenceIndexes)
	assert.Equal(t, "Today Dana said: “We set aside eighteen thousand.” "+
		"On January 4, Dana said: “Our budget is fifteen thousand.”", actual.Text)
}

func TestAnswerQuestionWithoutMatchingEvidenceCitesNothing(t *testing.T) {
	assert.Empty(t, askAboutBudgetCalls("Did Dana mention Salesforce?").EvidenceIndexes)
}
