package wav

import (
	"encoding/binary"
	"errors"
	"fmt"
)

const (
	riffHeaderSize  = 12
	chunkHeaderSize = 8
)

// Decode parses a complete file. It refuses a truncated file and every sample
// format but 16-bit PCM.
func Decode(file []byte) (Audio, error) {
	if len(file) < riffHeaderSize || string(file[:4]) != "RIFF" || string(file[8:riffHeaderSize]) != "WAVE" {
		return Audio{}, errors.New("wav: missing RIFF WAVE signature")
	}
	format, err := findChunk(file[riffHeaderSize:], "fmt ")
	if err != nil {
		return Audio{}, err
	}
	sampleRate, channelCount, err := parseFormat(format)
	if err != nil {
		return Audio{}, err
	}
	data, err := findChunk(file[riffHeaderSize:], "data")
	if err != nil {
		return Audio{}, err
	}
	return Audio{SampleRate: sampleRate, Channels: splitChannels(data, channelCount)}, nil
}

func findChunk(chunks []byte, id string) ([]byte, error) {
	for offset := 0; offset+chunkHeaderSize <= len(chunks); {
		size := int(binary.LittleEndian.Uint32(chunks[offset+4:]))
		body := chunks[offset+chunkHeaderSize:]
		if string(chunks[offset:offset+4]) == id {
			if size > len(body) {
				return nil, fmt.Errorf("wav: chunk %q declares %d bytes but has %d", id, size, len(body))
			}
			return body[:size], nil
		}
		// A chunk of odd size is followed by a padding byte.
		offset += chunkHeaderSize + size + size%2
	}
	return nil, fmt.Errorf("wav: missing chunk %q", id)
}

func parseFormat(chunk []byte) (sampleRate, channelCount int, err error) {
	if len(chunk) < formatChunkSize {
		return 0, 0, fmt.Errorf("wav: format chunk has %d bytes, expected %d", len(chunk), formatChunkSize)
	}
	formatTag := binary.LittleEndian.Uint16(chunk)
	channelCount = int(binary.LittleEndian.Uint16(chunk[2:]))
	sampleRate = int(binary.LittleEndian.Uint32(chunk[4:]))
	bitDepth := binary.LittleEndian.Uint16(chunk[14:])
	if formatTag != formatPCM || bitDepth != bitsPerSample {
		return 0, 0, fmt.Errorf("wav: format tag %d with %d bits per sample, expected 16-bit PCM", formatTag, bitDepth)
	}
	if channelCount == 0 || sampleRate == 0 {
		return 0, 0, fmt.Errorf("wav: channel count %d and sample rate %d must be positive", channelCount, sampleRate)
	}
	return sampleRate, channelCount, nil
}

func splitChannels(data []byte, channelCount int) [][]int16 {
	blockSize := channelCount * BytesPerSample
	channels := make([][]int16, channelCount)
	for channelIndex := range channels {
		samples := make([]int16, len(data)/blockSize)
		for index := range samples {
			samples[index] = int16(binary.LittleEndian.Uint16(data[index*blockSize+channelIndex*BytesPerSample:]))
		}
		channels[channelIndex] = samples
	}
	return channels
}
