package analysis

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/model"
)

func TestBuildSegmentRowsKeepsSegmentsInsideTheirPart(t *testing.T) {
	part := model.RecordingPart{StartMs: 20_000, EndMs: 40_000}

	actual := buildSegmentRows(model.Call{}, part, []model.Segment{
		{Speaker: model.SpeakerRep, StartMs: -50, EndMs: 25_000, Text: "Clamped"},
		{Speaker: model.SpeakerRep, StartMs: 21_000, EndMs: 22_000, Text: "Past the end"},
		{Speaker: model.SpeakerRep, StartMs: 0, EndMs: 100, Text: "\x00"},
	})

	expected := model.Segment{Speaker: model.SpeakerRep, StartMs: 20_000, EndMs: 40_000, Text: "Clamped"}
	assert.Equal(t, []model.TranscriptSegment{{Segment: expected}}, actual)
}
