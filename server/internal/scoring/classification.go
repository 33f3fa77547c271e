package scoring

import (
	"regexp"
	"strings"

	"ringside/server/internal/model"
)

// Classification says whether a transcript gets a scorecard.
type Classification string

// The classifications. Voicemail means state too_short with outcome voicemail.
const (
	Scorable  Classification = "scorable"
	TooShort  Classification = "too_short"
	Voicemail Classification = "voicemail"
)

const minSpeechMs = 30_000

// voicemailPattern matches what recorded greetings say and receptionists do not.
var voicemailPattern = regexp.MustCompile(strings.Join([]string{
	`\b(leave|record) (me |us )?(a|your) (\w+ ){0,2}(message|voicemail|name|number)\b`,
	`\b(after|at) the (tone|beep)\b`,
	`\b(voice ?mail|mail ?box) (box |)(of|for|is full|system|service|has not|hasn't)\b`,
	`\b(reached|forwarded to|this is) (\S+ ){0,4}(voice ?mail|voice messag\w+)\b`,
	`\b(can't|cannot|unable to|not able to) (take|answer|get to|come to) (your call|the phone|my phone)\b`,
}, "|"))

// ClassifyTranscript decides whether segments hold a conversation to score.
func ClassifyTranscript(segments []model.Segment) Classification {
	if isVoicemail(segments) {
		return Voicemail
	}
	if talkTime := MeasureTalkTime(segments); talkTime.ContactMs == 0 || talkTime.TotalMs() < minSpeechMs {
		return TooShort
	}
	return Scorable
}

// isVoicemail reports whether the contact's side is a recorded greeting that only
// the rep follows. A greeting plays on over the rep's "Hello?", but never comes
// after the rep's message.
func isVoicemail(segments []model.Segment) bool {
	var greetingWords []string
	repSpeechMs := 0
	for _, segment := range copySorted(segments) {
		switch {
		case segment.Speaker == model.SpeakerRep:
			repSpeechMs += segment.EndMs - segment.StartMs
		case repSpeechMs > maxBackchannelMs:
			return false
		default:
			greetingWords = append(greetingWords, SplitWords(segment.Text)...)
		}
	}
	return voicemailPattern.MatchString(strings.Join(greetingWords, " "))
}
