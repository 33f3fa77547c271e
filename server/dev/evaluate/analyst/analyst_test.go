package analyst

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

var priceCall = labelledCall{Methodology: model.MethodologyGeneral, Turns: []turn{
	{Speaker: model.SpeakerRep, Text: "It is ten thousand."},
	{Speaker: model.SpeakerContact, Text: "That's too expensive.", Objection: model.ObjectionPrice},
	{Speaker: model.SpeakerContact, Text: "We could hire someone for that.", Objection: model.ObjectionPrice},
}}

func evaluateObjections(segmentIndexes ...int) Result {
	var findings provider.Findings
	for _, index := range segmentIndexes {
		findings.Objections = append(findings.Objections, provider.CitedObjection{Type: model.ObjectionPrice, SegmentIndex: index})
	}
	counts := newCounts()
	counts.addCall(priceCall, findings)
	return counts.buildResult()
}

func TestLabelIsMatchedOnce(t *testing.T) {
	actual := evaluateObjections(1, 1, 0, 0).ObjectionsByType[model.ObjectionPrice]

	assert.Equal(t, Accuracy{Precision: new(0.25), Recall: new(0.5), LabelCount: 2}, actual)
}

func TestObjectionCitingRepOrMissingTurnDoesNotResolve(t *testing.T) {
	assert.Equal(t, new(0.5), evaluateObjections(0, 1, 2, 3).ResolvedCitationShare)
}

func TestEvaluationFailsWhenEveryAnalysisFails(t *testing.T) {
	analyst := &fake.Analyst{}
	analyst.SetFailure(fake.FailureRefuse)

	_, err := evaluateCalls(t.Context(), analyst, []labelledCall{priceCall})

	assert.ErrorIs(t, err, fake.ErrRefused)
}

func TestShippedLabelsAreKnownTypesOnContactTurns(t *testing.T) {
	calls, err := readCalls("calls.json")

	require.NoError(t, err)
	require.GreaterOrEqual(t, len(calls), 30)
	for _, call := range calls {
		for _, turn := range call.Turns {
			if turn.Objection != "" {
				assert.Contains(t, model.ObjectionTypes, turn.Objection, call.Name)
				assert.Equal(t, model.SpeakerContact, turn.Speaker, call.Name)
			}
		}
	}
}
