package retrieval

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/database"
)

const (
	maxSearchWordCount = 8
	minPrefixLength    = 2
	minStemLength      = 4
	minNumberLength    = 3
)

// searchWord is a word of a search, with the index terms that match it.
type searchWord struct {
	text  string
	terms termRange
	// isPastStem is true for an unfinished word that is longer than its stem, as
	// "expensi" is. Its term also stands for other words, so the text is checked.
	isPastStem bool
	// digits is what a phone number must contain to match the word, or empty.
	digits string
}

// noTerms is an empty range.
var noTerms = termRange{first: "1", last: "0"}

func parseSearch(db *gorm.DB, userID uuid.UUID, text string) ([]searchWord, error) {
	text, err := removeAccents(db, text)
	if err != nil {
		return nil, err
	}
	texts := getTexts(splitWords(text))
	if len(texts) == 0 {
		return nil, nil
	}
	words, err := resolveTerms(db, userID, texts)
	// A number in groups, such as "+1 415 555 0132", is matched as a whole.
	wholeNumber := parseDigits(strings.Join(texts, ""))
	for index, word := range words {
		words[index].digits = cmp.Or(wholeNumber, parseDigits(word.text))
	}
	return words, err
}

// parseDigits returns "" unless text can be part of a phone number. E.164 has no
// trunk or international prefix, so leading zeros are dropped.
func parseDigits(text string) string {
	digits := strings.TrimLeft(text, "0")
	if len(digits) < minNumberLength || strings.ContainsFunc(digits, unicode.IsLetter) {
		return ""
	}
	return digits
}

// resolveTerms drops stop words, unless there is nothing else, and takes the last
// word as a prefix.
func resolveTerms(db *gorm.DB, userID uuid.UUID, texts []string) ([]searchWord, error) {
	stems, err := findStems(db, texts)
	if err != nil {
		return nil, err
	}
	var words []searchWord
	lastText := texts[len(texts)-1]
	for _, text := range texts[:len(texts)-1] {
		if word := (searchWord{text: text, terms: termRange{stems[text], stems[text]}}); stems[text] != "" && !slices.Contains(words, word) {
			words = append(words, word)
		}
	}
	words = words[:min(len(words), maxSearchWordCount-1)]
	switch {
	case len(words) > 0 && (stems[lastText] == "" || len(lastText) < minPrefixLength):
		return words, nil
	case len(lastText) < minPrefixLength:
		return []searchWord{{text: lastText, terms: noTerms}}, nil
	}
	lastWord, err := resolvePrefix(db, userID, lastText, cmp.Or(stems[lastText], lastText))
	return append(words, lastWord), err
}

// resolvePrefix matches the terms that start with stem or, when the user's calls
// hold none, the longest term that text starts with.
func resolvePrefix(db *gorm.DB, userID uuid.UUID, text, stem string) (searchWord, error) {
	word := searchWord{text: text, terms: termRange{stem, stem + string(unicode.MaxRune)}}
	var shorterStems []string
	for length := range text {
		if length >= minStemLength {
			shorterStems = append(shorterStems, text[:length])
		}
	}
	var terms []string
	err := db.Raw(`
		SELECT stem FROM unnest(CAST(@stems AS text[])) AS stem
		CROSS JOIN LATERAL (SELECT FROM call_terms WHERE owner_id = @userID AND term = stem LIMIT 1) AS any_call
		WHERE (SELECT min(term) FROM call_terms WHERE owner_id = @userID AND term BETWEEN @first AND @last) IS NULL
		ORDER BY length(stem) DESC LIMIT 1`,
		map[string]any{"stems": database.NewArray(shorterStems), "userID": userID, "first": word.terms.first, "last": word.terms.last},
	).Find(&terms).Error
	if len(terms) > 0 {
		word.terms, word.isPastStem = termRange{terms[0], terms[0]}, true
	}
	return word, err
}
