package csvimport

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"ringside/server/internal/model"
	"ringside/server/internal/phone"
	"ringside/server/internal/plaintext"
)

// The limits of ContactInput in openapi.yaml.
const (
	maxNameLength      = 80
	maxCompanyLength   = 120
	maxEmailLength     = 254
	maxNotesLength     = 5000
	maxExtensionLength = 10
)

// SkipReason says why a row adds no contact, as in the API.
type SkipReason string

// The reasons. ParseFile sets all but AlreadyExists.
const (
	MissingName     SkipReason = "missing_name"
	NameTooLong     SkipReason = "name_too_long"
	MissingPhone    SkipReason = "missing_phone"
	InvalidPhone    SkipReason = "invalid_phone"
	PhoneLostDigits SkipReason = "phone_lost_digits"
	ExtraCells      SkipReason = "extra_cells"
	DuplicateInFile SkipReason = "duplicate_in_file"
	AlreadyExists   SkipReason = "already_exists"
)

// Row is one row of a file. Optional text is empty when absent.
type Row struct {
	// RowNumber is the number that a spreadsheet shows beside the row.
	RowNumber int
	Name      string
	Company   string
	Email     string
	Notes     string
	// Phone is zero when the row has no valid number.
	Phone phone.Number
	// PhoneText is the row's first phone cell as written.
	PhoneText string
	// BlockedNumbers holds every number of a row that is marked "Do not call",
	// in E.164, whether or not the row is skipped.
	BlockedNumbers []string
	SkipReason     SkipReason
}

var (
	extensionPattern = regexp.MustCompile(`^\D*(\d+)(\.0+)?$`)
	// callableValues are the "Do not call" cells that permit a call. Any other
	// value blocks the number, because a wrong block is the smaller harm.
	callableValues = []string{"", "0", "0.0", "0.00", "false", "f", "no", "n", "-", "n/a", "na", "none", "null", "off", "unchecked"}
)

// rowBuilder turns records into rows.
type rowBuilder struct {
	region        string
	columnCount   int
	columnsByRole map[Role][]Column
	phoneColumns  []phoneColumn
}

func buildRows(table table, columns []Column, region string) []Row {
	builder := rowBuilder{region, len(columns), map[Role][]Column{}, findPhoneColumns(columns)}
	for _, column := range columns {
		if builder.columnsByRole[column.Role] == nil {
			builder.columnsByRole[column.Role] = selectColumns(columns, column.Role)
		}
	}

	rows := make([]Row, len(table.records))
	isAdded := map[phone.Number]bool{}
	for index, record := range table.records {
		row := builder.buildRow(record)
		if row.SkipReason == "" && isAdded[row.Phone] {
			row.SkipReason = DuplicateInFile
		} else if row.SkipReason == "" {
			isAdded[row.Phone] = true
		}
		rows[index] = row
	}
	return rows
}

func (b rowBuilder) buildRow(record record) Row {
	name := b.readName(record)
	row := Row{
		RowNumber: record.rowNumber,
		Name:      plaintext.Truncate(name, maxNameLength),
		Company:   plaintext.Truncate(b.readLine(record, RoleCompany), maxCompanyLength),
		Email:     b.readEmail(record),
		Notes:     plaintext.Truncate(strings.Join(b.readValues(record, RoleNotes), "\n"), maxNotesLength),
	}
	b.readPhones(record, &row)

	switch {
	// An unquoted separator shifts every later cell into the wrong column.
	case len(record.cells) > b.columnCount && slices.ContainsFunc(record.cells[b.columnCount:], hasValue):
		row.SkipReason = ExtraCells
	case name == "":
		row.SkipReason = MissingName
	case utf8.RuneCountInString(name) > maxNameLength:
		row.SkipReason = NameTooLong
	case row.PhoneText == "":
		row.SkipReason = MissingPhone
	case row.Phone.E164 == "" && hasLostDigits(row.PhoneText):
		row.SkipReason = PhoneLostDigits
	case row.Phone.E164 == "":
		row.SkipReason = InvalidPhone
	}
	return row
}

// readValues returns the non-empty cells of role, in order of preference.
func (b rowBuilder) readValues(record record, role Role) []string {
	var values []string
	for _, column := range b.columnsByRole[role] {
		if value := cleanCell(record.getCell(column.index)); value != "" {
			values = append(values, value)
		}
	}
	return values
}

func (b rowBuilder) readLine(record record, role Role) string {
	return cleanLine(cmp.Or(b.readValues(record, role)...))
}

func (b rowBuilder) readName(record record) string {
	if fullName := b.readLine(record, RoleName); fullName != "" {
		return fullName
	}
	return cleanLine(b.readLine(record, RoleFirstName) + " " + b.readLine(record, RoleMiddleName) + " " +
		b.readLine(record, RoleLastName))
}

// readEmail returns the row's first valid address.
func (b rowBuilder) readEmail(record record) string {
	for _, cell := range b.readValues(record, RoleEmail) {
		for _, value := range valueSeparatorPattern.Split(cell, -1) {
			if email, isValid := model.NormalizeEmail(value); isValid && len(email) <= maxEmailLength {
				return email
			}
		}
	}
	return ""
}

// readPhones sets Phone, PhoneText and BlockedNumbers of row.
func (b rowBuilder) readPhones(record record, row *Row) {
	isBlocked := slices.ContainsFunc(b.readValues(record, RoleDoNotCall), func(value string) bool {
		return !slices.Contains(callableValues, strings.ToLower(value))
	})
	for _, column := range b.phoneColumns {
		if row.Phone.E164 != "" && !isBlocked {
			return // Parsing is slow, and only a block needs the other numbers.
		}
		cell := column.readCell(record)
		row.PhoneText = cmp.Or(row.PhoneText, plaintext.Truncate(cleanLine(cell), maxNameLength))
		for _, number := range parsePhoneCell(cell, b.region) {
			if number.Extension == "" && column.rank != rankMobilePhone {
				number.Extension = b.readExtension(record)
			}
			if len(number.Extension) <= maxExtensionLength {
				row.Phone = cmp.Or(row.Phone, number)
			}
			if isBlocked {
				row.BlockedNumbers = append(row.BlockedNumbers, number.E164)
			}
		}
	}
}

func (b rowBuilder) readExtension(record record) string {
	if match := extensionPattern.FindStringSubmatch(b.readLine(record, RoleExtension)); match != nil {
		return match[1]
	}
	return ""
}
