package scoring_test

import (
	"math/big"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ringside/server/internal/model"
	"ringside/server/internal/scoring"
)

const statement = "We plan the routes on paper."

func newRepSegment(startMs, endMs int, text string) model.Segment {
	return model.Segment{Speaker: model.SpeakerRep, StartMs: startMs, EndMs: endMs, Text: text}
}

func newContactSegment(startMs, endMs int, text string) model.Segment {
	return model.Segment{Speaker: model.SpeakerContact, StartMs: startMs, EndMs: endMs, Text: text}
}

func scoreSegments(segments ...model.Segment) model.Scorecard {
	return scoring.BuildScorecard(segments, 70, 70)
}

func TestOverallEqualsFormulaInRationalArithmetic(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		repMs, contactMs := rapid.IntRange(0, 100).Draw(t, "repSec")*1000, rapid.IntRange(1, 100).Draw(t, "contactSec")*1000
		quality, commitment := rapid.IntRange(0, 100).Draw(t, "quality"), rapid.IntRange(0, 100).Draw(t, "commitment")
		penalty := big.NewRat(int64(repMs), int64(repMs+contactMs))
		penalty.Abs(penalty.Sub(penalty, big.NewRat(45, 100))).Mul(penalty, big.NewRat(250, 1))
		if penalty.Cmp(big.NewRat(100, 1)) > 0 {
			penalty.SetInt64(100)
		}
		expected := big.NewRat(int64(3000+35*(quality+commitment)), 100)
		expected.Sub(expected, penalty.Mul(penalty, big.NewRat(3, 10)))

		segments := []model.Segment{newRepSegment(0, repMs, statement), newContactSegment(0, contactMs, statement)}
		actual := scoring.BuildScorecard(segments, quality, commitment).Overall

		require.Equal(t, expected.FloatString(0), big.NewRat(int64(actual), 1).FloatString(0))
	})
}

func TestMonologueEndsAtSilenceOver3Seconds(t *testing.T) {
	actual := scoreSegments(
		newRepSegment(0, 10_000, statement), newRepSegment(13_000, 20_000, statement), newRepSegment(23_001, 30_000, statement))

	assert.Equal(t, 20, actual.LongestMonologueSec)
}

func TestInterruptionCount(t *testing.T) {
	contactTurn := newContactSegment(0, 10_000, statement)
	for name, testCase := range map[string]struct {
		segments []model.Segment
		expected int
	}{
		"rep starts inside the turn": {[]model.Segment{newRepSegment(8000, 15_000, statement), contactTurn}, 1},
		"two segments in one turn": {
			[]model.Segment{contactTurn, newRepSegment(2000, 5000, statement), newRepSegment(6000, 12_000, statement)}, 1,
		},
		"overlap within timing precision": {[]model.Segment{contactTurn, newRepSegment(9900, 15_000, statement)}, 0},
		"rep's backchannel":               {[]model.Segment{contactTurn, newRepSegment(4000, 5000, "I see.")}, 0},
		"contact's backchannel":           {[]model.Segment{newContactSegment(0, 1500, "Mm-hm."), newRepSegment(500, 9000, statement)}, 0},
		"contact interrupts":              {[]model.Segment{newRepSegment(0, 9000, statement), newContactSegment(5000, 12_000, statement)}, 0},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, scoreSegments(testCase.segments...).InterruptionCount)
		})
	}
}

func TestResponseLatencyIsMedianPause(t *testing.T) {
	actual := scoreSegments(
		newContactSegment(0, 5000, statement), newRepSegment(5200, 9000, statement),
		newContactSegment(10_000, 15_000, statement), newRepSegment(15_700, 19_000, statement),
		newContactSegment(20_000, 25_000, statement), newRepSegment(29_000, 33_000, statement))

	assert.Equal(t, new(700), actual.ResponseLatencyMs)
}

func TestResponseLatencyIsNilWithoutReply(t *testing.T) {
	assert.Nil(t, scoreSegments(newRepSegment(0, 5000, statement), newContactSegment(6000, 9000, statement)).ResponseLatencyMs)
}

func TestWordsPerMinuteCountsOnlyRepSpeechTime(t *testing.T) {
	actual := scoreSegments(newRepSegment(0, 2000, "It's 18,000 a year – all-in."), newContactSegment(9000, 20_000, statement))

	assert.Equal(t, 150, actual.RepWordsPerMinute)
}

func TestQuestionSplitByPauseCountsOnce(t *testing.T) {
	assert.Equal(t, 1, scoreSegments(newRepSegment(0, 1000, "What is your"), newRepSegment(2500, 3000, "budget?")).QuestionCount)
}

func TestClassifyTranscript(t *testing.T) {
	message := newRepSegment(16_000, 50_000, statement)
	for name, testCase := range map[string]struct {
		segments []model.Segment
		expected scoring.Classification
	}{
		"no segments": {nil, scoring.TooShort},
		"greeting without a message": {
			[]model.Segment{newContactSegment(0, 5000, "please leave your name and number")}, scoring.Voicemail,
		},
		"rep says hello over the greeting": {[]model.Segment{
			newContactSegment(0, 3000, "Hi, this is Dana."), newRepSegment(2000, 2600, "Hi Dana!"),
			newContactSegment(4000, 9000, "I can’t take your call right now."), message,
		}, scoring.Voicemail},
		"contact picks up during the message": {[]model.Segment{
			newContactSegment(0, 9000, "Leave a message after the beep."), message, newContactSegment(51_000, 60_000, statement),
		}, scoring.Scorable},
		"live contact speaks once": {[]model.Segment{newContactSegment(0, 9000, "You have reached Dana."), message}, scoring.Scorable},
		"contact mentions the rep's voicemail": {
			[]model.Segment{newContactSegment(0, 9000, "Hi Maya, I got your voicemail."), message}, scoring.Scorable,
		},
		"contact answers the rep's opening": {[]model.Segment{
			message, newContactSegment(51_000, 60_000, "Call her desk and leave a message."),
		}, scoring.Scorable},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, testCase.expected, scoring.ClassifyTranscript(testCase.segments)) })
	}
}
