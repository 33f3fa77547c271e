// Package coach answers questions about calls and grades practice responses.
package coach

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/provider"
	"ringside/server/internal/ratelimit"
)

// Service answers questions about calls and grades practice responses.
type Service struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Limiter  *ratelimit.Limiter
	Analyst  provider.Analyst
	Settings Settings
}
