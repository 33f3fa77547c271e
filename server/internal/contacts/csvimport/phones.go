package csvimport

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"ringside/server/internal/phone"
)

var (
	// Google Contacts separates several values with ":::", and Pipedrive with commas.
	valueSeparatorPattern = regexp.MustCompile(`:::|[,;/|\n]| or `)
	faxPattern            = regexp.MustCompile(`(?i)\b(fax|pager)\b`)
	// decorationPattern matches a label after a number, and the decimals that a
	// spreadsheet adds to one.
	decorationPattern = regexp.MustCompile(`\s*\(\pL[\pL ]*\)\s*$|(?i:\s+(mobile|cell|work|office|home|direct))\s*$|^(\d+)[.,]00?$`)
	// scientificPattern matches a number that a spreadsheet wrote as "4.15556E+09".
	scientificPattern = regexp.MustCompile(`^(\d)(?:[.,](\d+))?[eE]\+?(\d{1,2})$`)
)

// parsePhoneCell returns the valid numbers of cell, without those marked as fax.
func parsePhoneCell(cell, region string) []phone.Number {
	values := slices.DeleteFunc(valueSeparatorPattern.Split(cell, -1), faxPattern.MatchString)
	var numbers []phone.Number
	for _, value := range values {
		if number, isValid := parsePhoneValue(value, region); isValid {
			numbers = append(numbers, number)
		}
	}
	// A separator can also be part of one number: "030/901820", "555-0132, ext. 12".
	if len(numbers) < 2 && len(values) > 1 && !faxPattern.MatchString(cell) {
		if number, isValid := parsePhoneValue(cell, region); isValid {
			return []phone.Number{number}
		}
	}
	return numbers
}

func parsePhoneValue(value, region string) (phone.Number, bool) {
	// Exports write ="+1415…" or '+1415… so that a spreadsheet keeps the text.
	value = strings.Trim(strings.TrimSpace(value), `="'`)
	if value == "" || hasLostDigits(value) {
		return phone.Number{}, false
	}
	value = scientificPattern.ReplaceAllString(value, "$1$2")
	return phone.ParseNumber(decorationPattern.ReplaceAllString(value, "$2"), region)
}

// hasLostDigits reports whether cell is in scientific notation with fewer digits
// than the number had.
func hasLostDigits(cell string) bool {
	match := scientificPattern.FindStringSubmatch(strings.TrimSpace(cell))
	if match == nil {
		return false
	}
	exponent, _ := strconv.Atoi(match[3]) // The pattern admits only digits.
	return len(match[2]) != exponent
}

// phoneColumn is a column with RolePhone.
type phoneColumn struct {
	Column
	// labelIndex is the column that says what kind each number is, or -1. Google
	// Contacts keeps a fax in "Phone 2 - Value", with "Fax" in "Phone 2 - Label".
	labelIndex int
}

func findPhoneColumns(columns []Column) []phoneColumn {
	var phoneColumns []phoneColumn
	for _, column := range selectColumns(columns, RolePhone) {
		stem := strings.TrimSuffix(strings.TrimSuffix(column.words, " value"), " number")
		labelIndex := slices.IndexFunc(columns, func(other Column) bool {
			return other.words == stem+" label" || other.words == stem+" type"
		})
		phoneColumns = append(phoneColumns, phoneColumn{Column: column, labelIndex: labelIndex})
	}
	return phoneColumns
}

// readCell returns the column's cell, or "" when the row labels it as a fax.
func (c phoneColumn) readCell(record record) string {
	if c.labelIndex >= 0 && faxPattern.MatchString(record.getCell(c.labelIndex)) {
		return ""
	}
	return strings.TrimSpace(record.getCell(c.index))
}
