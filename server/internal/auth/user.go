package auth

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/model"
	"ringside/server/internal/realtime"
)

func (s *Service) findUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := s.DB.WithContext(ctx).Take(&user, "id = ? AND NOT is_disabled", userID).Error
	return user, err
}

// lockUnchangedUser returns gorm.ErrRecordNotFound if user has been disabled or
// given another password since it was read, so that a request in flight cannot
// outlive a revocation.
func lockUnchangedUser(tx *gorm.DB, user model.User) error {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Take(&model.User{}, "id = ? AND password_hash = ? AND NOT is_disabled", user.ID, user.PasswordHash).Error
}

// publishUserUpdate also closes the WebSockets of revoked sign-ins, because each
// one checks its session before it delivers an event.
func (s *Service) publishUserUpdate(userID uuid.UUID) {
	s.Events.Publish(realtime.Event{Type: realtime.UserUpdated}, userID)
}
