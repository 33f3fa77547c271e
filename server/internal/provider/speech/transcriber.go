// Package speech implements provider.Transcriber on a speech server with the
// endpoint POST /v1/audio/transcriptions.
package speech

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"slices"
	"time"

	"golang.org/x/sync/errgroup"

	"ringside/server/internal/media/vad"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/scoring"
)

// Config locates the speech server.
type Config struct {
	// URL is the server's base address, with or without the final /v1.
	URL      string        `env:"TRANSCRIBER_URL,notEmpty"`
	APIKey   string        `env:"TRANSCRIBER_API_KEY"`
	Model    string        `env:"TRANSCRIBER_MODEL" envDefault:"whisper-1"`
	Language string        `env:"TRANSCRIBER_LANGUAGE" envDefault:"en"`
	Timeout  time.Duration `env:"TRANSCRIBER_TIMEOUT" envDefault:"60s"`
}

// channelSpeakers gives the speaker of each channel of a recording part.
var channelSpeakers = [2]model.Speaker{model.SpeakerRep, model.SpeakerContact}

// Transcriber transcribes the recording parts of an object store.
type Transcriber struct {
	config     Config
	endpoint   string
	store      provider.ObjectStore
	httpClient *http.Client
}

// NewTranscriber returns a Transcriber that reads parts from store.
func NewTranscriber(config Config, store provider.ObjectStore) (*Transcriber, error) {
	endpoint, err := provider.BuildEndpointURL(config.URL, "/audio/transcriptions")
	if err != nil {
		return nil, fmt.Errorf("TRANSCRIBER_URL %w", err)
	}
	return &Transcriber{config: config, endpoint: endpoint, store: store, httpClient: &http.Client{Timeout: config.Timeout}}, nil
}

// TranscribeAudio implements provider.Transcriber. It sends one request for each
// channel that holds speech, in parallel, and fails if either fails.
func (t *Transcriber) TranscribeAudio(ctx context.Context, audioPath string) ([]model.Segment, error) {
	channels, err := t.readPart(ctx, audioPath)
	if err != nil {
		return nil, fmt.Errorf("read recording part: %w", err)
	}
	utterances := vad.FindCallSpeech(channels)

	var segments [2][]model.Segment
	group, ctx := errgroup.WithContext(ctx)
	for index, speaker := range channelSpeakers {
		group.Go(func() (err error) {
			segments[index], err = t.transcribeChannel(ctx, speaker, channels[index], utterances[index])
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	merged := slices.Concat(segments[0], segments[1])
	scoring.SortSegments(merged)
	return merged, nil
}

func (t *Transcriber) readPart(ctx context.Context, audioPath string) (channels [2][]int16, err error) {
	object, err := t.store.OpenObject(ctx, audioPath)
	if err != nil {
		return channels, err
	}
	defer object.Close()
	file, err := io.ReadAll(object)
	if err != nil {
		return channels, err
	}
	audio, err := wav.Decode(file)
	if err != nil {
		return channels, err
	}
	if audio.SampleRate != vad.SampleRate || len(audio.Channels) != len(channels) {
		return channels, fmt.Errorf("%d channels at %d Hz, expected %d at %d Hz",
			len(audio.Channels), audio.SampleRate, len(channels), vad.SampleRate)
	}
	return [2][]int16(audio.Channels), nil
}

func (t *Transcriber) transcribeChannel(
	ctx context.Context, speaker model.Speaker, samples []int16, utterances []vad.Interval,
) ([]model.Segment, error) {
	if len(utterances) == 0 {
		return nil, nil
	}
	audio := wav.Audio{SampleRate: requestSampleRate, Channels: [][]int16{upsampleAudio(muteOutside(samples, utterances))}}
	recognized, err := t.requestTranscription(ctx, audio)
	if err != nil {
		return nil, fmt.Errorf("transcribe %s channel: %w", speaker, err)
	}
	var segments []model.Segment
	for _, segment := range recognized {
		segment.Speaker = speaker
		segments = append(segments, alignSegment(segment, utterances)...)
	}
	return segments, nil
}
