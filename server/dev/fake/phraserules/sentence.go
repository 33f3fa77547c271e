// Package phraserules writes coaching from regular expressions over a
// transcript. It stands in for a language model in development and tests.
package phraserules

import (
	"regexp"
	"slices"
	"strings"

	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
	"ringside/server/internal/scoring"
)

// sentence is one sentence of a segment, or the whole of an unpunctuated one.
type sentence struct {
	segmentIndex int
	speaker      model.Speaker
	text         string
}

// matcher is a regular expression, or openQuestionMatcher.
type matcher interface{ MatchString(text string) bool }

type openQuestionMatcher struct{}

func (openQuestionMatcher) MatchString(text string) bool {
	return scoring.CountQuestions(text).Open > 0
}

var sentencePattern = regexp.MustCompile(`\S.*?(?:[.?!]+(?:\s|$)|$)`)

// compilePhrases matches any of the alternatives as whole words, in any case.
func compilePhrases(alternatives ...string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)\b(?:` + strings.Join(alternatives, "|") + `)\b`)
}

func splitText(text string) []string {
	text = strings.ReplaceAll(plaintext.CollapseSpace(text), "’", "'")
	texts := sentencePattern.FindAllString(text, -1)
	for index := range texts {
		texts[index] = strings.TrimSpace(texts[index])
	}
	return texts
}

func splitSentences(segments []model.Segment) []sentence {
	var sentences []sentence
	for index, segment := range segments {
		for _, text := range splitText(segment.Text) {
			sentences = append(sentences, sentence{segmentIndex: index, speaker: segment.Speaker, text: text})
		}
	}
	return sentences
}

func filterSentences(sentences []sentence, speaker model.Speaker, pattern matcher) []sentence {
	return slices.DeleteFunc(slices.Clone(sentences), func(candidate sentence) bool {
		return candidate.speaker != speaker || !pattern.MatchString(candidate.text)
	})
}

// ContainsSentence reports whether a segment contains text, ignoring case and
// the final period.
func ContainsSentence(segments []model.Segment, text string) bool {
	phrase := strings.ToLower(strings.TrimSuffix(text, "."))
	return slices.ContainsFunc(segments, func(segment model.Segment) bool {
		return strings.Contains(strings.ToLower(segment.Text), phrase)
	})
}
