package phraserules

import (
	"regexp"
	"slices"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

var objectionPatterns = map[model.ObjectionType]*regexp.Regexp{
	model.ObjectionPrice: compilePhrases(
		`too (?:expensive|pricey|steep|much money)`, `(?:price|cost|quote) is (?:a bit |way )?(?:too )?high`,
		`can(?:'t|not) afford`, `(?:over|above|outside|beyond) (?:of )?(?:our|my|the) budget`,
		`(?:don't|do not) have the budget`, `more than we (?:can|planned|expected|budgeted|wanted)`, `cheaper`),
	model.ObjectionTiming: compilePhrases(
		`(?:not|isn't) (?:a good|the right|the best) time`, `bad tim(?:e|ing)`, `not right now`,
		`timing is(?:n't| not| bad| off| wrong)`, `too (?:busy|early|soon)`, `not (?:this|until next) (?:quarter|year)`,
		`(?:call|try|come|check|circle) (?:me |us )?(?:back|again) (?:next|in|after)`, `(?:maybe|wait until) next \w+`),
	model.ObjectionAuthority: compilePhrases(
		`not my (?:decision|call)`, `not the (?:one|person) who`, `can(?:'t|not) (?:sign|approve|decide)`,
		`run (?:it|this|that) (?:by|past)`, `(?:need|have) to (?:check|talk|speak) (?:with|to)`,
		`(?:need|have) to ask (?:my|our|the)`, `(?:need|needs) (?:\w+ )?(?:approval|sign.?off)`),
	model.ObjectionThinkAboutIt: compilePhrases(
		`(?:need to|have to|let me|want to|like to|time to|i'll) think (?:about|it over|this over)`,
		`sleep on it`, `mull (?:it|this) over`),
	model.ObjectionOther: compilePhrases(`not interested`, `happy with (?:what|our|the current)`, `all set`),
}

// negationPattern matches the text before a phrase that is denied, as in
// "that's not" and "I don't think it's".
var negationPattern = regexp.MustCompile(
	`(?i)(?:\bnot|n't|\bnever)(?: (?:think|say|saying|feel|seem|really|even|that|that's|it|it's|this|is|be|a))* $`)

var suggestedResponses = map[model.ObjectionType]string{
	model.ObjectionPrice:        "Compared with what? Let’s set it against what this problem costs you each month.",
	model.ObjectionTiming:       "Understood. What will be different by then, and what does waiting cost you?",
	model.ObjectionAuthority:    "That makes sense. What will they want to see, and could we walk them through it together?",
	model.ObjectionThinkAboutIt: "Of course. Which part are you least sure about? Let’s look at that one now.",
	model.ObjectionOther:        "Fair enough. If you could change one thing about how it works today, what would it be?",
}

var objectionTopics = map[model.ObjectionType]string{
	model.ObjectionPrice:        "price",
	model.ObjectionTiming:       "timing",
	model.ObjectionAuthority:    "who decides",
	model.ObjectionThinkAboutIt: "committing now",
	model.ObjectionOther:        "making a change",
}

func containsAffirmedPhrase(text string, pattern *regexp.Regexp) bool {
	return slices.ContainsFunc(pattern.FindAllStringIndex(text, -1), func(match []int) bool {
		return !negationPattern.MatchString(text[:match[0]])
	})
}

// findObjections returns the contact's first objection of each type.
func findObjections(sentences []sentence) []provider.CitedObjection {
	var objections []provider.CitedObjection
	isListed := map[model.ObjectionType]bool{}
	for _, candidate := range sentences {
		if candidate.speaker != model.SpeakerContact {
			continue
		}
		for _, objectionType := range model.ObjectionTypes {
			if isListed[objectionType] || !containsAffirmedPhrase(candidate.text, objectionPatterns[objectionType]) {
				continue
			}
			isListed[objectionType] = true
			objections = append(objections, provider.CitedObjection{
				Type: objectionType, SegmentIndex: candidate.segmentIndex, SuggestedResponse: suggestedResponses[objectionType],
			})
		}
	}
	return objections
}
