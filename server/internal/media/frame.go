// Package media carries a call's audio: the WebRTC session with the rep's phone
// and the two-channel recorder.
package media

import (
	"context"
	"math/rand/v2"
	"slices"
	"time"
)

// The audio format of every call: G.711 at 8 kHz, one byte per sample.
const (
	SampleRate       = 8000
	FrameSampleCount = 160
	FrameDuration    = FrameSampleCount * sampleDuration

	// MaxPacketSize is the size of a buffer that holds any RTP packet.
	MaxPacketSize = 1500

	sampleDuration = time.Second / SampleRate
)

var silentFrame = slices.Repeat([]byte{0xFF}, FrameSampleCount)

// Frame is the µ-law audio of one RTP packet. A function that receives a Frame
// must not modify Payload or keep it after returning.
type Frame struct {
	SSRC           uint32
	SequenceNumber uint16
	Timestamp      uint32
	Payload        []byte
}

// PlayAudio passes µ-law audio to writeFrame in real time, as a new RTP source.
// It returns nil once the last frame's duration has elapsed.
func PlayAudio(ctx context.Context, audio []byte, writeFrame func(Frame) error) error {
	frame := Frame{SSRC: rand.Uint32()}
	nextFrameAt := time.Now()
	for frame.Payload = range slices.Chunk(audio, FrameSampleCount) {
		if err := writeFrame(frame); err != nil {
			return err
		}
		frame.SequenceNumber++
		frame.Timestamp += FrameSampleCount
		nextFrameAt = nextFrameAt.Add(FrameDuration)
		if err := Sleep(ctx, time.Until(nextFrameAt)); err != nil {
			return err
		}
	}
	return nil
}

// Sleep waits for duration, or returns the error of ctx if that ends first.
func Sleep(ctx context.Context, duration time.Duration) error {
	select {
	case <-ctx.Done():
	case <-time.After(duration):
	}
	return ctx.Err()
}

// AppendSilence appends sampleCount samples of µ-law silence to audio.
func AppendSilence(audio []byte, sampleCount int) []byte {
	for ; sampleCount > 0; sampleCount -= FrameSampleCount {
		audio = append(audio, silentFrame[:min(sampleCount, FrameSampleCount)]...)
	}
	return audio
}

func countMilliseconds(sampleCount int) int {
	return sampleCount * 1000 / SampleRate
}

func countSamples(duration time.Duration) int {
	return int(duration / sampleDuration)
}
