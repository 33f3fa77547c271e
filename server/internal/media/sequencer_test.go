package media_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/media"
)

type timedFrame struct {
	arrivalMs      int
	ssrc           uint32
	sequenceNumber uint16
	timestamp      uint32
}

// relativeHeader counts from the stream's first packet.
type relativeHeader struct {
	sequenceNumber uint16
	timestamp      uint32
	marker         bool
}

func TestSequencerBuildHeader(t *testing.T) {
	for name, test := range map[string]struct {
		frames   []timedFrame
		expected []relativeHeader
	}{
		"preserves loss and reordering": {
			[]timedFrame{{0, 1, 10, 0}, {60, 1, 13, 480}, {61, 1, 12, 320}},
			[]relativeHeader{{0, 0, true}, {3, 480, false}, {2, 320, false}},
		},
		"continues across wraparound": {
			[]timedFrame{{0, 1, 65535, 1<<32 - 160}, {20, 1, 0, 0}},
			[]relativeHeader{{0, 0, true}, {1, 160, false}},
		},
		"advances the timestamp by the elapsed time at a new source": {
			[]timedFrame{{0, 1, 10, 0}, {100, 2, 500, 99999}},
			[]relativeHeader{{0, 0, true}, {1, 800, true}},
		},
		"treats a sequence jump as a new source": {
			[]timedFrame{{0, 1, 10, 0}, {20, 1, 30000, 5}},
			[]relativeHeader{{0, 0, true}, {1, 160, true}},
		},
		"counts elapsed time from the start of a DTMF event": {
			[]timedFrame{{0, 1, 0, 0}, {180, 1, 1, 0}, {200, 2, 0, 0}},
			[]relativeHeader{{0, 0, true}, {1, 0, false}, {2, 1600, true}},
		},
		"drops a frame that would reuse the previous source's sequence number": {
			[]timedFrame{{0, 1, 10, 0}, {20, 2, 500, 160}, {21, 2, 499, 0}},
			[]relativeHeader{{0, 0, true}, {1, 160, true}},
		},
	} {
		t.Run(name, func(t *testing.T) {
			sequencer, start := media.NewSequencer(), time.Now()
			var first relativeHeader
			var actual []relativeHeader
			for index, frame := range test.frames {
				header, ok := sequencer.BuildHeader(
					media.Frame{SSRC: frame.ssrc, SequenceNumber: frame.sequenceNumber, Timestamp: frame.timestamp, Payload: make([]byte, 160)},
					start.Add(time.Duration(frame.arrivalMs)*time.Millisecond))
				if index == 0 {
					first = relativeHeader{sequenceNumber: header.SequenceNumber, timestamp: header.Timestamp}
				}
				if ok {
					actual = append(actual, relativeHeader{header.SequenceNumber - first.sequenceNumber, header.Timestamp - first.timestamp, header.Marker})
				}
			}
			assert.Equal(t, test.expected, actual)
		})
	}
}
