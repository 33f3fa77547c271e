package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/test/testserver"
)

func TestTranscriptTagsOpenQuestionsAndObjections(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	callID := rep.CompleteDialogue("rep 20000: What do you make of the price?\ncontact 20000: Well, that's too expensive.").Call.ID

	actual := rep.GetTranscript(callID).Segments

	assert.Equal(t, []openapi.TranscriptSegment{
		{ID: actual[0].ID, Speaker: "rep", StartMs: 700, EndMs: 20_700, Text: "What do you make of the price?", HasOpenQuestion: true},
		{
			ID: actual[1].ID, Speaker: "contact", StartMs: 21_400, EndMs: 41_400, Text: "Well, that's too expensive.",
			ObjectionType: new(openapi.ObjectionTypePrice),
		},
	}, actual)
}

func TestAverageOverallCoversOtherCountedCallsOfNinetyDays(t *testing.T) {
	t.Parallel()
	rep := testserver.Start(t).SignUp()
	now := time.Now()
	rep.InsertScoredCall(now.AddDate(0, 0, -1), 60)
	rep.InsertScoredCall(now.AddDate(0, 0, -2), 71)
	rep.InsertScoredCall(now.AddDate(0, 0, -91), 10)
	rep.InsertScoredCall(now.AddDate(0, 0, -3), 10, func(call *model.Call) { call.Outcome = new(model.OutcomeWrongNumber) })

	actual := rep.CompleteCall(script.NumberPriceObjection)

	assert.Equal(t, new(66), actual.AverageOverall)
}
