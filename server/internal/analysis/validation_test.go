package analysis

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

var segments = []model.Segment{
	{Speaker: model.SpeakerRep, StartMs: 0, EndMs: 20_000, Text: "Some say that's too expensive."},
	{Speaker: model.SpeakerContact, StartMs: 21_000, EndMs: 40_000, Text: "It is too expensive."},
}

func buildOutput(findings provider.Findings) provider.CallAnalysis {
	findings.SummaryBullets = []string{"Summary."}
	return provider.CallAnalysis{Findings: findings, Focus: "Focus.", FollowUpDraft: "Draft."}
}

func validateOutput(t *testing.T, output provider.CallAnalysis) Result {
	t.Helper()
	result, err := ValidateAnalysis(model.Call{Methodology: model.MethodologySpin}, segments, output)
	require.NoError(t, err)
	return result
}

func TestValidateAnalysisDropsUnresolvedCitations(t *testing.T) {
	actual := validateOutput(t, buildOutput(provider.Findings{Landed: []provider.CitedText{
		{Text: "Before", SegmentIndex: -1}, {Text: "Kept", SegmentIndex: 1}, {Text: "After", SegmentIndex: 2},
	}}))

	assert.Equal(t, []model.FeedbackItem{{Text: "Kept", StartMs: 21_000}}, actual.Analysis.Landed)
}

func TestValidateAnalysisKeepsThreeDistinctItems(t *testing.T) {
	steps := []provider.CitedText{{Text: "A"}, {Text: "A"}, {Text: " "}, {Text: "B"}, {Text: "C"}, {Text: "D"}}

	actual := validateOutput(t, buildOutput(provider.Findings{NextSteps: steps}))

	assert.Equal(t, []model.NextStep{{Text: "A"}, {Text: "B"}, {Text: "C"}}, actual.Analysis.NextSteps)
}

func TestValidateAnalysisQuotesOnlyTheContactInObjections(t *testing.T) {
	actual := validateOutput(t, buildOutput(provider.Findings{Objections: []provider.CitedObjection{
		{Type: model.ObjectionPrice, SegmentIndex: 0, SuggestedResponse: "Rep's words."},
		{Type: model.ObjectionPrice, SegmentIndex: 1, SuggestedResponse: "Compared with what?"},
	}}))

	assert.Equal(t, []model.Objection{
		{Type: model.ObjectionPrice, Quote: "It is too expensive.", SuggestedResponse: "Compared with what?", StartMs: 21_000},
	}, actual.Objections)
}

func TestValidateAnalysisMapsUnknownObjectionTypeToOther(t *testing.T) {
	actual := validateOutput(t, buildOutput(provider.Findings{
		Objections: []provider.CitedObjection{{Type: "weather", SegmentIndex: 1, SuggestedResponse: "Why?"}},
	}))

	assert.Equal(t, model.ObjectionOther, actual.Objections[0].Type)
}

func TestValidateAnalysisDropsUnknownFactKind(t *testing.T) {
	actual := validateOutput(t, buildOutput(provider.Findings{DealFacts: []provider.CitedFact{{Kind: "health", Text: "Ill."}}}))

	assert.Empty(t, actual.DealFacts)
}

func TestValidateAnalysisKeepsFirstCitationOfEachMethodologyElement(t *testing.T) {
	actual := validateOutput(t, buildOutput(provider.Findings{Coverage: []provider.CitedElement{
		{Element: "problem", SegmentIndex: 1}, {Element: "problem", SegmentIndex: 0}, {Element: "champion", SegmentIndex: 0},
	}}))

	assert.Equal(t, []model.MethodologyCoverage{{Element: "problem", StartMs: 0}}, actual.Coverage)
}

func TestValidateAnalysisClampsScores(t *testing.T) {
	actual := validateOutput(t, buildOutput(provider.Findings{QuestionQuality: 140, CommitmentLanguage: -5})).Scorecard

	assert.Equal(t, 100, actual.QuestionQuality)
	assert.Equal(t, 0, actual.CommitmentLanguage)
}

func TestValidateAnalysisMakesTextStorable(t *testing.T) {
	output := buildOutput(provider.Findings{})
	output.Focus = " A\x00sk\xff "

	assert.Equal(t, "Ask\uFFFD", validateOutput(t, output).Analysis.Focus)
}

func TestValidateAnalysisLimitsFollowUpInCharacters(t *testing.T) {
	output := buildOutput(provider.Findings{})
	output.FollowUpDraft = strings.Repeat("é", 10_001)

	assert.Equal(t, strings.Repeat("é", 10_000), validateOutput(t, output).Analysis.FollowUpDraft)
}

func TestValidateAnalysisRefusesOutputWithMissingSection(t *testing.T) {
	for name, removeSection := range map[string]func(*provider.CallAnalysis){
		"focus":     func(output *provider.CallAnalysis) { output.Focus = " " },
		"summary":   func(output *provider.CallAnalysis) { output.SummaryBullets = []string{""} },
		"follow-up": func(output *provider.CallAnalysis) { output.FollowUpDraft = "" },
	} {
		t.Run(name, func(t *testing.T) {
			output := buildOutput(provider.Findings{})
			removeSection(&output)

			_, err := ValidateAnalysis(model.Call{}, segments, output)

			assert.ErrorIs(t, err, ErrIncompleteAnalysis)
		})
	}
}
