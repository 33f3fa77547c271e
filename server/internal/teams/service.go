// Package teams manages teams, invites and shared insights.
package teams

import (
	"github.com/google/uuid"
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

// publishChange also reports the user as changed, because it holds the team and role.
func (s *Service) publishChange(userIDs ...uuid.UUID) {
	s.Events.Publish(realtime.Event{Type: realtime.UserUpdated}, userIDs...)
	s.Events.Publish(realtime.Event{Type: realtime.TeamUpdated}, userIDs...)
}
