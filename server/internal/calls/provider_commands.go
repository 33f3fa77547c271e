package calls

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const providerTimeout = 5 * time.Second

func (s *Service) hangUpProviderCall(live *liveCall, reason model.EndReason) {
	if !live.hasEnded.Load() {
		callProvider(live, "hang up", func(ctx context.Context, providerCallID string) error {
			return s.Provider.HangUpCall(ctx, providerCallID, reason)
		})
	}
}

func (s *Service) discardProviderRecording(live *liveCall) {
	if !live.isDiscarded.Load() && callProvider(live, "discard", s.Provider.DiscardRecording) {
		live.isDiscarded.Store(true)
	}
}

// callProvider reports whether the command took effect. The next poll repeats
// one that did not.
func callProvider(live *liveCall, commandName string, send func(context.Context, string) error) bool {
	providerCallID, isDialled := live.getProviderCallID()
	if !isDialled {
		return false
	}
	ctx, cancel := context.WithTimeout(context.WithoutCancel(live.ctx), providerTimeout)
	defer cancel()
	if err := send(ctx, providerCallID); err != nil && !errors.Is(err, provider.ErrCallNotFound) {
		slog.WarnContext(ctx, "provider command failed", "command", commandName, "error", err)
		return false
	}
	return true
}
