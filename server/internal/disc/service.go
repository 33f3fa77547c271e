// Package disc keeps the DISC profile of each contact.
package disc

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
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
