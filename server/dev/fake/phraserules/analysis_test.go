package phraserules

import (
	"testing"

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
