package media

import "bytes"

// Channel is a speaker's channel in a recording.
type Channel int

// The channels.
const (
	RepChannel Channel = iota
	ContactChannel

	channelCount = 2
)

const (
	minPartSampleCount = 15 * SampleRate
	maxPartSampleCount = 30 * SampleRate
	// minPauseMs is the silence at which a part may end, after the detector's hangover.
	minPauseMs = 200
)

// part is a closed stretch of the timeline in µ-law.
type part struct {
	index    int
	start    int
	channels [channelCount][]byte
}

// timeline holds the audio that is not yet in a closed part. All positions are
// in samples from the start of the recording.
type timeline struct {
	aligners [channelCount]aligner
	// channels begin at partStart and have equal lengths.
	channels  [channelCount][]byte
	partStart int
	partCount int
	// Audio before committed has been measured and no longer changes.
	committed int
	meter     activityMeter
}

func (t *timeline) writeFrame(channel Channel, frame Frame, clockPosition int) {
	position := t.aligners[channel].findPosition(frame, clockPosition)
	if position < t.committed {
		return
	}
	t.extendTo(position + len(frame.Payload))
	copy(t.channels[channel][position-t.partStart:], frame.Payload)
}

// extendTo fills with silence, which is what remains where no frame arrives.
func (t *timeline) extendTo(end int) {
	for channel, audio := range t.channels {
		t.channels[channel] = AppendSilence(audio, end-t.partStart-len(audio))
	}
}

// commitUntil measures the whole frames before end and returns the parts that close.
func (t *timeline) commitUntil(end int) []part {
	t.extendTo(end)
	var parts []part
	for t.committed+FrameSampleCount <= end {
		offset := t.committed - t.partStart
		length := offset + FrameSampleCount
		t.meter.addFrames(t.channels[RepChannel][offset:length], t.channels[ContactChannel][offset:length])
		t.committed += FrameSampleCount
		if length >= maxPartSampleCount || (length >= minPartSampleCount && t.meter.silenceMs >= minPauseMs) {
			parts = append(parts, t.closePart())
		}
	}
	return parts
}

// commitAll returns the remaining parts, up to clockPosition or the last frame.
func (t *timeline) commitAll(clockPosition int) []part {
	parts := t.commitUntil(max(clockPosition, t.partStart+len(t.channels[RepChannel])))
	if t.committed > t.partStart {
		parts = append(parts, t.closePart())
	}
	return parts
}

func (t *timeline) closePart() part {
	closed := part{index: t.partCount, start: t.partStart}
	length := t.committed - t.partStart
	for channel, audio := range t.channels {
		closed.channels[channel] = bytes.Clone(audio[:length])
		t.channels[channel] = append(audio[:0], audio[length:]...)
	}
	t.partStart = t.committed
	t.partCount++
	return closed
}
