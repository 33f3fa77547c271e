package csvimport

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"ringside/server/internal/apperror"
)

// record is one row that holds at least one value.
type record struct {
	// rowNumber is the number that a spreadsheet shows beside the row.
	rowNumber int
	cells     []string
}

func (r record) getCell(index int) string {
	if index >= len(r.cells) {
		return ""
	}
	return r.cells[index]
}

func hasValue(cell string) bool {
	return strings.TrimSpace(cell) != ""
}

func newReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	// Trimming would swallow the separators of a tab-separated file.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

// readRecords returns the first maxCount records of text. It accepts quotes
// inside an unquoted cell, as in: Dana "Dee" Whitfield.
func readRecords(text string, separator rune, maxCount int) []record {
	reader := newReader(text, separator)
	reader.LazyQuotes = true
	var records []record
	embeddedLineCount := 0
	for len(records) < maxCount {
		// With LazyQuotes and a variable field count, the only error is io.EOF.
		cells, err := reader.Read()
		if err != nil {
			break
		}
		line, _ := reader.FieldPos(0)
		if slices.ContainsFunc(cells, hasValue) {
			records = append(records, record{rowNumber: line - embeddedLineCount, cells: cells})
		}
		for _, cell := range cells {
			embeddedLineCount += strings.Count(cell, "\n")
		}
	}
	return records
}

// checkSyntax refuses an unclosed quote, with which readRecords would take the
// following rows for one cell, and a row of more than maxColumnCount cells.
func checkSyntax(text string, separator rune) error {
	reader := newReader(text, separator)
	reader.ReuseRecord = true
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok && errors.Is(err, csv.ErrQuote) {
			return newMalformedError(parseError.StartLine, "has a quoted cell with a missing or misplaced quote")
		}
		if len(cells) > maxColumnCount {
			line, _ := reader.FieldPos(0)
			return newMalformedError(line, fmt.Sprintf("has more than %d columns", maxColumnCount))
		}
	}
}

func newMalformedError(line int, reason string) error {
	return &apperror.Error{Code: apperror.ImportMalformed, Line: line, Message: fmt.Sprintf("line %d %s", line, reason)}
}
