package calls

import (
	"context"
	"log/slog"
	"time"

	"ringside/server/internal/model"
)

// finalEventsTimeout is how long a call that the shutdown ended may take to
// upload its last part.
const finalEventsTimeout = 15 * time.Second

// Drain refuses new calls and waits for the live ones to finish. It hangs up
// those that outlast Settings.DrainTimeout.
func (s *Service) Drain(ctx context.Context) {
	s.liveCalls.startDraining()
	remaining := s.liveCalls.listCalls()
	slog.InfoContext(ctx, "draining", "live_call_count", len(remaining))
	waitForCalls(ctx, remaining, s.Settings.DrainTimeout)

	remaining = s.liveCalls.listCalls()
	for _, live := range remaining {
		s.hangUpProviderCall(live, model.EndConnectionLost)
	}
	waitForCalls(ctx, remaining, finalEventsTimeout)
}

func waitForCalls(ctx context.Context, calls []*liveCall, timeout time.Duration) {
	ctx, cancel := context.WithTimeout(ctx, timeout)
	defer cancel()
	for _, live := range calls {
		select {
		case <-live.done:
		case <-ctx.Done():
		}
	}
}
