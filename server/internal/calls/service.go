// Package calls places, controls, lists and deletes calls.
package calls

import (
	"context"
	"sync"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/provider"
	"ringside/server/internal/realtime"
)

// Service places, controls, lists and deletes calls. Its instance carries the
// calls that it dialled for as long as Run runs.
type Service struct {
	DB        *gorm.DB
	Redis     redis.UniversalClient
	Clock     clockwork.Clock
	Jobs      *jobs.Client
	Events    *realtime.Hub
	Lifecycle *lifecycle.Manager
	Provider  provider.CallProvider
	Store     provider.ObjectStore
	Settings  Settings
	// InstanceID is unique to this process.
	InstanceID uuid.UUID
	// Namespace prefixes the Redis channels.
	Namespace string
	// AudioSecret signs audio addresses.
	AudioSecret []byte

	liveCalls      liveCallRegistry
	pendingReplies sync.Map
	leaseRenewals  renewalHistory
}

// Run renews this instance's leases and serves the commands of other instances
// until ctx ends. Call Drain before that.
func (s *Service) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { s.receiveCommands(ctx) })
	s.superviseLiveCalls(ctx)
	for _, live := range s.liveCalls.listCalls() {
		live.abandon()
		group.Go(func() { <-live.done })
	}
	group.Wait()
}
