// Package teams manages teams, invites and shared insights.
package teams

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/provider"
	"ringside/server/internal/ratelimit"
	"ringside/server/internal/realtime"
)

// Service manages teams, invites and shared insights.
type Service struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Jobs    *jobs.Client
	Events  *realtime.Hub
	Limiter *ratelimit.Limiter
	Mailer  provider.Mailer
}
