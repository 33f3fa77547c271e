package vad

// Interval is a stretch of speech. EndMs is exclusive.
type Interval struct {
	StartMs int
	EndMs   int
}

// DurationMs returns the length of the interval.
func (i Interval) DurationMs() int {
	return i.EndMs - i.StartMs
}

// FindSpeechIntervals returns the utterances of one channel, in order.
func FindSpeechIntervals(samples []int16) []Interval {
	var detector Detector
	var intervals []Interval
	for offset := 0; offset+FrameSampleCount <= len(samples); offset += FrameSampleCount {
		if !detector.DetectSpeech(samples[offset : offset+FrameSampleCount]) {
			continue
		}
		startMs := offset * 1000 / SampleRate
		if last := len(intervals) - 1; last >= 0 && startMs-intervals[last].EndMs <= 400 {
			intervals[last].EndMs = startMs + FrameDurationMs
		} else {
			intervals = append(intervals, Interval{startMs, startMs + FrameDurationMs})
		}
	}
	return intervals
}
