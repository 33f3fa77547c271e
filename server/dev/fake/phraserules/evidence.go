package phraserules

import (
	"regexp"
	"slices"
	"strings"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const minKeywordLength = 4

// topic is a subject that a question can name.
type topic struct {
	question      *regexp.Regexp
	objectionType model.ObjectionType
	factKind      model.DealFactKind
	// statement matches the sentence that speaks about the topic.
	statement *regexp.Regexp
	speaker   model.Speaker
	// suggestion is a question about the topic.
	suggestion string
}

func newFactTopic(kind model.DealFactKind, suggestion string, words ...string) topic {
	return topic{
		question: compilePhrases(words...), factKind: kind, statement: factPatterns[kind],
		speaker: model.SpeakerContact, suggestion: suggestion,
	}
}

func newObjectionTopic(objectionType model.ObjectionType, words ...string) topic {
	return topic{
		question: compilePhrases(words...), objectionType: objectionType, statement: objectionPatterns[objectionType],
		speaker: model.SpeakerContact,
	}
}

var topics = []topic{
	newFactTopic(model.FactBudget, "What’s the budget?", `budgets?`, `spend`),
	newObjectionTopic(model.ObjectionPrice, `pric(?:e|ing)`, `expensive`, `discount`),
	newObjectionTopic(model.ObjectionTiming, `timing`, `not now`, `next quarter`),
	newObjectionTopic(model.ObjectionThinkAboutIt, `think (?:about it|it over)`),
	newObjectionTopic(model.ObjectionAuthority, `authority`, `boss`),
	newFactTopic(model.FactDecisionMaker, "Who signs off?", `signs?`, `decision.?makers?`, `decides`, `approves?`),
	{
		question:  compilePhrases(`promised?`, `next steps?`, `owe`),
		statement: promisePattern, speaker: model.SpeakerRep, suggestion: "What did I promise?",
	},
	newFactTopic(model.FactTimeline, "What’s the timeline?", `timeline`, `deadline`, `go live`),
	newFactTopic(model.FactCompetitor, "Which competitors came up?", `competit\w+`, `vendors?`),
	newFactTopic(model.FactPain, "What’s their main problem?", `pain`, `problems?`, `challenges?`),
}

var (
	objectionQuestionPattern = compilePhrases(`objections?`, `push(?:ed)? ?back`, `concerns?`)
	stopWordPattern          = compilePhrases(
		`wh\w+`, `about`, `does`, `have`, `the\w+`, `th[ai]\w+`, `with`, `said`, `tell`, `give`, `gave`, `calls?`,
		`contact`, `last`, `week`, `month`, `mention\w*`, `[cw]ould`, `should`, `any\w+`, `from`, `your`, `were`)
)

// citation is a sentence of request.Evidence[evidenceIndex].
type citation struct {
	evidenceIndex int
	text          string
}

func findTopic(question string) (topic, bool) {
	index := slices.IndexFunc(topics, func(candidate topic) bool { return candidate.question.MatchString(question) })
	if index < 0 {
		return topic{}, false
	}
	return topics[index], true
}

func (t topic) matchesEvidence(evidence provider.Evidence) bool {
	if slices.Contains(evidence.FactKinds, t.factKind) || t.objectionType != "" && evidence.ObjectionType == t.objectionType {
		return true
	}
	if t.factKind == model.FactBudget && !amountPattern.MatchString(evidence.Text) {
		return false
	}
	return evidence.Speaker == t.speaker && containsAffirmedPhrase(evidence.Text, t.statement)
}

// compileKeywords matches the stems of the question's words, without names.
func compileKeywords(request provider.QuestionRequest) (*regexp.Regexp, bool) {
	var stems []string
	for _, word := range wordPattern.FindAllString(strings.ToLower(request.Question), -1) {
		word, _, _ = strings.Cut(word, "'")
		isName := slices.ContainsFunc(request.Evidence, func(evidence provider.Evidence) bool {
			return slices.Contains(strings.Fields(strings.ToLower(evidence.ContactName+" "+evidence.Company)), word)
		})
		if len(word) >= minKeywordLength && !isName && !stopWordPattern.MatchString(word) {
			stems = append(stems, strings.TrimSuffix(word, "s")+`\w*`)
		}
	}
	return compilePhrases(stems...), len(stems) > 0
}

// selectCitations returns the best match of each call, newest call first.
func selectCitations(
	evidence []provider.Evidence, statement *regexp.Regexp, matches func(provider.Evidence) bool,
) []citation {
	var citations []citation
	for index, candidate := range evidence {
		sentences := splitText(candidate.Text)
		if len(sentences) == 0 || !matches(candidate) {
			continue
		}
		match := citation{evidenceIndex: index, text: strings.Join(sentences, " ")}
		if sentenceIndex := slices.IndexFunc(sentences, statement.MatchString); sentenceIndex >= 0 {
			match.text = sentences[sentenceIndex]
		}
		last := len(citations) - 1
		if last < 0 || !evidence[citations[last].evidenceIndex].CallStartedAt.Equal(candidate.CallStartedAt) {
			citations = append(citations, match)
		} else if candidate.Rank < evidence[citations[last].evidenceIndex].Rank {
			citations[last] = match
		}
	}
	return takeFirst(citations, maxItemCount)
}

func findCitations(request provider.QuestionRequest) []citation {
	if asked, isFound := findTopic(request.Question); isFound {
		return selectCitations(request.Evidence, asked.statement, asked.matchesEvidence)
	}
	if objectionQuestionPattern.MatchString(request.Question) {
		return selectCitations(request.Evidence, sentencePattern, hasObjection)
	}
	if keywords, hasKeywords := compileKeywords(request); hasKeywords {
		return selectCitations(request.Evidence, keywords, func(evidence provider.Evidence) bool {
			return keywords.MatchString(evidence.Text)
		})
	}
	if last := len(request.History) - 1; last >= 0 {
		request.Question, request.History = request.History[last].Question, request.History[:last]
		return findCitations(request)
	}
	return nil
}

func hasObjection(evidence provider.Evidence) bool {
	return evidence.ObjectionType != ""
}
