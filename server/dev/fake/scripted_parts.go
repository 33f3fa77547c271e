package fake

import (
	"bytes"
	"context"
	"encoding/json"
	"time"

	"github.com/zaf/g711"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/media"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const uploadTimeout = 5 * time.Second

// deliverNextPart reports a part as lost when its one upload fails.
func (c *scriptedCall) deliverNextPart() {
	index := c.deliveredPartCount
	c.deliveredPartCount++
	part := c.parts[index]
	ctx, cancel := context.WithTimeout(context.Background(), uploadTimeout)
	defer cancel()
	err := StorePart(ctx, c.store, provider.BuildPartPath(c.request.StoragePrefix, index), c.script, part)
	c.request.OnEvent(provider.CallEvent{Type: provider.EventPartRecorded, Part: provider.RecordedPart{
		Index: index, StartMs: part.StartMs, DurationMs: part.EndMs - part.StartMs, IsLost: err != nil,
	}})
}

// StorePart stores the audio of part at path, and beside it the segments that
// Transcriber returns for it.
func StorePart(ctx context.Context, store provider.ObjectStore, path string, callScript script.Script, part script.Part) error {
	segments, err := json.Marshal(part.Segments)
	if err != nil {
		return err
	}
	if err := store.PutObject(ctx, path+segmentsSuffix, bytes.NewReader(segments)); err != nil {
		return err
	}
	audio := wav.Audio{SampleRate: media.SampleRate}
	for _, speaker := range []model.Speaker{model.SpeakerRep, model.SpeakerContact} {
		audio.Channels = append(audio.Channels, decodeAudio(callScript.ExtractAudio(speaker, part.StartMs, part.EndMs)))
	}
	return store.PutObject(ctx, path, bytes.NewReader(wav.Encode(audio)))
}

func decodeAudio(encoded []byte) []int16 {
	samples := make([]int16, len(encoded))
	for index, sample := range encoded {
		samples[index] = g711.DecodeUlawFrame(sample)
	}
	return samples
}
