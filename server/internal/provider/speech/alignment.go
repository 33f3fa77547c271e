package speech

import (
	"strings"

	"ringside/server/internal/media/vad"
	"ringside/server/internal/model"
)

const (
	// maxTimingErrorMs is how far a recognizer's times commonly reach into the next
	// or the previous utterance.
	maxTimingErrorMs = 300
	// maxSentencePauseMs is the longest pause at which a segment stays whole.
	maxSentencePauseMs = 1000
	// maxSplitShift is how many words a split may move to reach a sentence's end.
	maxSplitShift = 2
)

// alignSegment fits a recognized segment to the detected utterances. A
// recognizer's segment includes silence and can span the other speaker's turn,
// so it is trimmed to the speech and split at long pauses. Words that were
// invented in silence yield no segment.
func alignSegment(segment model.Segment, utterances []vad.Interval) []model.Segment {
	overlaps := findOverlaps(segment, utterances)
	words := strings.Fields(segment.Text)
	remainingMs := 0
	for _, overlap := range overlaps {
		remainingMs += overlap.DurationMs()
	}

	var aligned []model.Segment
	for _, overlap := range overlaps {
		wordCount := len(words)
		if overlap.DurationMs() < remainingMs {
			wordCount = findSplitIndex(words, (len(words)*overlap.DurationMs()+remainingMs/2)/remainingMs)
		}
		if wordCount > 0 {
			segment.StartMs, segment.EndMs = overlap.StartMs, overlap.EndMs
			segment.Text = strings.Join(words[:wordCount], " ")
			aligned = append(aligned, segment)
		}
		words, remainingMs = words[wordCount:], remainingMs-overlap.DurationMs()
	}
	return aligned
}

// findOverlaps returns the parts of utterances that lie inside segment. It
// leaves out the edge of a neighbouring utterance, unless nothing else remains.
func findOverlaps(segment model.Segment, utterances []vad.Interval) []vad.Interval {
	var overlaps, edges []vad.Interval
	for _, utterance := range utterances {
		overlap := vad.Interval{StartMs: max(utterance.StartMs, segment.StartMs), EndMs: min(utterance.EndMs, segment.EndMs)}
		switch {
		case overlap.DurationMs() <= 0:
		case overlap.DurationMs() <= maxTimingErrorMs && 2*overlap.DurationMs() < utterance.DurationMs():
			edges = append(edges, overlap)
		case len(overlaps) > 0 && overlap.StartMs-overlaps[len(overlaps)-1].EndMs <= maxSentencePauseMs:
			overlaps[len(overlaps)-1].EndMs = overlap.EndMs
		default:
			overlaps = append(overlaps, overlap)
		}
	}
	if len(overlaps) == 0 {
		return edges
	}
	return overlaps
}

// findSplitIndex returns the number of words before a pause: estimate, moved to
// the end of a sentence, or else of a clause, within maxSplitShift words.
func findSplitIndex(words []string, estimate int) int {
	for _, marks := range []string{".?!", ","} {
		for shift := range maxSplitShift + 1 {
			for _, index := range []int{estimate - shift, estimate + shift} {
				if index > 0 && index < len(words) && strings.TrimRight(words[index-1], marks) != words[index-1] {
					return index
				}
			}
		}
	}
	return estimate
}
