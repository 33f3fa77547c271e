package csvimport

import (
	"bytes"
	"strings"
	"unicode"

	"golang.org/x/net/html/charset"
	"golang.org/x/text/unicode/norm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/plaintext"
)

// decodeText returns content as UTF-8 with LF line endings.
func decodeText(content []byte) (string, error) {
	// The library inspects 1,024 bytes and discards a final multi-byte character,
	// so its sample starts where the encodings first differ and ends in ASCII.
	sample := bytes.TrimLeftFunc(content, func(character rune) bool { return character <= unicode.MaxASCII })
	encoding, _, _ := charset.DetermineEncoding(append(bytes.Clone(sample), '\n'), "text/csv")
	decoded, err := encoding.NewDecoder().Bytes(content)
	if err != nil || bytes.ContainsRune(decoded, 0) {
		return "", apperror.New(apperror.ImportNotCSV, "the file is not text: save it as CSV in UTF-8")
	}
	return strings.NewReplacer("\r\n", "\n", "\r", "\n", "\ufeff", "").Replace(string(decoded)), nil
}

// cleanLine returns cell on one line, with single spaces and composed accents.
func cleanLine(cell string) string {
	return plaintext.CollapseSpace(cleanCell(cell))
}

// cleanCell returns cell as valid UTF-8, without control characters, zero-width
// spaces and surrounding space.
func cleanCell(cell string) string {
	visible := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && !unicode.IsSpace(character) || character == '\u200b' {
			return -1
		}
		return character
	}, cell)
	return norm.NFC.String(strings.TrimSpace(visible))
}
