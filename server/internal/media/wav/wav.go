// Package wav reads and writes WAV files of 16-bit PCM.
package wav

import "encoding/binary"

const (
	// HeaderSize is the length in bytes of the result of EncodeHeader.
	HeaderSize = 44
	// BytesPerSample is the size of one sample of one channel.
	BytesPerSample = 2

	formatPCM       = 1
	formatChunkSize = 16
	bitsPerSample   = 16
)

// Audio is a decoded file. Its channels have equal lengths.
type Audio struct {
	SampleRate int
	Channels   [][]int16
}

// SampleCount returns the number of samples in each channel.
func (a Audio) SampleCount() int {
	if len(a.Channels) == 0 {
		return 0
	}
	return len(a.Channels[0])
}

// DurationMs returns the length of the audio, rounded down.
func (a Audio) DurationMs() int {
	return a.SampleCount() * 1000 / a.SampleRate
}

// Encode returns audio as a complete file.
func Encode(audio Audio) []byte {
	sampleCount := audio.SampleCount()
	file := make([]byte, 0, HeaderSize+sampleCount*len(audio.Channels)*BytesPerSample)
	file = append(file, EncodeHeader(audio.SampleRate, len(audio.Channels), sampleCount)...)
	for index := range sampleCount {
		for _, channel := range audio.Channels {
			file = binary.LittleEndian.AppendUint16(file, uint16(channel[index]))
		}
	}
	return file
}

// EncodeHeader returns the start of a file with sampleCount samples in each
// channel. A caller that streams a file follows it with AppendSamples.
func EncodeHeader(sampleRate, channelCount, sampleCount int) []byte {
	blockSize := channelCount * BytesPerSample
	dataSize := sampleCount * blockSize
	order := binary.LittleEndian

	header := append(make([]byte, 0, HeaderSize), "RIFF"...)
	header = order.AppendUint32(header, uint32(HeaderSize-chunkHeaderSize+dataSize))
	header = append(header, "WAVEfmt "...)
	header = order.AppendUint32(header, formatChunkSize)
	header = order.AppendUint16(header, formatPCM)
	header = order.AppendUint16(header, uint16(channelCount))
	header = order.AppendUint32(header, uint32(sampleRate))
	header = order.AppendUint32(header, uint32(sampleRate*blockSize))
	header = order.AppendUint16(header, uint16(blockSize))
	header = order.AppendUint16(header, bitsPerSample)
	header = append(header, "data"...)
	return order.AppendUint32(header, uint32(dataSize))
}

// AppendSamples appends mono or already interleaved samples to buffer.
func AppendSamples(buffer []byte, samples []int16) []byte {
	for _, sample := range samples {
		buffer = binary.LittleEndian.AppendUint16(buffer, uint16(sample))
	}
	return buffer
}
