// Package accounts reads and updates a user's profile.
package accounts

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/realtime"
)

// Service reads and updates a user's profile.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Events *realtime.Hub
}
