package speech

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/media/vad"
	"ringside/server/internal/model"
)

func newSegment(startMs, endMs int, text string) model.Segment {
	return model.Segment{StartMs: startMs, EndMs: endMs, Text: text}
}

func TestAlignSegment(t *testing.T) {
	utterances := []vad.Interval{{StartMs: 1000, EndMs: 3000}, {StartMs: 8000, EndMs: 10000}, {StartMs: 10800, EndMs: 12000}}
	for name, testCase := range map[string]struct {
		segment  model.Segment
		expected []model.Segment
	}{
		"trims silence":          {newSegment(0, 5000, "Hello there."), []model.Segment{newSegment(1000, 3000, "Hello there.")}},
		"drops words in silence": {newSegment(4000, 7000, "Thanks for watching."), nil},
		"ignores the edge of the next utterance": {
			newSegment(0, 8200, "Hello there."), []model.Segment{newSegment(1000, 3000, "Hello there.")},
		},
		"keeps a short pause inside a segment": {
			newSegment(7000, 13000, "What is your budget?"), []model.Segment{newSegment(8000, 12000, "What is your budget?")},
		},
		"splits at the sentence end nearest to a long pause": {
			newSegment(0, 10000, "Is this Dana? Great, this is Maya from Ringside."),
			[]model.Segment{newSegment(1000, 3000, "Is this Dana?"), newSegment(8000, 10000, "Great, this is Maya from Ringside.")},
		},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, testCase.expected, alignSegment(testCase.segment, utterances)) })
	}
}
