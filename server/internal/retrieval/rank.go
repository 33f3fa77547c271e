package retrieval

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"github.com/google/uuid"
)

const (
	// termSaturation is BM25's k1 for the count of a term in a call.
	termSaturation = 1.2
	// highlightScore is about the weight of two rare terms.
	highlightScore = 12.0
	// overviewScore puts a highlight that was not asked for below most matches.
	overviewScore = 0.5
	// replyShare is what the segment after a question takes of the question's score.
	replyShare = 1.0
	// adjacentShare is what any other adjacent segment takes.
	adjacentShare = 0.2
	// sameSpeakerShare is what a segment two away takes, usually the same speaker's.
	sameSpeakerShare = 0.3
	// contextRadius is how many segments on either side take a share.
	contextRadius = 2
	// callShare is what every segment takes of its call's score.
	callShare = 0.8
	// otherSpeakerFactor lowers the side that the question does not ask about.
	otherSpeakerFactor = 0.5
	// answerTypeFactor raises a segment with a date for "when", or a number for "how many".
	answerTypeFactor = 1.5
	// lengthExponent favors a statement over a backchannel such as "I see".
	lengthExponent = 0.15
)

// scoreTable holds the scores of the segments that match, and of their calls.
type scoreTable struct {
	segments map[location]float64
	calls    map[uuid.UUID]float64
	// callOrder breaks ties. It lists calls best first, then newest first.
	callOrder map[uuid.UUID]int
}

func newScoreTable() scoreTable {
	return scoreTable{segments: map[location]float64{}, calls: map[uuid.UUID]float64{}, callOrder: map[uuid.UUID]int{}}
}

func (t scoreTable) addCallScore(callID uuid.UUID, score float64) {
	if _, isListed := t.callOrder[callID]; !isListed {
		t.callOrder[callID] = len(t.callOrder)
	}
	t.calls[callID] += score
}

type scoredLocation struct {
	location
	score     float64
	callOrder int
}

func (t scoreTable) newScoredLocation(location location, score float64) scoredLocation {
	return scoredLocation{location: location, score: score, callOrder: t.callOrder[location.callID]}
}

func compareBestFirst(a, b scoredLocation) int {
	if a.score != b.score {
		return cmp.Compare(b.score, a.score)
	}
	return cmp.Or(a.callOrder-b.callOrder, a.startMs-b.startMs)
}

// selectHits returns the locations of the best matching segments.
func (t scoreTable) selectHits(limit int) []location {
	scored := make([]scoredLocation, 0, len(t.segments))
	for hit, score := range t.segments {
		scored = append(scored, t.newScoredLocation(hit, score+callShare*t.calls[hit.callID]))
	}
	slices.SortFunc(scored, compareBestFirst)
	hits := make([]location, min(len(scored), limit))
	for index := range hits {
		hits[index] = scored[index].location
	}
	return hits
}

// rankContexts spreads the score of each hit over its context, and returns the
// distinct segments, best first.
func (t scoreTable) rankContexts(hits []location, contexts []contextSegment, query Query) []Segment {
	isQuestion := make([]bool, len(hits))
	for _, context := range contexts {
		if context.Offset == 0 && strings.Contains(context.Text, "?") {
			isQuestion[context.HitIndex] = true
		}
	}
	segments, scores := map[uuid.UUID]Segment{}, map[uuid.UUID]float64{}
	for _, context := range contexts {
		hit := hits[context.HitIndex]
		segments[context.ID] = Segment{ID: context.ID, CallID: hit.callID, Segment: context.Segment}
		scores[context.ID] += t.segments[hit] * getShare(context.Offset, isQuestion[context.HitIndex])
	}
	type scoredSegment struct {
		id uuid.UUID
		scoredLocation
	}
	scored := make([]scoredSegment, 0, len(segments))
	for id, segment := range segments {
		score := scores[id] + t.segments[segment.getLocation()] + callShare*t.calls[segment.CallID]
		scored = append(scored, scoredSegment{id, t.newScoredLocation(segment.getLocation(), score*getFactor(segment, query))})
	}
	slices.SortFunc(scored, func(a, b scoredSegment) int { return compareBestFirst(a.scoredLocation, b.scoredLocation) })
	ranked := make([]Segment, len(scored))
	for index, entry := range scored {
		ranked[index] = segments[entry.id]
	}
	return ranked
}

// getFactor weighs a segment by its length, its speaker and the kind of answer that it holds.
func getFactor(segment Segment, query Query) float64 {
	factor := math.Pow(float64(len(segment.Text)), lengthExponent)
	if query.Speaker != "" && segment.Speaker != query.Speaker {
		factor *= otherSpeakerFactor
	}
	if query.AnswerType.occursIn(segment.Text) {
		factor *= answerTypeFactor
	}
	return factor
}

// getShare returns the part of a hit's score that the segment at offset gains.
func getShare(offset int, isAfterQuestion bool) float64 {
	switch {
	case offset == 0:
		return 0
	case offset == 1 && isAfterQuestion:
		return replyShare
	case offset == 1 || offset == -1:
		return adjacentShare
	default:
		return sameSpeakerShare
	}
}
