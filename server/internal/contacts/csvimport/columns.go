package csvimport

import (
	"cmp"
	"slices"
	"strings"

	"ringside/server/internal/plaintext"
)

// Role says what a column holds, as in the API.
type Role string

// The roles.
const (
	RoleName       Role = "name"
	RoleFirstName  Role = "first_name"
	RoleMiddleName Role = "middle_name"
	RoleLastName   Role = "last_name"
	RoleCompany    Role = "company"
	RolePhone      Role = "phone"
	RoleExtension  Role = "extension"
	RoleEmail      Role = "email"
	RoleNotes      Role = "notes"
	RoleDoNotCall  Role = "do_not_call"
	RoleIgnore     Role = "ignore"
)

// Problem says why the user must choose the columns, as in the API.
type Problem string

// The problems.
const (
	NoNameColumn         Problem = "no_name_column"
	NoPhoneColumn        Problem = "no_phone_column"
	AmbiguousNameColumn  Problem = "ambiguous_name_column"
	AmbiguousPhoneColumn Problem = "ambiguous_phone_column"
)

// Column describes one column of a file.
type Column struct {
	// Header is empty when the file has no header.
	Header string
	// Sample is the column's first value.
	Sample string
	Role   Role

	index int
	rank  int
	words string
}

func describeColumns(table table) []Column {
	columns := make([]Column, len(table.header))
	for index, header := range table.header {
		rule := classifyHeader(header)
		column := Column{Header: plaintext.Truncate(cleanLine(header), maxHeaderLength), Role: rule.role, index: index, rank: rule.rank}
		column.words = normalizeHeader(column.Header)
		if position := slices.IndexFunc(table.records, func(r record) bool { return hasValue(r.getCell(index)) }); position >= 0 {
			column.Sample = plaintext.Truncate(cleanLine(table.records[position].cells[index]), maxNameLength)
		}
		columns[index] = column
	}
	return columns
}

// selectColumns returns the columns of role in order of preference, which does
// not depend on their order in the file.
func selectColumns(columns []Column, role Role) []Column {
	selected := slices.DeleteFunc(slices.Clone(columns), func(column Column) bool { return column.Role != role })
	slices.SortStableFunc(selected, func(a, b Column) int {
		return cmp.Or(cmp.Compare(a.rank, b.rank), strings.Compare(a.words, b.words))
	})
	return selected
}

func hasRole(columns []Column, roles ...Role) bool {
	return slices.ContainsFunc(columns, func(column Column) bool { return slices.Contains(roles, column.Role) })
}

// resolveCompetingColumns corrects the roles that depend on other columns, and
// reports a choice that only the user can make.
func resolveCompetingColumns(columns []Column) Problem {
	hasClearColumn := func(roles ...Role) bool {
		return slices.ContainsFunc(columns, func(c Column) bool { return slices.Contains(roles, c.Role) && c.rank != rankVague })
	}
	for index, column := range columns {
		isSuperseded := column.Role == RoleName && hasClearColumn(RoleName, RoleFirstName) ||
			column.Role == RolePhone && hasClearColumn(RolePhone)
		if column.rank == rankVague && isSuperseded {
			columns[index].Role = RoleIgnore
		}
	}

	isEmpty := func(column Column) bool { return column.Sample == "" }
	names := slices.DeleteFunc(selectColumns(columns, RoleName), isEmpty)
	if len(names) > 1 {
		return AmbiguousNameColumn
	}
	// Beside "Surname", a column "Name" holds first names.
	if len(names) == 1 && names[0].words == "name" && hasRole(columns, RoleLastName) && !hasRole(columns, RoleFirstName) {
		columns[names[0].index].Role = RoleFirstName
	}

	phones := slices.DeleteFunc(selectColumns(columns, RolePhone), isEmpty)
	for index := 1; index < len(phones); index++ {
		if phones[index].words == phones[index-1].words {
			return AmbiguousPhoneColumn
		}
	}
	return ""
}

func findMissingColumn(columns []Column) Problem {
	switch {
	case !hasRole(columns, RoleName, RoleFirstName, RoleLastName):
		return NoNameColumn
	case !hasRole(columns, RolePhone):
		return NoPhoneColumn
	default:
		return ""
	}
}
