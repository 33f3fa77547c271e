// Package contacts manages a user's contacts and blocked numbers.
package contacts

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/realtime"
)

// Service manages a user's contacts and blocked numbers.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Jobs   *jobs.Client
	Events *realtime.Hub
}
