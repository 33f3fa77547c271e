package retrieval

import (
	"slices"
	"strings"
	"time"
)

// question is what can be read from a question without the database.
type question struct {
	// words omits the words of the period.
	words           []word
	period          *Period
	topics          []Topic
	answerType      AnswerType
	asksLatestCall  bool
	asksForOverview bool
	asksAcrossCalls bool
	hasPronoun      bool
}

func parseQuestion(text string, now time.Time) question {
	normalizedText := normalizeWords(text)
	parsed := question{
		topics:          parseTopics(normalizedText),
		answerType:      parseAnswerType(normalizedText),
		asksLatestCall:  latestCallPhrases.occursIn(normalizedText),
		asksForOverview: overviewPhrases.occursIn(normalizedText),
		asksAcrossCalls: crossCallPhrases.occursIn(normalizedText),
		hasPronoun:      pronouns.occursIn(normalizedText),
	}
	parsed.period, normalizedText = parsePeriod(normalizedText, now)
	for _, phrase := range latestCallPhrases {
		normalizedText = strings.ReplaceAll(normalizedText, " "+phrase+" ", " ")
	}
	originalWords := splitWords(text)
	for remaining := range strings.FieldsSeq(normalizedText) {
		isProperNoun := slices.Contains(originalWords, word{text: remaining, isProperNoun: true})
		parsed.words = append(parsed.words, word{text: remaining, isProperNoun: isProperNoun})
	}
	return parsed
}

// parseTopics takes "objections" as every type, unless the text names a type.
func parseTopics(normalizedText string) []Topic {
	var topics []Topic
	for topic, phrases := range topicPhrases {
		if phrases.occursIn(normalizedText) {
			topics = append(topics, topic)
		}
	}
	if objectionPhrases.occursIn(normalizedText) && !slices.ContainsFunc(topics, Topic.IsObjection) {
		topics = append(topics, objectionTopics...)
	}
	slices.Sort(topics)
	return topics
}
