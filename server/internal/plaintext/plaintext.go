// Package plaintext normalizes text from users and providers. Its lengths count
// characters, not bytes.
package plaintext

import (
	"strings"
	"unicode/utf8"
)

// Clean returns text as valid UTF-8 of at most maxLength characters, without
// surrounding space and without NUL, which PostgreSQL cannot store.
func Clean(text string, maxLength int) string {
	return Truncate(makeStorable(text), maxLength)
}

// CleanWithEllipsis is Clean, except that a truncated result ends in "…".
func CleanWithEllipsis(text string, maxLength int) string {
	text = makeStorable(text)
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return Truncate(text, maxLength-1) + "…"
}

func makeStorable(text string) string {
	// The conversion to runes replaces each invalid byte with U+FFFD.
	return string([]rune(strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))))
}

// Truncate returns the first maxLength characters of text.
func Truncate(text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	return string([]rune(text)[:maxLength])
}

// CollapseSpace returns text on one line, with one space between words and none
// around them.
func CollapseSpace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
