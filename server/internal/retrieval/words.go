package retrieval

import (
	"slices"
	"strings"
	"unicode"

	"gorm.io/gorm"
)

// word is one word of a question, in lower case.
type word struct {
	text string
	// isProperNoun is true for a capitalized word that is not the first.
	isProperNoun bool
}

// removeAccents folds text as the SQL function fold_text does, and keeps its case.
func removeAccents(db *gorm.DB, text string) (string, error) {
	var unaccented string
	err := db.Raw("SELECT unaccent(CAST(? AS text))", text).Scan(&unaccented).Error
	return unaccented, err
}

// splitWords returns runs of letters and digits, which are safe in a LIKE
// pattern and in a tsquery.
func splitWords(text string) []word {
	fields := strings.FieldsFunc(text, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	words := make([]word, len(fields))
	for index, field := range fields {
		words[index] = word{text: strings.ToLower(field), isProperNoun: index > 0 && unicode.IsUpper([]rune(field)[0])}
	}
	return words
}

func getTexts(words []word) []string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.text
	}
	return texts
}

// normalizeWords returns the words of text, each between spaces.
func normalizeWords(text string) string {
	return " " + strings.Join(getTexts(splitWords(text)), " ") + " "
}

// phraseList holds lower-case words and phrases.
type phraseList []string

func parsePhraseList(commaSeparated string) phraseList {
	phrases := strings.Split(commaSeparated, ",")
	for index, phrase := range phrases {
		phrases[index] = strings.TrimSpace(phrase)
	}
	return phrases
}

func (l phraseList) contains(phrase string) bool {
	return slices.Contains(l, phrase)
}

// occursIn reports whether the result of normalizeWords holds one of the phrases.
func (l phraseList) occursIn(normalizedText string) bool {
	return slices.ContainsFunc(l, func(phrase string) bool { return strings.Contains(normalizedText, " "+phrase+" ") })
}
