// Package disc keeps the DISC profile of each contact, and assembles the
// pre-call brief.
package disc

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/realtime"
)

// Service keeps the DISC profile of each contact.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Jobs    *jobs.Client
	Events  *realtime.Hub
	Analyst provider.Analyst
}

// ProfileStatus is a contact's profile, which is nil until a call supports one.
type ProfileStatus struct {
	Profile    *model.DiscProfile
	IsUpdating bool
}

// GetProfile returns gorm.ErrRecordNotFound unless userID owns the contact. It
// starts a new series of attempts when the last one failed long enough ago.
func (s *Service) GetProfile(ctx context.Context, userID, contactID uuid.UUID) (ProfileStatus, error) {
	db := s.DB.WithContext(ctx)
	if err := checkContactOwner(db, userID, contactID); err != nil {
		return ProfileStatus{}, err
	}
	if err := restartFailedRecomputation(db, contactID); err != nil {
		return ProfileStatus{}, err
	}
	// Read before the profile, so that a commit in between cannot yield neither.
	var dueCount int64
	err := db.Model(&model.DiscRecomputation{}).Where("contact_id = ? AND failed_at IS NULL", contactID).
		Count(&dueCount).Error
	if err != nil {
		return ProfileStatus{}, err
	}
	profile, err := findProfile(db, contactID)
	return ProfileStatus{Profile: profile, IsUpdating: dueCount > 0}, err
}

func checkContactOwner(db *gorm.DB, userID, contactID uuid.UUID) error {
	return db.Select("id").Take(&model.Contact{}, "id = ? AND owner_id = ?", contactID, userID).Error
}

// findProfile returns nil for a contact without a profile.
func findProfile(db *gorm.DB, contactID uuid.UUID) (*model.DiscProfile, error) {
	var profile model.DiscProfile
	result := db.Find(&profile, "contact_id = ?", contactID)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	return &profile, nil
}

// selectCountedCalls is the query for a contact's counted calls, newest first.
func selectCountedCalls(db *gorm.DB, contactID uuid.UUID) *gorm.DB {
	return db.Model(&model.Call{}).Where("contact_id = ? AND is_counted", contactID).
		Order("started_at DESC, id DESC").Limit(maxCallCount)
}
