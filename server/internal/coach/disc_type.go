package coach

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/model"
)

// findDiscType returns the primary type of a contact of the user, or "".
func findDiscType(db *gorm.DB, userID, contactID uuid.UUID) (model.DiscType, error) {
	var profile model.DiscProfile
	err := db.Select("primary_type").Joins("JOIN contacts ON contacts.id = contact_id").
		Where("contact_id = ? AND owner_id = ?", contactID, userID).Find(&profile).Error
	return profile.PrimaryType, err
}
