package scoring

import (
	"cmp"
	"slices"

	"ringside/server/internal/model"
)

// TalkTime is how long each side spoke: the union of that speaker's segments.
type TalkTime struct {
	RepMs     int
	ContactMs int
}

// MeasureTalkTime returns the speech time of both speakers.
func MeasureTalkTime(segments []model.Segment) TalkTime {
	return TalkTime{
		RepMs:     measureUnionMs(selectSegments(segments, model.SpeakerRep)),
		ContactMs: measureUnionMs(selectSegments(segments, model.SpeakerContact)),
	}
}

// TotalMs returns the speech time of both speakers together.
func (t TalkTime) TotalMs() int {
	return t.RepMs + t.ContactMs
}

// Ratio returns the rep's share of the speech, or 0 when nobody spoke. It is one
// correctly rounded division, so it equals a band's limit exactly when the
// fraction does.
func (t TalkTime) Ratio() float64 {
	if t.TotalMs() == 0 {
		return 0
	}
	return float64(t.RepMs) / float64(t.TotalMs())
}

func measureUnionMs(sortedSegments []model.Segment) int {
	unionMs, coveredUntilMs := 0, 0
	for _, segment := range sortedSegments {
		unionMs += max(segment.EndMs-max(segment.StartMs, coveredUntilMs), 0)
		coveredUntilMs = max(coveredUntilMs, segment.EndMs)
	}
	return unionMs
}

// selectSegments returns a copy of the segments of speaker, sorted by start.
func selectSegments(segments []model.Segment, speaker model.Speaker) []model.Segment {
	selected := slices.DeleteFunc(slices.Clone(segments), func(segment model.Segment) bool {
		return segment.Speaker != speaker
	})
	SortSegments(selected)
	return selected
}

// SortSegments orders segments by start, keeping the order of equal starts.
func SortSegments(segments []model.Segment) {
	slices.SortStableFunc(segments, func(a, b model.Segment) int { return cmp.Compare(a.StartMs, b.StartMs) })
}
