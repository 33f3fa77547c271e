// Package analysis transcribes and analyses recorded calls.
package analysis

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/provider"
	"ringside/server/internal/ratelimit"
	"ringside/server/internal/realtime"
)

// Service transcribes and analyses recorded calls.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Jobs        *jobs.Client
	Events      *realtime.Hub
	Limiter     *ratelimit.Limiter
	Transcriber provider.Transcriber
	Analyst     provider.Analyst
	Store       provider.ObjectStore
	Settings    Settings
}
