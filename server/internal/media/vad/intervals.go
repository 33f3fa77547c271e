package vad

import "slices"

const (
	// noisePercentile and speechPercentile pick the frames that stand for the
	// line's noise and for the speaker's voice.
	noisePercentile  = 10
	speechPercentile = 99
	// minNoiseFrameCount is the least sound from which to estimate the noise: 3 s.
	minNoiseFrameCount = 150
	// An utterance needs frames onsetMargin dB above the noise, and lasts while
	// its frames stay offsetMargin dB above it.
	onsetMargin  = 9.0
	offsetMargin = 4.0
	// On a quiet line, sounds this many dB below the voice are breath and background.
	onsetRange  = 20.0
	offsetRange = 35.0
	// minOnsetFrameCount rejects clicks: 100 ms.
	minOnsetFrameCount = 5
	// maxPauseMs is the longest pause inside one utterance.
	maxPauseMs = 500
)

// Interval is a stretch of speech. EndMs is exclusive.
type Interval struct {
	StartMs int
	EndMs   int
}

// DurationMs returns the length of the interval.
func (i Interval) DurationMs() int {
	return i.EndMs - i.StartMs
}

// findUtterances returns the utterances of one channel, in order. It sees all the
// levels, so it is more exact than a Detector.
func findUtterances(levels []float64) []Interval {
	if len(levels) == 0 {
		return nil
	}
	noiseLevel, speechLevel := estimateNoiseLevel(levels), findPercentile(levels, speechPercentile)
	onsetLevel := max(noiseLevel+onsetMargin, speechLevel-onsetRange, minSpeechLevel)
	offsetLevel := max(noiseLevel+offsetMargin, speechLevel-offsetRange)

	var utterances []Interval
	for _, run := range findRuns(levels, offsetLevel) {
		if countFramesAbove(levels[run.StartMs/FrameDurationMs:run.EndMs/FrameDurationMs], onsetLevel) < minOnsetFrameCount {
			continue
		}
		if last := len(utterances) - 1; last >= 0 && run.StartMs-utterances[last].EndMs <= maxPauseMs {
			utterances[last].EndMs = run.EndMs
		} else {
			utterances = append(utterances, run)
		}
	}
	return utterances
}

// estimateNoiseLevel leaves out digital silence, which comes from mute and packet
// loss, unless the remaining frames are too few to include a pause.
func estimateNoiseLevel(levels []float64) float64 {
	audibleLevels := slices.DeleteFunc(slices.Clone(levels), func(level float64) bool { return level == silenceLevel })
	if len(audibleLevels) < minNoiseFrameCount {
		return findPercentile(levels, noisePercentile)
	}
	return findPercentile(audibleLevels, noisePercentile)
}

// findRuns returns the stretches of consecutive frames above threshold.
func findRuns(levels []float64, threshold float64) []Interval {
	var runs []Interval
	for index, level := range levels {
		if level <= threshold {
			continue
		}
		startMs := index * FrameDurationMs
		if last := len(runs) - 1; last >= 0 && runs[last].EndMs == startMs {
			runs[last].EndMs += FrameDurationMs
		} else {
			runs = append(runs, Interval{StartMs: startMs, EndMs: startMs + FrameDurationMs})
		}
	}
	return runs
}

func countFramesAbove(levels []float64, threshold float64) int {
	frameCount := 0
	for _, level := range levels {
		if level > threshold {
			frameCount++
		}
	}
	return frameCount
}

func findPercentile(values []float64, percentile int) float64 {
	return slices.Sorted(slices.Values(values))[(len(values)-1)*percentile/100]
}
