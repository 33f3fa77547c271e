package retrieval

import (
	"slices"
	"strings"
	"unicode"
)

// AnswerType is the kind of value that a question asks for, or empty.
type AnswerType string

const (
	answerTime   AnswerType = "time"
	answerNumber AnswerType = "number"
)

var (
	timeQuestionPhrases   = parsePhraseList("when, how long, how soon, what day, what date, what time, which day, which month, which year")
	numberQuestionPhrases = parsePhraseList("how much, how many, how big, how old, budget, price")

	timeWords = slices.Concat(monthNames, weekdayNames, parsePhraseList(`today, tonight, tomorrow, yesterday, ago,
		last, recently, days, week, weeks, weekend, month, months, quarter, year, years, spring, summer, autumn, winter`))
	numberWords = slices.Concat(numberNames[2:], parsePhraseList(`fifteen, twenty, thirty, forty, fifty,
		dozen, hundred, thousand, million, grand, percent`))
)

func parseAnswerType(normalizedText string) AnswerType {
	switch {
	case timeQuestionPhrases.occursIn(normalizedText):
		return answerTime
	case numberQuestionPhrases.occursIn(normalizedText):
		return answerNumber
	default:
		return ""
	}
}

// occursIn reports whether text holds a value of the type.
func (t AnswerType) occursIn(text string) bool {
	switch t {
	case answerTime:
		return slices.ContainsFunc(getTexts(splitWords(text)), timeWords.contains)
	case answerNumber:
		return strings.ContainsFunc(text, unicode.IsDigit) || slices.ContainsFunc(getTexts(splitWords(text)), numberWords.contains)
	default:
		return false
	}
}
