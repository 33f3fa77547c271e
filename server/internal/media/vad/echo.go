package vad

import (
	"math"
	"slices"
)

const (
	// maxEchoDelayFrameCount covers the round trip of a mobile call: 600 ms.
	maxEchoDelayFrameCount = 30
	// minEchoLoss is how many dB an echo lies below its source.
	minEchoLoss = 6.0
	// minEchoCorrelation is how closely an echo's level follows its source's.
	minEchoCorrelation = 0.8
	// minEchoFrameCount is the least speech from which to estimate an echo: 500 ms.
	minEchoFrameCount = 25
	// maxEchoExcess is how many dB a frame may exceed the predicted echo.
	maxEchoExcess = 6.0
)

// FindCallSpeech returns the utterances of both channels of a call, which have
// equal lengths. Speech that echoes into the other channel counts for its
// source only.
func FindCallSpeech(channels [2][]int16) (utterances [2][]Interval) {
	levels := [2][]float64{MeasureFrameLevels(channels[0]), MeasureFrameLevels(channels[1])}
	for index := range levels {
		utterances[index] = findUtterances(suppressEcho(levels[index], levels[1-index]))
	}
	return utterances
}

// suppressEcho returns levels with the echo of sourceLevels lowered to the noise
// level. Frames in which both sides talk exceed the echo and are kept.
func suppressEcho(levels, sourceLevels []float64) []float64 {
	delay, loss, hasEcho := estimateEcho(levels, sourceLevels)
	if !hasEcho {
		return levels
	}
	noiseLevel := estimateNoiseLevel(levels)
	suppressed := slices.Clone(levels)
	for index := delay; index < len(levels); index++ {
		// The delay is no whole number of frames, and a room prolongs the echo.
		sourceLevel := slices.Max(sourceLevels[max(index-delay-2, 0):min(index-delay+2, len(levels))])
		if levels[index] < sourceLevel-loss+maxEchoExcess {
			suppressed[index] = min(levels[index], noiseLevel)
		}
	}
	return suppressed
}

// estimateEcho finds the delay, in frames, at which levels follow sourceLevels
// best while the source talks, and the median loss in dB at that delay.
func estimateEcho(levels, sourceLevels []float64) (delay int, loss float64, hasEcho bool) {
	sourceUtterances := findUtterances(sourceLevels)
	bestCorrelation := minEchoCorrelation
	for candidateDelay := range maxEchoDelayFrameCount + 1 {
		var sources, echoes, losses []float64
		for _, utterance := range sourceUtterances {
			end := min(utterance.EndMs/FrameDurationMs, len(levels)-candidateDelay)
			for index := utterance.StartMs / FrameDurationMs; index < end; index++ {
				source, echo := sourceLevels[index], levels[index+candidateDelay]
				// A smaller loss means that this channel's own speaker talks too.
				if source-echo >= minEchoLoss {
					sources, echoes, losses = append(sources, source), append(echoes, echo), append(losses, source-echo)
				}
			}
		}
		if correlation := computeCorrelation(sources, echoes); len(losses) >= minEchoFrameCount && correlation > bestCorrelation {
			bestCorrelation, delay, loss, hasEcho = correlation, candidateDelay, findPercentile(losses, 50), true
		}
	}
	return delay, loss, hasEcho
}

// computeCorrelation returns Pearson's coefficient, or 0 when a series is constant.
func computeCorrelation(xs, ys []float64) float64 {
	var sumX, sumY, sumXX, sumYY, sumXY float64
	for index, x := range xs {
		y := ys[index]
		sumX, sumY, sumXX, sumYY, sumXY = sumX+x, sumY+y, sumXX+x*x, sumYY+y*y, sumXY+x*y
	}
	count := float64(len(xs))
	varianceProduct := (count*sumXX - sumX*sumX) * (count*sumYY - sumY*sumY)
	if varianceProduct < 1 {
		return 0
	}
	return (count*sumXY - sumX*sumY) / math.Sqrt(varianceProduct)
}
