// Package scoring computes a call's metrics from its transcript and rates them.
// Its functions are pure and accept segments in any order.
package scoring

import (
	"regexp"
	"strings"

	"ringside/server/internal/model"
)

const maxScore = 100

var sentenceEndPattern = regexp.MustCompile(`[.?!]\W*$`)

// BuildScorecard computes every metric of a transcript that ClassifyTranscript
// calls Scorable. It clamps the Analyst's two scores and leaves CallID unset.
func BuildScorecard(segments []model.Segment, questionQuality, commitmentLanguage int) model.Scorecard {
	talkTime := MeasureTalkTime(segments)
	sortedSegments := copySorted(segments)
	questionCount, openQuestionRatio := measureQuestions(segments)
	questionQuality, commitmentLanguage = ClampScore(questionQuality), ClampScore(commitmentLanguage)
	return model.Scorecard{
		TalkRatio:           talkTime.Ratio(),
		QuestionCount:       questionCount,
		OpenQuestionRatio:   openQuestionRatio,
		QuestionQuality:     questionQuality,
		CommitmentLanguage:  commitmentLanguage,
		LongestMonologueSec: measureLongestMonologueSec(sortedSegments),
		RepWordsPerMinute:   measureWordsPerMinute(segments, talkTime.RepMs),
		InterruptionCount:   countInterruptions(sortedSegments),
		ResponseLatencyMs:   measureResponseLatencyMs(sortedSegments),
		Overall:             computeOverall(talkTime, questionQuality, commitmentLanguage),
	}
}

// ClampScore limits score to 0–100.
func ClampScore(score int) int {
	return min(max(score, 0), maxScore)
}

// computeOverall evaluates
//
//	talkScore = 100 − min(100, |talkRatio − 0.45| × 250)
//	overall   = 0.3 × talkScore + 0.35 × (questionQuality + commitmentLanguage)
//
// in integers, because floating point rounds some exact halves down.
func computeOverall(talkTime TalkTime, questionQuality, commitmentLanguage int) int {
	totalMs := max(talkTime.TotalMs(), 1)
	// Each scaled value is the real value multiplied by scale.
	scale := 2 * totalMs
	deviation := 500*talkTime.RepMs - 225*totalMs
	scaledPenalty := min(max(deviation, -deviation), maxScore*scale)
	scaledTalkScore := maxScore*scale - scaledPenalty
	return divideRounded(30*scaledTalkScore+35*(questionQuality+commitmentLanguage)*scale, 100*scale)
}

// divideRounded divides two non-negative integers and rounds half up.
func divideRounded(dividend, divisor int) int {
	return (2*dividend + divisor) / (2 * divisor)
}

func measureQuestions(segments []model.Segment) (questionCount int, openQuestionRatio *float64) {
	openCount := 0
	for _, text := range joinSentences(selectSegments(segments, model.SpeakerRep)) {
		questions := CountQuestions(text)
		questionCount += questions.Total()
		openCount += questions.Open
	}
	if questionCount == 0 {
		return 0, nil
	}
	return questionCount, new(float64(openCount) / float64(questionCount))
}

// joinSentences returns the text of each segment, with the end of a question
// that a pause split ("What is your" "budget?") joined to its start.
func joinSentences(sortedSegments []model.Segment) []string {
	var texts []string
	for index, segment := range sortedSegments {
		last := len(texts) - 1
		isContinuation := index > 0 && segment.StartMs-sortedSegments[index-1].EndMs <= maxMonologuePauseMs &&
			!sentenceEndPattern.MatchString(texts[last]) && strings.Contains(segment.Text, "?")
		if isContinuation {
			texts[last] += " " + segment.Text
		} else {
			texts = append(texts, segment.Text)
		}
	}
	return texts
}

func measureWordsPerMinute(segments []model.Segment, repSpeechMs int) int {
	if repSpeechMs == 0 {
		return 0
	}
	wordCount := 0
	for _, segment := range selectSegments(segments, model.SpeakerRep) {
		wordCount += len(SplitWords(segment.Text))
	}
	return divideRounded(wordCount*60_000, repSpeechMs)
}
