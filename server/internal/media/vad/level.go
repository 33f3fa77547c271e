// Package vad detects voice activity in 8 kHz telephone audio. It compares the
// level of each frame with the line's own noise, so it needs no calibration.
package vad

import "math"

const (
	// SampleRate is the rate, in hertz, of all input.
	SampleRate = 8000
	// FrameDurationMs is the resolution of every result.
	FrameDurationMs = 20
	// FrameSampleCount is the length of one frame.
	FrameSampleCount = SampleRate * FrameDurationMs / 1000

	// silenceLevel is the level of digital silence, in dBFS.
	silenceLevel = -90.0
	// minSpeechLevel is the lowest level, in dBFS, that can be speech.
	minSpeechLevel = -55.0
)

// MeasureLevel returns the power of samples in dBFS, without their DC offset.
func MeasureLevel(samples []int16) float64 {
	if len(samples) == 0 {
		return silenceLevel
	}
	var sum, squareSum int64
	for _, sample := range samples {
		sum += int64(sample)
		squareSum += int64(sample) * int64(sample)
	}
	count := float64(len(samples))
	mean := float64(sum) / count
	variance := max(float64(squareSum)/count-mean*mean, 0)
	return max(10*math.Log10(variance/(math.MaxInt16*math.MaxInt16)), silenceLevel)
}

// MeasureFrameLevels returns the level of each complete frame of samples.
func MeasureFrameLevels(samples []int16) []float64 {
	levels := make([]float64, len(samples)/FrameSampleCount)
	for index := range levels {
		levels[index] = MeasureLevel(samples[index*FrameSampleCount:][:FrameSampleCount])
	}
	return levels
}
