package contacts

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/apperror"
	"ringside/server/internal/database"
	"ringside/server/internal/model"
	"ringside/server/internal/phone"
)

// Fields holds what a user can set on a contact. Blank optional text is dropped.
type Fields struct {
	Name      string
	Company   *string
	PhoneE164 string
	Extension *string
	Email     *string
	Notes     *string
}

// CreateContact stores a contact under an ID that the app generated. A repeated
// request returns the stored contact. It returns DuplicateContact when another
// contact has the number and extension.
func (s *Service) CreateContact(ctx context.Context, userID, contactID uuid.UUID, fields Fields) (Entry, error) {
	if contactID == uuid.Nil {
		return Entry{}, apperror.NewInvalidInput("id", "must not be the nil UUID")
	}
	contact, err := s.buildContact(userID, contactID, fields)
	if err != nil {
		return Entry{}, err
	}
	contact.CreatedAt = contact.UpdatedAt
	result := s.DB.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(new(contact))
	if result.Error != nil {
		return Entry{}, result.Error
	}
	entry, err := s.GetContact(ctx, userID, contactID)
	if err != nil && result.RowsAffected == 0 {
		return Entry{}, s.describeDuplicate(ctx, contact)
	}
	s.publishChange(userID)
	return entry, err
}

// UpdateContact replaces the fields of one of the user's contacts.
func (s *Service) UpdateContact(ctx context.Context, userID, contactID uuid.UUID, fields Fields) (Entry, error) {
	contact, err := s.buildContact(userID, contactID, fields)
	if err != nil {
		return Entry{}, err
	}
	err = s.DB.WithContext(ctx).Model(&model.Contact{}).Where("id = ? AND owner_id = ?", contactID, userID).
		Select("name", "company", "phone_e164", "extension", "email", "notes", "updated_at").Updates(contact).Error
	if database.IsConstraintViolation(err, "contacts_owner_number_key") {
		return Entry{}, s.describeDuplicate(ctx, contact)
	}
	if err != nil {
		return Entry{}, err
	}
	s.publishChange(userID)
	return s.GetContact(ctx, userID, contactID)
}

// DeleteContact removes a contact and its DISC profile. Its calls stay, unlinked,
// and so does a block on its number.
func (s *Service) DeleteContact(ctx context.Context, userID, contactID uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A change of a call locks the call and then its contact. The same order avoids a deadlock.
		err := tx.Exec("SELECT FROM calls WHERE contact_id = ? AND owner_id = ? ORDER BY id FOR NO KEY UPDATE", contactID, userID).Error
		if err != nil {
			return err
		}
		result := tx.Delete(&model.Contact{}, "id = ? AND owner_id = ?", contactID, userID)
		return apperror.RequireAffectedRow(result)
	})
	if err == nil {
		s.publishChange(userID)
	}
	return err
}

func (s *Service) buildContact(userID, contactID uuid.UUID, fields Fields) (model.Contact, error) {
	contact := model.Contact{
		ID:        contactID,
		OwnerID:   userID,
		Name:      strings.TrimSpace(fields.Name),
		Company:   trimOptionalText(fields.Company),
		PhoneE164: fields.PhoneE164,
		Extension: fields.Extension,
		Email:     trimOptionalText(fields.Email),
		Notes:     trimOptionalText(fields.Notes),
		UpdatedAt: s.Clock.Now(),
	}
	if contact.Name == "" {
		return contact, apperror.NewInvalidInput("name", "must not be blank")
	}
	if contact.Email != nil {
		if _, isValid := model.NormalizeEmail(*contact.Email); !isValid {
			return contact, apperror.NewInvalidInput("email", "must be an email address")
		}
	}
	return contact, phone.ValidateE164(contact.PhoneE164)
}

func trimOptionalText(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// describeDuplicate returns the error that names the contact with the same number.
func (s *Service) describeDuplicate(ctx context.Context, contact model.Contact) error {
	var existing model.Contact
	err := s.DB.WithContext(ctx).Take(&existing, "owner_id = ? AND phone_e164 = ? AND extension IS NOT DISTINCT FROM ?",
		contact.OwnerID, contact.PhoneE164, contact.Extension).Error
	if err != nil {
		return err
	}
	return &apperror.Error{
		Code: apperror.DuplicateContact, Field: "phoneE164", ResourceID: &existing.ID,
		Message: "another contact has this number and extension",
	}
}
