package phraserules

import (
	"regexp"
	"slices"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

var (
	amountPattern = compilePhrases(`\d[\d,.]*k?`, `hundred`, `thousand`, `million`, `grand`, `fifteen`, `twenty`)
	factPatterns  = map[model.DealFactKind]*regexp.Regexp{
		model.FactBudget: compilePhrases(`budget(?:ed)?`, `set aside`, `spend`, `approved`),
		model.FactTimeline: compilePhrases(
			`(?:by|before) (?:the )?(?:end of|january|february|march|april|may|june|july|august|september|october|`+
				`november|december|spring|summer|fall|winter|peak)`, `deadline`, `go live`, `renews?`, `next quarter`),
		model.FactDecisionMaker: compilePhrases(
			`signs?`, `sign.?off`, `approves?`, `final say`, `decides`, `cfo`, `ceo`, `coo`, `my (?:boss|director|partner)`),
		model.FactCompetitor: compilePhrases(
			`competitors?`, `(?:other|another|current) (?:vendor|provider|supplier)s?`, `quote from`,
			`also (?:looking at|talking to|evaluating)`),
		model.FactPain: compilePhrases(
			`los(?:e|es|ing|t)`, `wast(?:e|es|ing)`, `struggl\w+`, `frustrat\w+`, `headache`, `costs us`, `by hand`,
			`(?:biggest|main|real) (?:problem|issue)`, `miss(?:ed|ing)?`, `complain\w*`),
	}
	// coveragePatterns match the rep's words.
	coveragePatterns = map[model.MethodologyElement]matcher{
		"teach":             compilePhrases(`we(?:'ve)? (?:see|seen|found|find)`, `most (?:teams|companies)`, `research`),
		"tailor":            compilePhrases(`your size`, `in your case`, `for you`, `like yours`, `you (?:said|mentioned)`),
		"take_control":      compilePhrases(`let's`, `i (?:suggest|recommend|propose)`),
		"situation":         compilePhrases(`how (?:many|do you)`, `walk me through`, `tell me (?:about|how)`),
		"problem":           compilePhrases(`problems?`, `challenges?`, `hardest`, `go(?:es)? wrong`, `break(?:s)? down`),
		"implication":       compilePhrases(`cost(?:s|ing)? you`, `impact`, `affect`, `what happens (?:if|when)`),
		"need_payoff":       compilePhrases(`what would (?:it|that) mean`, `if you could`, `would (?:it|that) help`),
		"metrics":           compilePhrases(`how (?:much|many)`, `measure`, `return`, `cost(?:s|ing)? you`),
		"economic_buyer":    compilePhrases(`who (?:signs|approves|owns|else)`, `budget`),
		"decision_criteria": compilePhrases(`criteria`, `matters most`, `need to see`, `look like`),
		"decision_process":  compilePhrases(`process`, `steps`, `timeline`, `when (?:do|would) you`),
		"identify_pain":     compilePhrases(`problems?`, `challenges?`, `hardest`, `go(?:es)? wrong`, `pain`),
		"champion":          compilePhrases(`introduce`, `make the case`, `on your side`, `share it with`),
		"agenda":            compilePhrases(`agenda`, `i'd like to`, `reason (?:for|i'm)`, `calling (?:about|because)`),
		"discovery":         openQuestionMatcher{},
		"value":             compilePhrases(`saves?`, `cuts?`, `reduces?`, `helps?`, `pays? for itself`),
		"next_step":         compilePhrases(`i(?:'ll| will) send`, `next step`, weekdayExpression),
	}
)

// statesFact reports whether sentences[index] states a fact of the kind. An
// amount is a budget also when it answers the rep's question about one.
func statesFact(sentences []sentence, index int, kind model.DealFactKind) bool {
	text, pattern := sentences[index].text, factPatterns[kind]
	if kind != model.FactBudget {
		return containsAffirmedPhrase(text, pattern)
	}
	isReply := index > 0 && sentences[index-1].speaker == model.SpeakerRep && pattern.MatchString(sentences[index-1].text)
	return amountPattern.MatchString(text) && (isReply || pattern.MatchString(text))
}

// findDealFacts returns the contact's first statement of each kind.
func findDealFacts(sentences []sentence) []provider.CitedFact {
	var facts []provider.CitedFact
	for _, kind := range model.DealFactKinds {
		for index, candidate := range sentences {
			if candidate.speaker == model.SpeakerContact && statesFact(sentences, index, kind) {
				text := formatSentence(replaceWords(candidate.text, thirdPersonWords))
				facts = append(facts, provider.CitedFact{Kind: kind, Text: text, SegmentIndex: candidate.segmentIndex})
				break
			}
		}
	}
	slices.SortStableFunc(facts, func(a, b provider.CitedFact) int { return a.SegmentIndex - b.SegmentIndex })
	return facts
}

func findCoverage(sentences []sentence, methodology model.Methodology) []provider.CitedElement {
	var coverage []provider.CitedElement
	for _, element := range methodology.Elements() {
		if matches := filterSentences(sentences, model.SpeakerRep, coveragePatterns[element]); len(matches) > 0 {
			coverage = append(coverage, provider.CitedElement{Element: element, SegmentIndex: matches[0].segmentIndex})
		}
	}
	return coverage
}
