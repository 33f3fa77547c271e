package script

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
)

func TestParseDialogueTimesLinesInSequence(t *testing.T) {
	actual := ParseDialogue("rep 5000: Hello.\ncontact: Ten chars.")

	assert.Equal(t, []model.Segment{
		{Speaker: model.SpeakerRep, StartMs: 700, EndMs: 5700, Text: "Hello."},
		{Speaker: model.SpeakerContact, StartMs: 6400, EndMs: 7110, Text: "Ten chars."},
	}, actual)
}

func TestSplitIntoPartsCutsAtFirstPauseAfterFifteenSeconds(t *testing.T) {
	actual := Script{Segments: ParseDialogue("rep 9300: A\ncontact 9300: B\nrep 2000: C")}.SplitIntoParts()

	require.Len(t, actual, 2)
	assert.Equal(t, Part{
		StartMs: 20_000, EndMs: 25_000, Segments: []model.Segment{{Speaker: model.SpeakerRep, StartMs: 700, EndMs: 2700, Text: "C"}},
	}, actual[1])
}

func TestAudioOfEachDialogueIsCurrent(t *testing.T) {
	entries, err := files.ReadDir("dialogues")
	require.NoError(t, err)
	for _, entry := range entries {
		loaded := loadDialogue(strings.TrimSuffix(entry.Name(), ".txt"))

		expectedMs, actualMs := loaded.Segments[len(loaded.Segments)-1].EndMs, len(loaded.Audio)/SamplesPerMs
		assert.Equal(t, expectedMs, actualMs, "run go generate after editing %s", entry.Name())
	}
}
