package speech

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestUpsampleAudioReconstructsTone(t *testing.T) {
	createTone := func(sampleRate int) []int16 {
		samples := make([]int16, sampleRate/10)
		for index := range samples {
			samples[index] = int16(10000 * math.Sin(2*math.Pi*3000*float64(index)/float64(sampleRate)))
		}
		return samples
	}

	assert.InDeltaSlice(t, createTone(16000)[100:200], upsampleAudio(createTone(8000))[100:200], 100)
}
