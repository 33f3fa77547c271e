package media

import (
	"math/rand/v2"
	"time"

	"github.com/pion/rtp"
)

// maxSequenceJump is the step in sequence numbers beyond which a source counts
// as restarted.
const maxSequenceJump = 1000

// Sequencer numbers the frames of successive sources as one RTP stream. Loss
// and reordering within a source stay visible to the receiver's jitter buffer.
// It is not safe for concurrent use.
type Sequencer struct {
	// newest is the outgoing header with the highest sequence number.
	newest            rtp.Header
	newestSampleCount int
	// newestSentAt is when the timestamp of newest was first sent. The packets of
	// a DTMF event share one timestamp.
	newestSentAt time.Time

	sourceSSRC      uint32
	sequenceOffset  uint16
	timestampOffset uint32
	// sourceSpan is how many sequence numbers precede newest in this source.
	sourceSpan int
}

// NewSequencer returns the Sequencer of a new stream with a random SSRC.
func NewSequencer() *Sequencer {
	return &Sequencer{newest: rtp.Header{
		Version:        2,
		SSRC:           rand.Uint32(),
		SequenceNumber: rand.N[uint16](1 << 15),
		Timestamp:      rand.Uint32(),
	}}
}

// BuildHeader returns the outgoing header of frame, with payload type PCMU. It
// returns false for a frame that precedes the first frame of its source, since
// that sequence number belongs to the previous source.
func (s *Sequencer) BuildHeader(frame Frame, now time.Time) (rtp.Header, bool) {
	step := int(int16(frame.SequenceNumber + s.sequenceOffset - s.newest.SequenceNumber))
	isNewSource := s.newestSentAt.IsZero() || frame.SSRC != s.sourceSSRC || max(step, -step) > maxSequenceJump
	if isNewSource {
		s.switchSource(frame, now)
		step = 1
	}

	header := s.newest
	header.Marker = isNewSource
	header.SequenceNumber = frame.SequenceNumber + s.sequenceOffset
	header.Timestamp = frame.Timestamp + s.timestampOffset
	if step > 0 {
		if isNewSource || header.Timestamp != s.newest.Timestamp {
			s.newestSentAt = now
		}
		s.newest, s.newestSampleCount = header, len(frame.Payload)
		s.sourceSpan += step
	}
	return header, -step <= s.sourceSpan
}

func (s *Sequencer) switchSource(frame Frame, now time.Time) {
	elapsedSampleCount := s.newestSampleCount
	if !s.newestSentAt.IsZero() {
		elapsedFrameCount := int(now.Sub(s.newestSentAt) / FrameDuration)
		elapsedSampleCount = max(elapsedSampleCount, elapsedFrameCount*FrameSampleCount)
	}
	s.sourceSSRC = frame.SSRC
	s.sequenceOffset = s.newest.SequenceNumber + 1 - frame.SequenceNumber
	s.timestampOffset = s.newest.Timestamp + uint32(elapsedSampleCount) - frame.Timestamp
	s.sourceSpan = -1
}
