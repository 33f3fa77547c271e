package scoring

import (
	"regexp"
	"strings"
)

var wordPattern = regexp.MustCompile(`[\pL\pN]+(?:['-][\pL\pN]+|[.,]\pN+)*`)

// SplitWords returns the words of text in lower case, without punctuation.
// "Don't", "mm-hm" and "18,000" are one word each.
func SplitWords(text string) []string {
	return wordPattern.FindAllString(normalizeText(text), -1)
}

func normalizeText(text string) string {
	return strings.ReplaceAll(strings.ToLower(text), "’", "'")
}
