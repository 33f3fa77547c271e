package contacts

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"ringside/server/internal/database"
	"ringside/server/internal/model"
	"ringside/server/internal/phone"
)

// BlockNumber marks a number "Do not call" for the user. It is idempotent.
func (s *Service) BlockNumber(ctx context.Context, userID uuid.UUID, phoneE164 string) error {
	if err := phone.ValidateE164(phoneE164); err != nil {
		return err
	}
	blocked := model.BlockedNumber{OwnerID: userID, PhoneE164: phoneE164, CreatedAt: s.Clock.Now()}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&blocked).Error; err != nil {
		return err
	}
	s.publishChange(userID)
	return nil
}

// UnblockNumber clears "Do not call". It is idempotent.
func (s *Service) UnblockNumber(ctx context.Context, userID uuid.UUID, phoneE164 string) error {
	err := s.DB.WithContext(ctx).Delete(&model.BlockedNumber{}, "owner_id = ? AND phone_e164 = ?", userID, phoneE164).Error
	if err != nil {
		return err
	}
	s.publishChange(userID)
	return nil
}

// ListBlockedNumbers returns a page of the user's blocked numbers, in order.
func (s *Service) ListBlockedNumbers(
	ctx context.Context, userID uuid.UUID, page database.PageRequest,
) (database.Page[model.BlockedNumber], error) {
	query := s.DB.WithContext(ctx).Where("owner_id = ?", userID).Order("phone_e164")
	if page.Cursor != "" {
		lastNumber, err := database.DecodeCursor[string](page.Cursor)
		if err != nil {
			return database.Page[model.BlockedNumber]{}, err
		}
		query = query.Where("phone_e164 > ?", lastNumber)
	}
	return database.FindPage(query, page.Limit, func(blocked model.BlockedNumber) string { return blocked.PhoneE164 })
}
