package phraserules

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

const maxSentenceWordCount = 26

var (
	fillerPattern = regexp.MustCompile(
		`(?i)^(?:(?:well|so|and|but|okay|ok|yeah|yes|sure|right|honestly|look|um|uh|great|good|perfect)\b[,.]?\s+)+|` +
			`,? (?:just so you know|to be honest|anyway)\b`)
	wordPattern = regexp.MustCompile(`(?i)\bI (?:am|was)\b|[a-z]+(?:'[a-z]+)?`)

	// thirdPersonWords turns the contact's own words into a report.
	thirdPersonWords = map[string]string{
		"i": "they", "i am": "they are", "i was": "they were", "i'm": "they're", "i'd": "they'd", "i'll": "they'll",
		"i've": "they've", "me": "them", "my": "their", "we": "they", "we're": "they're", "we'd": "they'd",
		"we'll": "they'll", "we've": "they've", "us": "them", "our": "their", "ours": "theirs",
	}
	// reminderWords turns the rep's promise into a reminder for the rep.
	reminderWords = map[string]string{"you": "them", "your": "their", "my": "your", "our": "your"}
	// purposeClausePattern starts the part of a promise that a reminder leaves out.
	purposeClausePattern = regexp.MustCompile(`(?i),? (?:so|and|then|if|because) (?:that )?(?:you|we|I)\b.*`)
)

func replaceWords(text string, replacements map[string]string) string {
	return wordPattern.ReplaceAllStringFunc(text, func(word string) string {
		if replacement, isFound := replacements[strings.ToLower(word)]; isFound {
			return replacement
		}
		return word
	})
}

// formatSentence drops fillers, limits the length, and adds the capital
// and the final period that recognizer output lacks.
func formatSentence(text string) string {
	words := strings.Fields(fillerPattern.ReplaceAllString(text, ""))
	if len(words) == 0 {
		return ""
	}
	text = strings.TrimRight(strings.Join(words[:min(len(words), maxSentenceWordCount)], " "), ",;:")
	if len(words) > maxSentenceWordCount {
		text += "…"
	} else if !strings.ContainsAny(text[len(text)-1:], ".?!") {
		text += "."
	}
	return capitalize(strings.ReplaceAll(text, "'", "’"))
}

func capitalize(text string) string {
	initial, size := utf8.DecodeRuneInString(text)
	return string(unicode.ToUpper(initial)) + text[size:]
}

func quoteSentence(text string) string {
	return "“" + formatSentence(text) + "”"
}

func getFirstName(name, fallback string) string {
	if words := strings.Fields(name); len(words) > 0 {
		return words[0]
	}
	return fallback
}

func takeFirst[T any](items []T, count int) []T {
	return items[:min(len(items), count)]
}
