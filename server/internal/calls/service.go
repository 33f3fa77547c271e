// Package calls places, controls, lists and deletes calls.
package calls

import (
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/provider"
	"ringside/server/internal/realtime"
)

// Service places, controls, lists and deletes calls.
type Service struct {
	DB       *gorm.DB
	Clock    clockwork.Clock
	Jobs     *jobs.Client
	Events   *realtime.Hub
	Provider provider.CallProvider
	Store    provider.ObjectStore
	Settings Settings
}
