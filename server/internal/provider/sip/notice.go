package sip

import (
	_ "embed"
	"fmt"
	"os"

	"github.com/zaf/g711"

	"ringside/server/internal/media"
	"ringside/server/internal/media/vad"
	"ringside/server/internal/media/wav"
)

const (
	maxNoticeDurationMs = 20_000
	// minNoticeLevel is in dBFS.
	minNoticeLevel = -50
)

// defaultNotice says "This call is being recorded." docs/telephony.md has the
// command that made it.
//
//go:embed notice.wav
var defaultNotice []byte

// loadNotice returns the file at path, or the default for an empty path, as
// whole frames of µ-law.
func loadNotice(path string) ([]byte, error) {
	file := defaultNotice
	if path != "" {
		var err error
		if file, err = os.ReadFile(path); err != nil {
			return nil, fmt.Errorf("read RECORDING_NOTICE_FILE: %w", err)
		}
	}
	notice, err := decodeNotice(file)
	if err != nil {
		return nil, fmt.Errorf("RECORDING_NOTICE_FILE must be a spoken notice in 8000 Hz mono 16-bit WAV: %w", err)
	}
	return notice, nil
}

func decodeNotice(file []byte) ([]byte, error) {
	audio, err := wav.Decode(file)
	switch {
	case err != nil:
		return nil, err
	case audio.SampleRate != media.SampleRate || len(audio.Channels) != 1:
		return nil, fmt.Errorf("sample rate is %d Hz and channel count is %d", audio.SampleRate, len(audio.Channels))
	case audio.DurationMs() > maxNoticeDurationMs:
		return nil, fmt.Errorf("duration is %d ms, over the limit of %d ms", audio.DurationMs(), maxNoticeDurationMs)
	case vad.MeasureLevel(audio.Channels[0]) < minNoticeLevel:
		return nil, fmt.Errorf("level is under %d dBFS", minNoticeLevel)
	}
	notice := g711.EncodeUlaw(wav.AppendSamples(nil, audio.Channels[0]))
	paddingCount := (media.FrameSampleCount - len(notice)%media.FrameSampleCount) % media.FrameSampleCount
	return media.AppendSilence(notice, paddingCount), nil
}
