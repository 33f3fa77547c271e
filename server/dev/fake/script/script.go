// Package script holds the calls that the fake CallProvider plays.
package script

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"

	"ringside/server/internal/model"
)

const (
	// characterDurationMs gives about 150 words a minute.
	characterDurationMs = 71
	pauseDurationMs     = 700
	minPartDurationMs   = 15_000
	// durationStepMs is what the duration of a script is rounded up to.
	durationStepMs = 5000
)

var linePattern = regexp.MustCompile(`^(rep|contact)(?: (\d+))?: (.+)$`)

// Script is what happens on a call.
type Script struct {
	// Segments are sorted by StartMs.
	Segments []model.Segment
	// Audio is the speech of both sides as 8 kHz µ-law, on the timeline of
	// Segments. Without it the recording is silent.
	Audio []byte
	// Speed is how many times faster than real time the parts are delivered. Zero means 1.
	Speed int

	// UnansweredReason, if set, ends the call while it rings.
	UnansweredReason model.EndReason
	IsNoticeMissing  bool
	IsUnreachable    bool
}

// Part is one recording part of a Script.
type Part struct {
	StartMs int
	EndMs   int
	// Segments are timed from StartMs.
	Segments []model.Segment
}

// ParseDialogue times lines of the form "rep: text" and "contact: text" one after
// the other. "rep 5000: text" sets the duration in milliseconds, which otherwise
// follows from the length of the text. It panics on any other line.
func ParseDialogue(dialogue string) []model.Segment {
	var segments []model.Segment
	endMs := 0
	for line := range strings.Lines(strings.TrimSpace(dialogue)) {
		match := linePattern.FindStringSubmatch(strings.TrimSpace(line))
		if match == nil {
			panic(fmt.Sprintf("dialogue line %q does not match %s", line, linePattern))
		}
		durationMs, err := strconv.Atoi(match[2])
		if err != nil {
			durationMs = len(match[3]) * characterDurationMs
		}
		startMs := endMs + pauseDurationMs
		endMs = startMs + durationMs
		segments = append(segments, model.Segment{Speaker: model.Speaker(match[1]), StartMs: startMs, EndMs: endMs, Text: match[3]})
	}
	return segments
}

// GetDurationMs returns the length of the recording.
func (s Script) GetDurationMs() int {
	endMs := 0
	for _, segment := range s.Segments {
		endMs = max(endMs, segment.EndMs)
	}
	return (endMs/durationStepMs + 1) * durationStepMs
}

// SplitIntoParts closes a part at the first pause after 15 s, as the recorder does.
func (s Script) SplitIntoParts() []Part {
	var parts []Part
	var part Part
	for _, segment := range s.Segments {
		if part.EndMs-part.StartMs >= minPartDurationMs && segment.StartMs >= part.EndMs {
			parts = append(parts, part)
			part = Part{StartMs: part.EndMs}
		}
		part.EndMs = max(part.EndMs, segment.EndMs)
		segment.StartMs -= part.StartMs
		segment.EndMs -= part.StartMs
		part.Segments = append(part.Segments, segment)
	}
	part.EndMs = s.GetDurationMs()
	return append(parts, part)
}
