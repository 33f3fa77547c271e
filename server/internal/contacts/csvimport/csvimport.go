// Package csvimport reads contacts from CSV as address books, CRMs and
// spreadsheets export it. It stores nothing.
package csvimport

import (
	"fmt"

	"ringside/server/internal/apperror"
)

// The limits of one file.
const (
	MaxFileBytes   = 10 << 20
	MaxRowCount    = 20_000
	maxColumnCount = 1000
)

// Options configures ParseFile.
type Options struct {
	// Region is the ISO region of numbers without a country code.
	Region string
	// Roles, when set, replaces the detected role of every column.
	Roles []Role
}

// File is a parsed file. It has no Rows while it has a Problem.
type File struct {
	Columns []Column
	Problem Problem
	Rows    []Row
}

// ParseFile returns the rows of content, including those to skip. It returns
// ImportEmpty, ImportNotCSV, ImportMalformed or ImportTooManyRows for a file that
// no choice of columns can import.
func ParseFile(content []byte, options Options) (File, error) {
	text, err := decodeText(content)
	if err != nil {
		return File{}, err
	}
	table, err := readTable(text, options.Region)
	if err != nil {
		return File{}, err
	}

	columns := describeColumns(table)
	problem := Problem("")
	if len(options.Roles) == 0 {
		problem = resolveCompetingColumns(columns)
	} else if len(options.Roles) != len(columns) {
		return File{}, apperror.NewInvalidInput("columnRoles",
			fmt.Sprintf("has %d roles, but the file has %d columns", len(options.Roles), len(columns)))
	}
	for index, role := range options.Roles {
		columns[index].Role = role
	}
	if problem == "" {
		problem = findMissingColumn(columns)
	}
	if problem != "" {
		return File{Columns: columns, Problem: problem}, nil
	}
	return File{Columns: columns, Rows: buildRows(table, columns, options.Region)}, nil
}
