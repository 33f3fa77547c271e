package wav_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/media/wav"
)

const (
	stereoHeader = "RIFF\x2c\x00\x00\x00WAVEfmt \x10\x00\x00\x00\x01\x00\x02\x00\x40\x1f\x00\x00\x00\x7d\x00\x00\x04\x00\x10\x00"
	stereoData   = "data\x08\x00\x00\x00\x01\x00\xff\xff\x02\x00\x00\x80"
)

var stereoAudio = wav.Audio{SampleRate: 8000, Channels: [][]int16{{1, 2}, {-1, -32768}}}

func TestEncodeInterleavesChannelsAfterHeader(t *testing.T) {
	assert.Equal(t, []byte(stereoHeader+stereoData), wav.Encode(stereoAudio))
}

func TestAppendSamplesCompletesStreamedFile(t *testing.T) {
	actual := wav.AppendSamples(wav.EncodeHeader(8000, 2, 2), []int16{1, -1, 2, -32768})

	assert.Equal(t, []byte(stereoHeader+stereoData), actual)
}

func TestDecodeSkipsUnknownChunkOfOddSize(t *testing.T) {
	actual, err := wav.Decode([]byte(stereoHeader + "LIST\x03\x00\x00\x00abc\x00" + stereoData))

	require.NoError(t, err)
	assert.Equal(t, stereoAudio, actual)
}

func TestDecodeRefusesInvalidFile(t *testing.T) {
	file := []byte(stereoHeader + stereoData)
	replaceByte := func(index int, value byte) []byte { return slices.Replace(slices.Clone(file), index, index+1, value) }
	for expected, content := range map[string][]byte{
		"wav: missing RIFF WAVE signature":                              []byte("ID3"),
		`wav: missing chunk "data"`:                                     []byte(stereoHeader),
		`wav: chunk "data" declares 8 bytes but has 7`:                  file[:len(file)-1],
		"wav: format tag 1 with 8 bits per sample, expected 16-bit PCM": replaceByte(34, 8),
		"wav: channel count 0 and sample rate 8000 must be positive":    replaceByte(22, 0),
	} {
		_, err := wav.Decode(content)
		assert.EqualError(t, err, expected)
	}
}

func FuzzDecodeRoundTripsThroughEncode(f *testing.F) {
	f.Add([]byte(stereoHeader + stereoData))
	f.Fuzz(func(t *testing.T, file []byte) {
		expected, err := wav.Decode(file)
		if err != nil {
			return
		}
		actual, err := wav.Decode(wav.Encode(expected))
		require.NoError(t, err)
		require.Equal(t, expected, actual)
	})
}
