package phraserules

import (
	"slices"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const longTurnMs = 20_000

var factTopics = map[model.DealFactKind]string{
	model.FactBudget:        "the budget",
	model.FactTimeline:      "the timeline",
	model.FactDecisionMaker: "who signs",
	model.FactCompetitor:    "who else is in the running",
	model.FactPain:          "the real problem",
}

var focusByMissingElement = map[model.MethodologyElement]string{
	"teach":             "Open with one insight about their business that they haven’t heard.",
	"tailor":            "Retell your main point in their numbers and their words.",
	"take_control":      "Recommend the next step instead of asking for one.",
	"situation":         "Ask how things work today before you pitch.",
	"problem":           "Ask where the current way of working breaks down.",
	"implication":       "Ask what the problem costs before you name a price.",
	"need_payoff":       "Let them say what fixing this would be worth.",
	"metrics":           "Agree on one number that would prove this worked.",
	"economic_buyer":    "Find out who owns the budget, and ask to meet them.",
	"decision_criteria": "Ask how they will compare their options.",
	"decision_process":  "Map each step between today and a signature.",
	"identify_pain":     "Ask what happens if nothing changes.",
	"champion":          "Ask who will argue for this when you’re not in the room.",
	"agenda":            "Open with a one-line agenda, and ask what they’d add.",
	"discovery":         "Ask three open questions before you pitch.",
	"value":             "Tie one benefit to a problem they named.",
	"next_step":         "End the call with a date in both calendars.",
}

func (c call) hasOpenQuestion(segmentIndex int) bool {
	return slices.ContainsFunc(c.questions, func(question sentence) bool { return question.segmentIndex == segmentIndex })
}

// findRepReply returns the index of the rep's first segment after segmentIndex.
func (c call) findRepReply(segmentIndex int) (int, bool) {
	offset := slices.IndexFunc(c.request.Segments[segmentIndex:], func(segment model.Segment) bool {
		return segment.Speaker == model.SpeakerRep
	})
	return segmentIndex + offset, offset >= 0
}

// findUnexploredObjection returns the first objection whose reply has no open question.
func (c call) findUnexploredObjection() (objectionType model.ObjectionType, replyIndex int, isFound bool) {
	for _, objection := range c.objections {
		if index, hasReply := c.findRepReply(objection.SegmentIndex); hasReply && !c.hasOpenQuestion(index) {
			return objection.Type, index, true
		}
	}
	return "", 0, false
}

func (c call) listLanded() []provider.CitedText {
	var items []provider.CitedText
	for _, fact := range c.facts {
		if c.hasOpenQuestion(fact.SegmentIndex - 1) {
			items = append(items, citeText(fact.SegmentIndex-1,
				"Your open question got %s to tell you %s.", c.contactName, factTopics[fact.Kind]))
			break
		}
	}
	for _, objection := range c.objections {
		if replyIndex, _ := c.findRepReply(objection.SegmentIndex); c.hasOpenQuestion(replyIndex) {
			items = append(items, citeText(replyIndex,
				"You met the concern about %s with a question, not a defense.", objectionTopics[objection.Type]))
			break
		}
	}
	if c.meeting != nil {
		items = append(items, citeText(c.meeting.SegmentIndex, "You asked for a specific time: %s.", c.meeting.Text))
	}
	if len(items) > 0 {
		return items
	}
	if len(c.questions) > 0 {
		question := c.questions[0]
		return append(items, citeText(question.segmentIndex, "You asked an open question: %s", quoteSentence(question.text)))
	}
	return append(items, citeText(c.sentences[0].segmentIndex, "You got %s into a conversation.", c.contactName))
}

func (c call) listRefinements() []provider.CitedText {
	var items []provider.CitedText
	if objectionType, replyIndex, isFound := c.findUnexploredObjection(); isFound {
		items = append(items, citeText(replyIndex,
			"You answered the concern about %s right away. Ask what’s behind it first.", objectionTopics[objectionType]))
	}
	if index, durationMs := c.findLongestRepSegment(); durationMs >= longTurnMs {
		items = append(items, citeText(index, "You spoke for %d seconds straight. Pause and check in.", durationMs/1000))
	}
	if hedges := filterSentences(c.sentences, model.SpeakerRep, hedgePattern); len(hedges) > 0 {
		items = append(items, citeText(hedges[0].segmentIndex,
			"“%s” softens your ask. Say what you recommend.", capitalize(hedgePattern.FindString(hedges[0].text))))
	}
	if c.meeting == nil {
		items = append(items, citeText(c.getLastIndex(), "The call ended without a date. Propose one before you hang up."))
	}
	if len(items) == 0 {
		items = append(items, citeText(c.getLastIndex(), "Before you hang up, ask what could still stop this deal."))
	}
	return items
}

func (c call) findLongestRepSegment() (segmentIndex, durationMs int) {
	for _, candidate := range c.sentences {
		segment := c.request.Segments[candidate.segmentIndex]
		if segment.Speaker == model.SpeakerRep && segment.EndMs-segment.StartMs > durationMs {
			segmentIndex, durationMs = candidate.segmentIndex, segment.EndMs-segment.StartMs
		}
	}
	return segmentIndex, durationMs
}

func (c call) chooseFocus() string {
	if objectionType, _, isFound := c.findUnexploredObjection(); isFound {
		return "When they push back on " + objectionTopics[objectionType] + ", ask a question before you answer."
	}
	for _, element := range c.request.Methodology.Elements() {
		if !slices.ContainsFunc(c.coverage, func(covered provider.CitedElement) bool { return covered.Element == element }) {
			return focusByMissingElement[element]
		}
	}
	return "Ask what could still stop this deal, and plan for it together."
}
