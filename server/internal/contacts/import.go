package contacts

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/apperror"
	"ringside/server/internal/contacts/csvimport"
	"ringside/server/internal/model"
	"ringside/server/internal/phone"
)

// importBatchSize keeps an INSERT below PostgreSQL's 65,535 parameters.
const importBatchSize = 1000

// ImportResult says what an import adds, skips and blocks.
type ImportResult struct {
	Columns     []csvimport.Column
	Problem     csvimport.Problem
	AddedRows   []csvimport.Row
	SkippedRows []csvimport.Row
	// BlockedNumbers holds the distinct numbers that the file marks "Do not call", sorted.
	BlockedNumbers []string
}

// PreviewImport returns what ImportContacts would do, and stores nothing.
func (s *Service) PreviewImport(
	ctx context.Context, userID uuid.UUID, content []byte, options csvimport.Options,
) (ImportResult, error) {
	file, err := parseImport(content, options)
	if err != nil {
		return ImportResult{}, err
	}
	return planImport(s.DB.WithContext(ctx), userID, file)
}

// ImportContacts adds the new contacts of a CSV file and blocks its "Do not call"
// numbers, all or nothing. It changes no existing contact and clears no block. A
// result with a Problem has stored nothing.
func (s *Service) ImportContacts(
	ctx context.Context, userID uuid.UUID, content []byte, options csvimport.Options,
) (result ImportResult, err error) {
	file, err := parseImport(content, options)
	if err != nil {
		return result, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Two imports of one user would deadlock on the numbers that they share.
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "import "+userID.String()).Error; err != nil {
			return err
		}
		if result, err = planImport(tx, userID, file); err != nil {
			return err
		}
		return s.storeImport(tx, userID, result)
	})
	if err != nil {
		return ImportResult{}, err
	}
	s.publishChange(userID)
	return result, nil
}

func parseImport(content []byte, options csvimport.Options) (csvimport.File, error) {
	if !phone.IsKnownRegion(options.Region) {
		return csvimport.File{}, apperror.NewInvalidInput("region", "must be an ISO region with a numbering plan")
	}
	return csvimport.ParseFile(content, options)
}

func planImport(db *gorm.DB, userID uuid.UUID, file csvimport.File) (ImportResult, error) {
	var existingNumbers []phone.Number
	err := db.Model(&model.Contact{}).Select("phone_e164 AS e164, coalesce(extension, '') AS extension").
		Where("owner_id = ?", userID).Scan(&existingNumbers).Error
	if err != nil {
		return ImportResult{}, err
	}
	isExisting := make(map[phone.Number]bool, len(existingNumbers))
	for _, number := range existingNumbers {
		isExisting[number] = true
	}

	result := ImportResult{Columns: file.Columns, Problem: file.Problem}
	for _, row := range file.Rows {
		if row.SkipReason == "" && isExisting[row.Phone] {
			row.SkipReason = csvimport.AlreadyExists
		}
		if row.SkipReason == "" {
			result.AddedRows = append(result.AddedRows, row)
		} else {
			result.SkippedRows = append(result.SkippedRows, row)
		}
		result.BlockedNumbers = append(result.BlockedNumbers, row.BlockedNumbers...)
	}
	slices.Sort(result.BlockedNumbers)
	result.BlockedNumbers = slices.Compact(result.BlockedNumbers)
	return result, nil
}

func (s *Service) storeImport(tx *gorm.DB, userID uuid.UUID, result ImportResult) error {
	now := s.Clock.Now()
	contacts := make([]model.Contact, len(result.AddedRows))
	for index, row := range result.AddedRows {
		contacts[index] = model.Contact{
			ID:        uuid.New(),
			OwnerID:   userID,
			Name:      row.Name,
			Company:   trimOptionalText(&row.Company),
			PhoneE164: row.Phone.E164,
			Extension: trimOptionalText(&row.Phone.Extension),
			Email:     trimOptionalText(&row.Email),
			Notes:     trimOptionalText(&row.Notes),
			CreatedAt: now,
			UpdatedAt: now,
		}
	}
	blockedNumbers := make([]model.BlockedNumber, len(result.BlockedNumbers))
	for index, phoneE164 := range result.BlockedNumbers {
		blockedNumbers[index] = model.BlockedNumber{OwnerID: userID, PhoneE164: phoneE164, CreatedAt: now}
	}

	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(contacts, importBatchSize).Error; err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(blockedNumbers, importBatchSize).Error
}
