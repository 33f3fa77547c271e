// Package contacts manages a user's contacts and blocked numbers.
package contacts

import (
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/realtime"
)

// Service manages a user's contacts and blocked numbers.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Events *realtime.Hub
}

func (s *Service) publishChange(userID uuid.UUID) {
	s.Events.Publish(realtime.Event{Type: realtime.ContactsUpdated}, userID)
}
