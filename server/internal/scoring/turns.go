package scoring

import (
	"slices"

	"ringside/server/internal/model"
)

const (
	maxBackchannelMs        = 2000
	maxBackchannelWordCount = 3
	maxMonologuePauseMs     = 3000
	// minInterruptionOverlapMs allows for the precision of segment times.
	minInterruptionOverlapMs = 200
)

func isBackchannel(segment model.Segment) bool {
	return segment.EndMs-segment.StartMs <= maxBackchannelMs &&
		len(SplitWords(segment.Text)) <= maxBackchannelWordCount
}

// copySorted returns the segments sorted by start.
func copySorted(segments []model.Segment) []model.Segment {
	sorted := slices.Clone(segments)
	SortSegments(sorted)
	return sorted
}

// measureLongestMonologueSec returns the longest run of the rep's speech. A
// silence over maxMonologuePauseMs ends a run, and so does a contact's turn that
// is not a backchannel.
func measureLongestMonologueSec(sortedSegments []model.Segment) int {
	var longestMs, monologueStartMs, lastSpeechEndMs int
	isInMonologue := false
	for _, segment := range sortedSegments {
		if segment.StartMs-lastSpeechEndMs > maxMonologuePauseMs {
			isInMonologue = false
		}
		lastSpeechEndMs = max(lastSpeechEndMs, segment.EndMs)
		if segment.Speaker == model.SpeakerContact {
			isInMonologue = isInMonologue && isBackchannel(segment)
			continue
		}
		if !isInMonologue {
			isInMonologue, monologueStartMs = true, segment.StartMs
		}
		longestMs = max(longestMs, segment.EndMs-monologueStartMs)
	}
	return divideRounded(longestMs, 1000)
}

// measureReplyGapsMs returns, for each reply of the rep, the time since the end
// of the contact's turn. The gap is negative when the rep started before that
// end. A backchannel is neither a turn to reply to nor, during a turn, a reply.
func measureReplyGapsMs(sortedSegments []model.Segment) []int {
	var gapsMs []int
	var repEndMs, contactEndMs int
	isReplyPending := false
	for _, segment := range sortedSegments {
		if segment.Speaker == model.SpeakerContact {
			if segment.EndMs > repEndMs && !isBackchannel(segment) {
				isReplyPending = true
			}
			contactEndMs = max(contactEndMs, segment.EndMs)
			continue
		}
		repEndMs = max(repEndMs, segment.EndMs)
		gapMs := segment.StartMs - contactEndMs
		if isReplyPending && (gapMs >= 0 || !isBackchannel(segment)) {
			gapsMs = append(gapsMs, gapMs)
			isReplyPending = false
		}
	}
	return gapsMs
}

func countInterruptions(sortedSegments []model.Segment) int {
	interruptionCount := 0
	for _, gapMs := range measureReplyGapsMs(sortedSegments) {
		if -gapMs >= minInterruptionOverlapMs {
			interruptionCount++
		}
	}
	return interruptionCount
}

// measureResponseLatencyMs returns the median pause before the rep's replies, or
// nil when the rep never replied. An interruption is a pause of 0.
func measureResponseLatencyMs(sortedSegments []model.Segment) *int {
	gapsMs := measureReplyGapsMs(sortedSegments)
	if len(gapsMs) == 0 {
		return nil
	}
	slices.Sort(gapsMs)
	lowerMs, upperMs := max(gapsMs[(len(gapsMs)-1)/2], 0), max(gapsMs[len(gapsMs)/2], 0)
	return new(divideRounded(lowerMs+upperMs, 2))
}
