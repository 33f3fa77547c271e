package llm

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

func TestBuildDiscProfileSendsOnlyContactSpeech(t *testing.T) {
	analyst, requests := startModelServer(t, replyWithValidContent)

	actual, err := analyst.BuildDiscProfile(t.Context(), provider.DiscRequest{Transcripts: [][]model.Segment{{
		{Speaker: model.SpeakerRep, Text: "What do you need?"}, {Speaker: model.SpeakerContact, Text: "The data."},
	}}})

	require.NoError(t, err)
	assert.Equal(t, provider.DiscEstimate{D: 10, I: 20, S: 30, C: 40, Phrases: []string{"Here is the data."}}, actual)
	assert.Contains(t, (*requests)[0].getUserPrompt(), "<speech>\nThe data.\n</speech>")
}

func TestBuildDiscProfileSamplesEveryCallWhenContextIsExceeded(t *testing.T) {
	analyst, requests := startModelServer(t, replyWithValidContent)
	repeatSegment := func(text string) []model.Segment {
		return slices.Repeat([]model.Segment{{Speaker: model.SpeakerContact, Text: text}}, 2000)
	}

	_, err := analyst.BuildDiscProfile(t.Context(), provider.DiscRequest{
		Transcripts: [][]model.Segment{repeatSegment("Newest call."), repeatSegment("Oldest call.")},
	})

	require.NoError(t, err)
	assert.Contains(t, (*requests)[0].getUserPrompt(), "Newest call.\nOldest call.")
}
