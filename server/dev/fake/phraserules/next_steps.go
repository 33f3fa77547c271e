package phraserules

import (
	"regexp"
	"strings"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const weekdayExpression = `(?:mon|tues|wednes|thurs|fri)day`

var (
	promisePattern = regexp.MustCompile(
		`(?i)\bI(?:'ll| will) (?:also )?((?:send|email|share|put|get|set|book|call|follow|prepare|bring|check)\b[^.?!]*)`)
	proposalPattern = compilePhrases(`works?`, `meet`, `how about`, `demo`, `let's`, `(?:can|could|shall) we`, `free`)
	meetingPattern  = compilePhrases(weekdayExpression + `(?: (?:morning|afternoon))?(?: at [\w:]+(?: thirty)?)?`)
)

// promiseOpenings has an entry for each promise that a follow-up repeats.
var promiseOpenings = []string{"As promised, I’ll ", "I’ll also "}

// commitments is what the rep promised and proposed.
type commitments struct {
	// promises hold the action only, as in "send the quote by Friday".
	promises []provider.CitedText
	// meeting holds the time only, as in "Tuesday at ten".
	meeting *provider.CitedText
}

func findCommitments(sentences []sentence) commitments {
	var found commitments
	for _, candidate := range sentences {
		if candidate.speaker != model.SpeakerRep {
			continue
		}
		if match := promisePattern.FindStringSubmatch(candidate.text); match != nil {
			found.promises = append(found.promises, provider.CitedText{Text: match[1], SegmentIndex: candidate.segmentIndex})
			continue
		}
		if time := meetingPattern.FindString(candidate.text); time != "" && proposalPattern.MatchString(candidate.text) {
			found.meeting = &provider.CitedText{Text: capitalize(time), SegmentIndex: candidate.segmentIndex}
		}
	}
	found.promises = takeFirst(found.promises, len(promiseOpenings))
	return found
}

func (c call) listNextSteps() []provider.CitedText {
	var steps []provider.CitedText
	for _, promise := range c.promises {
		action := replaceWords(purposeClausePattern.ReplaceAllString(promise.Text, ""), reminderWords)
		steps = append(steps, citeText(promise.SegmentIndex, "%s", formatSentence(action)))
	}
	if c.meeting != nil {
		return append(steps, citeText(c.meeting.SegmentIndex, "Confirm the meeting on %s.", c.meeting.Text))
	}
	return append(steps, citeText(c.getLastIndex(), "Offer %s two times for the next call.", c.contactName))
}

func (c call) draftFollowUp() string {
	body := []string{"Thanks for taking the time today. It helped to hear how things work on your side."}
	for index, promise := range c.promises {
		body = append(body, promiseOpenings[index]+promise.Text+".")
	}
	paragraphs := []string{"Hi " + getFirstName(c.request.ContactName, "there") + ",", strings.Join(body, " ")}
	if len(c.objections) > 0 {
		paragraphs = append(paragraphs, "I heard your concern about "+objectionTopics[c.objections[0].Type]+
			", and I’d like to work through it with you.")
	}
	if c.meeting != nil {
		paragraphs = append(paragraphs, "Does "+c.meeting.Text+" still work?")
	} else {
		paragraphs = append(paragraphs, "Do you have 20 minutes next week to pick this up?")
	}
	paragraphs = append(paragraphs, strings.TrimSpace("Best,\n"+getFirstName(c.request.RepName, "")))
	return strings.Join(paragraphs, "\n\n")
}
