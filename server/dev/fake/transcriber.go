package fake

import (
	"context"
	"encoding/json"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// segmentsSuffix names the object that CallProvider stores beside each part.
const segmentsSuffix = ".json"

// Transcriber returns the script's segments of a part that CallProvider stored,
// also when another process stored it.
type Transcriber struct {
	Behavior
	Store provider.ObjectStore
}

// TranscribeAudio implements provider.Transcriber.
func (t *Transcriber) TranscribeAudio(ctx context.Context, audioPath string) ([]model.Segment, error) {
	if err := t.simulateRequest(ctx); err != nil {
		return nil, err
	}
	object, err := t.Store.OpenObject(ctx, audioPath+segmentsSuffix)
	if err != nil {
		return nil, err
	}
	defer object.Close()
	var segments []model.Segment
	err = json.NewDecoder(object).Decode(&segments)
	return segments, err
}
