package vad

import "slices"

const (
	// The noise floor is the lowest level of the last noiseBlockCount blocks: 2 s.
	noiseBlockCount      = 4
	noiseBlockFrameCount = 25
	// streamNoiseMargin is how far, in dB, speech lies above that floor.
	streamNoiseMargin = 12.0
	// hangoverFrameCount keeps the gaps between words inside speech: 200 ms.
	hangoverFrameCount = 10
)

// Detector classifies a live stream in constant time and memory. The zero value
// is ready to use. It serves one channel and is not safe for concurrent use.
type Detector struct {
	// blockMinima starts at 0 dBFS, the highest level, so unused blocks have no effect.
	blockMinima         [noiseBlockCount]float64
	frameCount          int
	remainingFrameCount int
}

// DetectSpeech takes the next frame and reports whether the speaker is talking.
func (d *Detector) DetectSpeech(frame []int16) bool {
	level := MeasureLevel(frame)
	if level > max(d.updateNoiseFloor(level)+streamNoiseMargin, minSpeechLevel) {
		d.remainingFrameCount = hangoverFrameCount
		return true
	}
	if d.remainingFrameCount > 0 {
		d.remainingFrameCount--
		return true
	}
	return false
}

func (d *Detector) updateNoiseFloor(level float64) float64 {
	blockIndex := d.frameCount / noiseBlockFrameCount % noiseBlockCount
	if d.frameCount%noiseBlockFrameCount == 0 || level < d.blockMinima[blockIndex] {
		d.blockMinima[blockIndex] = level
	}
	d.frameCount++
	return slices.Min(d.blockMinima[:])
}
