package scoring

import (
	"regexp"
	"strings"
)

// Questions counts the questions of a text by kind.
type Questions struct {
	Open   int
	Closed int
}

const (
	leadIn    = `^((so|and|but|well|now|okay|ok|oh|uh|um|then) )*`
	whWord    = `(what|how|why|where|when|who|which)`
	auxiliary = `(do|does|did|is|are|was|were|have|has|can|could|will|would|should)`
)

var (
	sentencePattern = regexp.MustCompile(`[^.?!]+[.?!]*`)
	openPattern     = regexp.MustCompile(leadIn + `(` + whWord + `('s| ` + auxiliary + `| (many|much|long|about))|(walk|tell) me)\b`)
	closedPattern   = regexp.MustCompile(leadIn + auxiliary + ` (you|we|they|it|that|there|your)\b`)
)

// CountQuestions finds the questions in English text, with or without punctuation.
func CountQuestions(text string) Questions {
	var questions Questions
	for _, sentence := range sentencePattern.FindAllString(text, -1) {
		words := strings.Join(SplitWords(sentence), " ")
		if openPattern.MatchString(words) {
			questions.Open++
		} else if closedPattern.MatchString(words) || strings.HasSuffix(sentence, "?") {
			questions.Closed++
		}
	}
	return questions
}
