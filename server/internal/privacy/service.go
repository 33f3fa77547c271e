// Package privacy exports and erases a user's data.
package privacy

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/realtime"
)

// Service exports and erases a user's data.
type Service struct {
	DB     *gorm.DB
	Clock  clockwork.Clock
	Jobs   *jobs.Client
	Events *realtime.Hub
}
