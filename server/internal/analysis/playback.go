package analysis

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"math"
	"os"

	"ringside/server/internal/jobs"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/media"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const samplesPerMs = media.SampleRate / 1000

// BuildPlayback makes one attempt at the call's playback file, a mono mix of its
// parts. No user can retry it, so each failed series is followed by another.
func (s *Service) BuildPlayback(ctx context.Context, payload jobs.Payload) error {
	return s.Lifecycle.RunTask(ctx, payload, lifecycle.Handler{
		Type:    jobs.BuildPlayback,
		Timeout: s.Settings.PlaybackTimeout,
		Work:    s.uploadPlayback,
		GiveUp: func(change *lifecycle.Change) error {
			return change.ScheduleTask(jobs.BuildPlayback, s.Settings.PlaybackSeriesDelay)
		},
	})
}

// uploadPlayback mixes into a temporary file, so that memory holds one part at a time.
func (s *Service) uploadPlayback(ctx context.Context, call model.Call) (lifecycle.Commit, error) {
	parts, err := lifecycle.ListParts(s.DB.WithContext(ctx), call.ID)
	if err != nil || len(parts) == 0 {
		return lifecycle.CommitNothing, err
	}
	file, err := os.CreateTemp("", "ringside-playback-*")
	if err != nil {
		return nil, err
	}
	defer file.Close()
	// The open file outlives its name, so a killed process leaves no audio behind.
	if err := os.Remove(file.Name()); err != nil {
		return nil, err
	}
	prefix := provider.BuildCallPrefix(call.OwnerID, call.ID)
	if err := s.writeMix(ctx, file, prefix, parts); err != nil {
		return nil, err
	}
	path := prefix + "playback.wav"
	if err := s.Store.PutObject(ctx, path, file); err != nil {
		return nil, fmt.Errorf("upload playback file: %w", err)
	}
	return func(change *lifecycle.Change) error {
		change.Call.AudioPath = &path
		return nil
	}, nil
}

// writeMix writes each part at its own time, so a lost part is silence.
func (s *Service) writeMix(ctx context.Context, file *os.File, prefix string, parts []model.RecordingPart) error {
	sampleCount := parts[len(parts)-1].EndMs * samplesPerMs
	if _, err := file.WriteAt(wav.EncodeHeader(media.SampleRate, 1, sampleCount), 0); err != nil {
		return err
	}
	for _, part := range parts {
		if part.IsLost {
			continue
		}
		samples, err := s.readMixedPart(ctx, provider.BuildPartPath(prefix, part.PartIndex))
		if err != nil {
			return fmt.Errorf("read part %d: %w", part.PartIndex, err)
		}
		if _, err := file.WriteAt(wav.AppendSamples(nil, samples), getFileOffset(part.StartMs*samplesPerMs)); err != nil {
			return err
		}
	}
	return file.Truncate(getFileOffset(sampleCount))
}

func getFileOffset(sampleIndex int) int64 {
	return int64(wav.HeaderSize + sampleIndex*wav.BytesPerSample)
}

// readMixedPart returns no samples for a part that another attempt could not
// read either.
func (s *Service) readMixedPart(ctx context.Context, path string) ([]int16, error) {
	object, err := s.Store.OpenObject(ctx, path)
	if errors.Is(err, provider.ErrObjectNotFound) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	defer object.Close()
	content, err := io.ReadAll(object)
	if err != nil {
		return nil, err
	}
	audio, err := wav.Decode(content)
	if err != nil {
		slog.WarnContext(ctx, "malformed part is played as silence", "error", err)
		return nil, nil
	}
	return mixChannels(audio), nil
}

func mixChannels(audio wav.Audio) []int16 {
	mix := make([]int16, audio.SampleCount())
	for index := range mix {
		sum := 0
		for _, channel := range audio.Channels {
			sum += int(channel[index])
		}
		mix[index] = int16(min(max(sum, math.MinInt16), math.MaxInt16))
	}
	return mix
}
