package privacy

import (
	"context"
	_ "embed"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
)

// A two-hour call is about 200 KB of JSON, and a contact at most 20 KB.
const (
	callBatchSize    = 25
	contactBatchSize = 500
)

var (
	//go:embed queries/profile.sql
	profileQuery string
	//go:embed queries/contacts.sql
	contactsQuery string
	//go:embed queries/calls.sql
	callsQuery string
)

// exportRow is one element of an exported array, with its sort key.
type exportRow struct {
	ID       uuid.UUID
	SortTime time.Time
	Document string
}

// WriteExport writes the user's profile, contacts and calls to output as one JSON
// object. It holds one batch in memory, and no connection while it writes, so a
// slow download does not occupy the pool.
func (s *Service) WriteExport(ctx context.Context, userID uuid.UUID, output io.Writer) error {
	var profile string
	if err := s.DB.WithContext(ctx).Raw(profileQuery, userID).Take(&profile).Error; err != nil {
		return fmt.Errorf("export profile: %w", err)
	}
	exportedAt := s.Clock.Now().UTC().Format(time.RFC3339)
	if _, err := fmt.Fprintf(output, "{\"exportedAt\": %q,\n\"profile\": %s,\n\"contacts\": [", exportedAt, profile); err != nil {
		return err
	}
	if err := s.writeRows(ctx, userID, contactsQuery, contactBatchSize, output); err != nil {
		return fmt.Errorf("export contacts: %w", err)
	}
	if _, err := io.WriteString(output, "],\n\"calls\": ["); err != nil {
		return err
	}
	if err := s.writeRows(ctx, userID, callsQuery, callBatchSize, output); err != nil {
		return fmt.Errorf("export calls: %w", err)
	}
	_, err := io.WriteString(output, "]}\n")
	return err
}

// writeRows writes the documents of query, separated by commas, one to a line.
func (s *Service) writeRows(ctx context.Context, userID uuid.UUID, query string, batchSize int, output io.Writer) error {
	var lastRow exportRow
	separator := "\n"
	for {
		var rows []exportRow
		err := s.DB.WithContext(ctx).Raw(query, userID, lastRow.SortTime, lastRow.ID, batchSize).Scan(&rows).Error
		if err != nil {
			return err
		}
		for _, row := range rows {
			if _, err := io.WriteString(output, separator+row.Document); err != nil {
				return err
			}
			lastRow, separator = row, ",\n"
		}
		if len(rows) < batchSize {
			return nil
		}
	}
}
