package script

import (
	"bytes"

	"ringside/server/internal/media"
	"ringside/server/internal/model"
)

const (
	// SamplesPerMs is also the bytes of µ-law audio in a millisecond.
	SamplesPerMs = media.SampleRate / 1000
	// SilentSample is silence in µ-law.
	SilentSample = 0xff
)

// ExtractAudio returns one speaker's side of Audio from startMs to endMs.
func (s Script) ExtractAudio(speaker model.Speaker, startMs, endMs int) []byte {
	if s.Audio == nil {
		return nil
	}
	side := bytes.Repeat([]byte{SilentSample}, (endMs-startMs)*SamplesPerMs)
	for _, segment := range s.Segments {
		from := max(segment.StartMs, startMs) * SamplesPerMs
		to := min(min(segment.EndMs, endMs)*SamplesPerMs, len(s.Audio))
		if segment.Speaker == speaker && from < to {
			copy(side[from-startMs*SamplesPerMs:], s.Audio[from:to])
		}
	}
	return side
}
