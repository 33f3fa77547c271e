// Package contacts runs the production CSV parser on a file.
package contacts

import (
	"context"
	"fmt"
	"os"

	"ringside/server/internal/contacts/csvimport"
)

// Contact is a contact that the file would add. Company is null when absent.
type Contact struct {
	Name      string  `json:"name"`
	Company   *string `json:"company"`
	PhoneE164 string  `json:"phoneE164"`
}

var problemDescriptions = map[csvimport.Problem]string{
	csvimport.NoNameColumn:         "no header names a name column, such as Name or First Name",
	csvimport.NoPhoneColumn:        "no header names a phone column, such as Phone or Mobile",
	csvimport.AmbiguousNameColumn:  "several columns could hold the name; rename or remove all but one",
	csvimport.AmbiguousPhoneColumn: "several phone columns have the same header; rename or remove all but one",
}

// Evaluate parses the file at path in region US. It lists skipped rows on
// standard error, and fails when the app would ask the user to choose columns.
func Evaluate(_ context.Context, path string) ([]Contact, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, err
	}
	file, err := csvimport.ParseFile(content, csvimport.Options{Region: "US"})
	if err != nil {
		return nil, err
	}
	if file.Problem != "" {
		headers := make([]string, len(file.Columns))
		for index, column := range file.Columns {
			headers[index] = column.Header
		}
		return nil, fmt.Errorf("%s: %s (headers: %q)", file.Problem, problemDescriptions[file.Problem], headers)
	}

	contacts := []Contact{}
	for _, row := range file.Rows {
		if row.SkipReason != "" {
			fmt.Fprintf(os.Stderr, "skipped row %d: %s (name %q, phone %q)\n", row.RowNumber, row.SkipReason, row.Name, row.PhoneText)
			continue
		}
		contact := Contact{Name: row.Name, PhoneE164: row.Phone.E164}
		if row.Company != "" {
			contact.Company = &row.Company
		}
		contacts = append(contacts, contact)
	}
	return contacts, nil
}
