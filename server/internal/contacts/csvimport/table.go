package csvimport

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"ringside/server/internal/apperror"
)

const (
	// maxTitleRowCount is how many rows can precede the header, or follow the data.
	maxTitleRowCount = 50
	// headerSampleBytes is how much of the text is searched for the header.
	headerSampleBytes = 256 << 10
)

var (
	separators = []rune{',', ';', '\t', '|'}
	// numberPattern matches a cell of seven or more digits and no letters.
	numberPattern = regexp.MustCompile(`^\PL*(\d\PL*){7}$`)
	// totalPattern matches the label of a total row, but no name such as "Total Wine".
	totalPattern = regexp.MustCompile(`(?i)^(grand |sub)?totals?[\s:(\d,.]*((records?|rows?|contacts?)[\s:)\d,.]*)?$`)
	// footerPattern matches the notes that reports print below their data.
	footerPattern = regexp.MustCompile(`(?i)^(generated|exported|printed|confidential|copyright|end of|source:|page \d|\d+ (records?|rows?|contacts?)|[#©])`)
)

// table is the part of a file that holds contacts. Its header has one cell for
// each column, and the cells are empty when the file has no header.
type table struct {
	header  []string
	records []record
}

// headerPosition is a candidate for the separator and the header row.
type headerPosition struct {
	separator   rune
	recordIndex int
	roleCount   int
	valueCount  int
}

func readTable(text, region string) (table, error) {
	position := findHeader(text[:min(len(text), headerSampleBytes)])
	if err := checkSyntax(text, position.separator); err != nil {
		return table{}, err
	}
	const maxRecordCount = MaxRowCount + 2*maxTitleRowCount
	records := readRecords(text, position.separator, maxRecordCount)
	if len(records) <= position.recordIndex {
		return table{}, apperror.New(apperror.ImportEmpty, "the file has no rows")
	}

	result := splitHeader(records[position.recordIndex:], region)
	if len(result.records) > MaxRowCount || len(records) == maxRecordCount {
		return table{}, &apperror.Error{
			Code: apperror.ImportTooManyRows, Limit: MaxRowCount,
			Message: fmt.Sprintf("the file has more than %d rows", MaxRowCount),
		}
	}
	if len(result.records) == 0 {
		return table{}, apperror.New(apperror.ImportEmpty, "the file has no rows below its header")
	}
	return result, nil
}

// findHeader returns the separator and the row that yield the most known roles.
// When no row has two, it returns the first row with the most values.
func findHeader(text string) headerPosition {
	best := headerPosition{separator: separators[0]}
	for _, separator := range separators {
		for index, record := range readRecords(text, separator, maxTitleRowCount) {
			candidate := headerPosition{separator, index, countRoles(record.cells), countValues(record.cells)}
			if candidate.roleCount > best.roleCount || best.roleCount == 0 && candidate.valueCount > best.valueCount {
				best = candidate
			}
		}
	}
	return best
}

// countRoles returns 0 for fewer than two roles, since one can be a title
// ("Contact"), and for a row of data, which can hold "Lead" and "Mobile".
func countRoles(cells []string) int {
	if slices.ContainsFunc(cells, numberPattern.MatchString) {
		return 0
	}
	roles := map[Role]bool{}
	for _, cell := range cells[:min(len(cells), maxColumnCount)] {
		roles[classifyHeader(cell).role] = true
	}
	delete(roles, RoleIgnore)
	if len(roles) < 2 {
		return 0
	}
	return len(roles)
}

func countValues(cells []string) int {
	valueCount := 0
	for _, cell := range cells {
		if hasValue(cell) {
			valueCount++
		}
	}
	return valueCount
}

// splitHeader takes the first record for the header, unless it holds a phone
// number, and drops totals, repeated headers and the footer.
func splitHeader(records []record, region string) table {
	hasPhoneNumber := func(record record) bool {
		return slices.ContainsFunc(record.cells, func(cell string) bool { return len(parsePhoneCell(cell, region)) > 0 })
	}
	header := make([]string, len(records[0].cells))
	if !hasPhoneNumber(records[0]) {
		header, records = records[0].cells, records[1:]
	}
	records = slices.DeleteFunc(records, func(record record) bool {
		return slices.Equal(record.cells, header) || totalPattern.MatchString(getFirstValue(record))
	})

	// The footer starts after the last phone number, at an empty row or a known note.
	end := len(records)
	for index := end - 1; index > 0 && !hasPhoneNumber(records[index]); index-- {
		followsEmptyRow := records[index].rowNumber > records[index-1].rowNumber+1
		if followsEmptyRow && countValues(records[index].cells) == 1 || footerPattern.MatchString(getFirstValue(records[index])) {
			end = index
		}
	}
	return table{header: header, records: records[:end]}
}

func getFirstValue(record record) string {
	return strings.TrimSpace(record.cells[slices.IndexFunc(record.cells, hasValue)])
}
