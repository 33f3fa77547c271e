package scoring

import (
	"regexp"
	"slices"
	"strings"

	"ringside/server/internal/model"
)

// Questions counts the questions of a text by kind.
type Questions struct {
	// Open counts wh-questions and requests such as "walk me through".
	Open   int
	Closed int
}

// Total returns the number of questions of both kinds.
func (q Questions) Total() int {
	return q.Open + q.Closed
}

const (
	// ruleWordCount is the most words that a rule needs to see.
	ruleWordCount = 9
	// minClauseWordCount excludes abandoned starts ("what do") and echoes ("do you").
	minClauseWordCount = 3
	// maxRestartWordCount is the longest repetition to drop: "how do you, how do you".
	maxRestartWordCount = 4
	// minQuestionWordCount keeps a rephrased start ("do you, did you plan") one question.
	minQuestionWordCount = 4
)

var (
	// A full stop inside a number or an address does not end a sentence.
	sentencePattern = regexp.MustCompile(`(?:[^.?!]|\.[\pL\pN])+[.?!]*`)
	clauseSeparator = regexp.MustCompile(`[,;:] |[—–]| - `)
	// asidePattern captures the auxiliary that makes "you know" a verb: "do you know".
	asidePattern = regexp.MustCompile(`\b((?:do|did|don't|would) you know|what i mean)\b|\byou know\b\??|\bi mean\b`)
)

// word is one word of a sentence.
type word struct {
	text          string
	isClauseStart bool
}

// CountQuestions finds the questions in English text. It relies on word order,
// so it also works on a transcript without punctuation or case.
func CountQuestions(text string) Questions {
	var questions Questions
	for _, sentence := range sentencePattern.FindAllString(normalizeText(text), -1) {
		found := countSentenceQuestions(sentence)
		questions.Open += found.Open
		questions.Closed += found.Closed
	}
	return questions
}

// HasOpenQuestion reports whether the rep asks an open question in segment.
func HasOpenQuestion(segment model.Segment) bool {
	return segment.Speaker == model.SpeakerRep && CountQuestions(segment.Text).Open > 0
}

func countSentenceQuestions(sentence string) Questions {
	sentence = removeQuotation(asidePattern.ReplaceAllString(sentence, "$1"))
	hasQuestionMark := strings.Contains(sentence, "?")
	words := parseSentence(sentence, hasQuestionMark)
	firstIndex := slices.IndexFunc(words, func(word word) bool { return !leadIns[word.text] })
	if firstIndex < 0 {
		return Questions{}
	}
	content := joinWords(words[firstIndex:])
	isAbandoned := strings.HasSuffix(sentence, ",") && len(words)-firstIndex <= minClauseWordCount
	if isAbandoned || phaticRule.MatchString(content) || surpriseRule.MatchString(joinWords(words)) {
		return Questions{}
	}
	questions := countByWordOrder(words)
	isPunctuatedAsStatement := !hasQuestionMark && strings.ContainsAny(sentence, ".,")
	switch {
	case isPunctuatedAsStatement && questions.Open > 0 && isRhetorical(content):
		return Questions{}
	case questions.Total() > 0:
		return questions
	case hasQuestionMark && fragmentRule.MatchString(content) && !embeddedClauseRule.MatchString(content):
		return Questions{Open: 1}
	case hasQuestionMark || tagRule.MatchString(content):
		return Questions{Closed: 1}
	default:
		return Questions{}
	}
}

// removeQuotation cuts sentence before a question that is not the speaker's own.
func removeQuotation(sentence string) string {
	match := quotationRule.FindStringIndex(sentence)
	if match == nil || recapRule.MatchString(sentence[:match[0]]) {
		return sentence
	}
	return sentence[:match[0]]
}

// isRhetorical reports whether a wh-question without a question mark expects no answer.
func isRhetorical(content string) bool {
	return rhetoricalRule.MatchString(content) || !addressRule.MatchString(content)
}

// parseSentence drops hesitations and restarts, and marks each word that only
// lead-ins separate from the start of its clause. Without a question mark only
// the first clause counts, since later ones are mostly relative clauses.
func parseSentence(sentence string, hasQuestionMark bool) []word {
	var words []word
	isClauseStart := true
	for _, clause := range clauseSeparator.Split(sentence, -1) {
		isClauseStart = isClauseStart || hasQuestionMark
		for _, text := range SplitWords(clause) {
			if hesitations[text] {
				continue
			}
			words = dropRestart(append(words, word{text, isClauseStart}))
			isClauseStart = isClauseStart && leadIns[text]
		}
	}
	return words
}

// dropRestart removes the final words when they repeat the words before them.
func dropRestart(words []word) []word {
	for length := 1; length <= maxRestartWordCount && 2*length <= len(words); length++ {
		start := len(words) - length
		if slices.EqualFunc(words[start-length:start], words[start:], func(a, b word) bool { return a.text == b.text }) {
			return words[:start]
		}
	}
	return words
}

func countByWordOrder(words []word) Questions {
	var questions Questions
	for index := 0; index+minClauseWordCount <= len(words); index++ {
		previousText := ""
		if index > 0 {
			previousText = words[index-1].text
		}
		isAlternative := previousText == "or" && questions.Total() > 0
		if isAlternative || statementMarkers[previousText] {
			continue
		}
		phrase := joinWords(words[index:min(index+ruleWordCount, len(words))])
		if match := matchOpenQuestion(phrase, words[index].isClauseStart); match != "" {
			questions.Open++
			index += max(len(strings.Fields(match)), minQuestionWordCount) - 1
		} else if isClosedQuestion(phrase, words[index].isClauseStart) {
			questions.Closed++
			index += minQuestionWordCount - 1
		}
	}
	return questions
}

// matchOpenQuestion returns the words with which phrase opens an open question, or "".
func matchOpenQuestion(phrase string, isClauseStart bool) string {
	if match := openAnywhereRule.FindString(phrase); match != "" {
		return match
	}
	if isClauseStart && !embeddedClauseRule.MatchString(phrase) && !relativeClauseRule.MatchString(phrase) {
		return openAtStartRule.FindString(phrase)
	}
	return ""
}

func isClosedQuestion(phrase string, isClauseStart bool) bool {
	return closedAnywhereRule.MatchString(phrase) || isClauseStart && closedAtStartRule.MatchString(phrase)
}

func joinWords(words []word) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.text
	}
	return strings.Join(texts, " ")
}
