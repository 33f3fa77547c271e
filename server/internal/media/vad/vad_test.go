package vad_test

import (
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"ringside/server/internal/media/vad"
)

const samplesPerMs = vad.SampleRate / 1000

// createLine returns 10 s of white noise with the given standard deviation.
func createLine(noiseAmplitude float64) []int16 {
	random := rand.New(rand.NewPCG(1, 2))
	samples := make([]int16, 10*vad.SampleRate)
	for index := range samples {
		samples[index] = int16(random.NormFloat64() * noiseAmplitude)
	}
	return samples
}

// addVoice adds a tone whose level changes every 100 ms, as syllables do.
func addVoice(samples []int16, startMs, endMs int, amplitude float64) []int16 {
	random := rand.New(rand.NewPCG(uint64(startMs), 3))
	gain := 0.0
	for index := startMs * samplesPerMs; index < endMs*samplesPerMs; index++ {
		if index%(100*samplesPerMs) == 0 {
			gain = math.Pow(10, -0.8*random.Float64())
		}
		samples[index] += int16(amplitude * gain * math.Sin(float64(index)/4))
	}
	return samples
}

func addEcho(samples, source []int16, delayMs int) []int16 {
	for index := delayMs * samplesPerMs; index < len(samples); index++ {
		samples[index] += source[index-delayMs*samplesPerMs] / 8
	}
	return samples
}

// findRepSpeech pairs samples with a silent contact.
func findRepSpeech(samples []int16) []vad.Interval {
	return vad.FindCallSpeech([2][]int16{samples, make([]int16, len(samples))})[0]
}

func TestFindCallSpeechAdaptsToLevelAndNoise(t *testing.T) {
	for name, levels := range map[string]struct{ noise, voice float64 }{
		"digital silence": {0, 10000},
		"quiet voice":     {3, 600},
		"noisy line":      {400, 20000},
	} {
		t.Run(name, func(t *testing.T) {
			samples := addVoice(createLine(levels.noise), 2000, 4000, levels.voice)
			assert.Equal(t, []vad.Interval{{StartMs: 2000, EndMs: 4000}}, findRepSpeech(samples))
		})
	}
}

func TestFindCallSpeechFindsNothingWithoutSpeech(t *testing.T) {
	for name, samples := range map[string][]int16{
		"no samples":           nil,
		"noise":                createLine(500),
		"noise and mute":       append(createLine(500), createLine(0)...),
		"click":                addVoice(createLine(3), 1000, 1040, 20000),
		"constant DC offset":   slices.Repeat([]int16{5000}, vad.SampleRate),
		"barely audible voice": addVoice(createLine(0), 1000, 2000, 50),
	} {
		t.Run(name, func(t *testing.T) { assert.Empty(t, findRepSpeech(samples)) })
	}
}

func TestFindCallSpeechSplitsOnlyAtPauseOver500Ms(t *testing.T) {
	samples := createLine(3)
	for _, startMs := range []int{1000, 2500, 4100} {
		addVoice(samples, startMs, startMs+1000, 10000)
	}

	expected := []vad.Interval{{StartMs: 1000, EndMs: 3500}, {StartMs: 4100, EndMs: 5100}}
	assert.Equal(t, expected, findRepSpeech(samples))
}

func TestFindCallSpeechCreditsEchoToItsSource(t *testing.T) {
	rep := addVoice(createLine(3), 1000, 4000, 10000)
	contact := addEcho(addVoice(createLine(3), 6000, 8000, 8000), rep, 250)

	expected := [2][]vad.Interval{{{StartMs: 1000, EndMs: 4000}}, {{StartMs: 6000, EndMs: 8000}}}
	assert.Equal(t, expected, vad.FindCallSpeech([2][]int16{rep, contact}))
}

func TestFindCallSpeechKeepsQuietSpeakerWhoTalksAtSameTime(t *testing.T) {
	rep := addVoice(createLine(3), 1000, 5000, 20000)
	contact := addVoice(createLine(3), 2000, 4000, 2000)

	assert.Equal(t, []vad.Interval{{StartMs: 2000, EndMs: 4000}}, vad.FindCallSpeech([2][]int16{rep, contact})[1])
}

func TestDetectorReportsSpeechAndHangoverOnNoisyLine(t *testing.T) {
	var detector vad.Detector
	speechMs := 0
	for frame := range slices.Chunk(addVoice(createLine(200), 2000, 3000, 20000), vad.FrameSampleCount) {
		if detector.DetectSpeech(frame) {
			speechMs += vad.FrameDurationMs
		}
	}

	assert.Equal(t, 1200, speechMs)
}
