package faults

import (
	"bytes"
	"context"
	"time"

	"ringside/server/internal/media"
)

// A voice repeats 400 ms of a loud square wave and 100 ms of a quiet one, which
// passes voice activity detection.
const (
	loudFrameCount  = 20
	cycleFrameCount = 25
)

// voice is one side's audio. The other side recognizes it by its amplitudes.
type voice struct {
	loudPayload, quietPayload []byte
	sequenceNumber            uint16
}

func newVoice(loudSample, quietSample byte) *voice {
	buildPayload := func(sample byte) []byte {
		const signBit = 0x80
		return bytes.Repeat([]byte{sample, sample ^ signBit}, media.FrameSampleCount/2)
	}
	return &voice{loudPayload: buildPayload(loudSample), quietPayload: buildPayload(quietSample)}
}

func (v *voice) matchesPayload(payload []byte) bool {
	return bytes.Equal(payload, v.loudPayload) || bytes.Equal(payload, v.quietPayload)
}

// sendAudio passes frames to writeFrame in real time until ctx ends. As on a
// phone, the timestamps follow the clock through the pauses between two calls of it.
func (v *voice) sendAudio(ctx context.Context, writeFrame func(media.Frame) error) error {
	startTime := time.Now()
	for index := 0; ; index++ {
		frameTime := startTime.Add(time.Duration(index) * media.FrameDuration)
		if err := media.Sleep(ctx, time.Until(frameTime)); err != nil {
			return err
		}
		v.sequenceNumber++
		frame := media.Frame{
			SSRC: 1, SequenceNumber: v.sequenceNumber, Payload: v.loudPayload,
			Timestamp: uint32(frameTime.UnixMilli() * media.SampleRate / 1000),
		}
		if index%cycleFrameCount >= loudFrameCount {
			frame.Payload = v.quietPayload
		}
		if err := writeFrame(frame); err != nil {
			return err
		}
	}
}
