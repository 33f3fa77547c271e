// Package auth signs users in and checks their tokens.
package auth

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/provider"
	"ringside/server/internal/ratelimit"
	"ringside/server/internal/realtime"
)

// Service signs users in and checks their tokens.
type Service struct {
	DB         *gorm.DB
	Clock      clockwork.Clock
	Jobs       *jobs.Client
	Events     *realtime.Hub
	Limiter    *ratelimit.Limiter
	Mailer     provider.Mailer
	Identities provider.IdentityVerifier
	Settings   Settings
}
