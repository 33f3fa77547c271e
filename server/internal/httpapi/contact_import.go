package httpapi

import (
	"context"
	"io"
	"mime/multipart"
	"net/http"
	"slices"

	"ringside/server/internal/apperror"
	"ringside/server/internal/contacts"
	"ringside/server/internal/contacts/csvimport"
	"ringside/server/internal/openapi"
)

const maxListedAddedRowCount = 100

// ImportContacts previews or imports a CSV file.
func (h *Handler) ImportContacts(
	ctx context.Context, request openapi.ImportContactsRequestObject,
) (openapi.ImportContactsResponseObject, error) {
	content, err := readImportFile(request.Body)
	if err != nil {
		return nil, err
	}
	options := csvimport.Options{
		Region: request.Params.Region,
		Roles: convertSlice(getValueOrZero(request.Params.ColumnRoles),
			func(role openapi.ImportColumnRole) csvimport.Role { return csvimport.Role(role) }),
	}
	runImport := h.Contacts.ImportContacts
	if request.Params.IsPreview {
		runImport = h.Contacts.PreviewImport
	}
	result, err := runImport(ctx, getUserID(ctx), content, options)
	if err != nil {
		return nil, err
	}
	return openapi.ImportContacts200JSONResponse(convertImportResult(result)), nil
}

// readImportFile reads the first part only, so that other parts cannot exceed the limit.
func readImportFile(form *multipart.Reader) ([]byte, error) {
	part, err := form.NextPart()
	if err != nil || part.FormName() != "file" {
		return nil, apperror.NewInvalidInput("file", "must be the first part of the form")
	}
	content, err := io.ReadAll(http.MaxBytesReader(nil, part, csvimport.MaxFileBytes))
	if err != nil {
		return nil, describeRequestError(err)
	}
	return content, nil
}

func convertImportResult(result contacts.ImportResult) openapi.ContactImportResult {
	convertRow := func(row csvimport.Row) openapi.ImportRow {
		_, isBlocked := slices.BinarySearch(result.BlockedNumbers, row.Phone.E164)
		return openapi.ImportRow{
			Row:        row.RowNumber,
			Name:       row.Name,
			Company:    omitZero(row.Company),
			Phone:      describeImportedPhone(row),
			DoNotCall:  isBlocked,
			SkipReason: omitZero(openapi.ImportSkipReason(row.SkipReason)),
		}
	}
	return openapi.ContactImportResult{
		Columns: convertSlice(result.Columns, func(column csvimport.Column) openapi.ImportColumn {
			return openapi.ImportColumn{Header: column.Header, Sample: column.Sample, Role: openapi.ImportColumnRole(column.Role)}
		}),
		Problem:      omitZero(openapi.ImportProblem(result.Problem)),
		AddedCount:   len(result.AddedRows),
		SkippedCount: len(result.SkippedRows),
		BlockedCount: len(result.BlockedNumbers),
		AddedRows:    convertSlice(result.AddedRows[:min(len(result.AddedRows), maxListedAddedRowCount)], convertRow),
		SkippedRows:  convertSlice(result.SkippedRows, convertRow),
	}
}

// describeImportedPhone returns the number that the import stores, or the cell
// as written when it holds none.
func describeImportedPhone(row csvimport.Row) string {
	switch {
	case row.Phone.E164 == "":
		return row.PhoneText
	case row.Phone.Extension == "":
		return row.Phone.E164
	default:
		return row.Phone.E164 + " ext. " + row.Phone.Extension
	}
}
