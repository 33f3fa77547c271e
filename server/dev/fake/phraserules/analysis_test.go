package phraserules

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// analyseDialogue analyses texts as alternating turns, the rep's first.
func analyseDialogue(texts ...string) provider.CallAnalysis {
	request := provider.AnalysisRequest{Methodology: model.MethodologySpin, ContactName: "Dana Whitfield"}
	for index, text := range texts {
		speaker := []model.Speaker{model.SpeakerRep, model.SpeakerContact}[index%2]
		request.Segments = append(request.Segments, model.Segment{Speaker: speaker, Text: text})
	}
	return AnalyseCall(request)
}

func TestAnalyseCallClassifiesContactObjections(t *testing.T) {
	for text, expected := range map[string][]model.ObjectionType{
		"Honestly, that’s too expensive for us.":  {model.ObjectionPrice},
		"no that's too expensive":                 {model.ObjectionPrice},
		"That's not too expensive.":               nil,
		"i don't think it's too expensive at all": nil,
		"I need to think about it.":               {model.ObjectionThinkAboutIt},
		"I don't need to think about it.":         nil,
		"It's not a good time.":                   {model.ObjectionTiming},
		"I have to run it by my boss.":            {model.ObjectionAuthority},
	} {
		var actual []model.ObjectionType
		for _, objection := range analyseDialogue("Hello.", text).Objections {
			actual = append(actual, objection.Type)
		}
		assert.Equal(t, expected, actual, text)
	}
}

func TestAnalyseCallIgnoresObjectionVoicedByRep(t *testing.T) {
	assert.Empty(t, analyseDialogue("You may think that's too expensive.", "It seems fine.").Objections)
}

func TestAnalyseCallFindsBudgetInReplyToQuestion(t *testing.T) {
	expected := []provider.CitedFact{{Kind: model.FactBudget, Text: "About eighteen thousand.", SegmentIndex: 1}}
	assert.Equal(t, expected, analyseDialogue("what's your budget", "well about eighteen thousand").DealFacts)
}

func TestAnalyseCallDerivesNextStepsFromPromiseAndMeeting(t *testing.T) {
	actual := analyseDialogue(
		"I'll send the cost breakdown by Friday so you can share it.", "Good.", "Does Tuesday at ten work?",
	).NextSteps

	expected := []provider.CitedText{
		{Text: "Send the cost breakdown by Friday.", SegmentIndex: 0},
		{Text: "Confirm the meeting on Tuesday at ten.", SegmentIndex: 2},
	}
	assert.Equal(t, expected, actual)
}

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

func TestGradeResponseScoresCriteriaAndPenalizesDiscount(t *testing.T) {
	for response, expected := range map[string]int{
		"That's fair. What are you comparing it with? Let's look together.": 90,
		"I can give you a discount.":                                        5,
	} {
		assert.Equal(t, expected, GradeResponse(provider.GradeRequest{Response: response}).Score, response)
	}
}
