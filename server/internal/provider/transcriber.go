package provider

import (
	"context"

	"ringside/server/internal/model"
)

// Transcriber turns recorded speech into text.
type Transcriber interface {
	// TranscribeAudio returns the segments of the recording part at audioPath,
	// sorted by StartMs, timed from the start of the part and trimmed to the
	// detected speech. Silence yields no segments.
	TranscribeAudio(ctx context.Context, audioPath string) ([]model.Segment, error)
}
