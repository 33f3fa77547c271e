package speech

import (
	"math"

	"ringside/server/internal/media/vad"
)

const (
	requestSampleRate = 2 * vad.SampleRate
	samplesPerMs      = vad.SampleRate / 1000
	// utterancePaddingMs keeps the soft consonants at the edges of an utterance.
	utterancePaddingMs = 300
)

// muteOutside returns samples with everything but the utterances silenced, so
// that the recognizer hears neither echo nor background voices.
func muteOutside(samples []int16, utterances []vad.Interval) []int16 {
	muted := make([]int16, len(samples))
	for _, utterance := range utterances {
		start := max((utterance.StartMs-utterancePaddingMs)*samplesPerMs, 0)
		end := min((utterance.EndMs+utterancePaddingMs)*samplesPerMs, len(samples))
		copy(muted[start:end], samples[start:end])
	}
	return muted
}

// interpolationWeights is one half of a Hann-windowed sinc filter that yields
// the signal midway between two samples.
var interpolationWeights = func() (weights [12]float64) {
	for index := range weights {
		distance := float64(index) + 0.5
		window := 0.5 + 0.5*math.Cos(math.Pi*distance/float64(len(weights)))
		weights[index] = window * math.Sin(math.Pi*distance) / (math.Pi * distance)
	}
	return weights
}()

// upsampleAudio doubles the sample rate.
func upsampleAudio(samples []int16) []int16 {
	upsampled := make([]int16, 2*len(samples))
	for index, sample := range samples {
		midpoint := 0.0
		for offset, weight := range interpolationWeights {
			before, after := samples[max(index-offset, 0)], samples[min(index+1+offset, len(samples)-1)]
			midpoint += weight * (float64(before) + float64(after))
		}
		upsampled[2*index] = sample
		upsampled[2*index+1] = int16(min(max(math.Round(midpoint), math.MinInt16), math.MaxInt16))
	}
	return upsampled
}
