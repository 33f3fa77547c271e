// Package simulated holds a speech server and a language model server without a
// model, for benchmarks and tests of the production adapters.
package simulated

import (
	"context"
	"sync/atomic"
	"time"
)

// slots is the capacity of a simulated server.
type slots struct {
	// IsCharging makes the server take the time that a real one would. Otherwise
	// it answers at once.
	IsCharging atomic.Bool
	occupied   chan struct{}
}

// chargeTime waits for a free slot and holds it for duration.
func (s *slots) chargeTime(ctx context.Context, duration time.Duration) {
	if !s.IsCharging.Load() {
		return
	}
	s.occupied <- struct{}{}
	defer func() { <-s.occupied }()
	select {
	case <-time.After(duration):
	case <-ctx.Done():
	}
}
