package calls

import (
	"context"
	"errors"
	"io"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"ringside/server/internal/lifecycle"
	"ringside/server/internal/media"
	"ringside/server/internal/media/wav"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/telemetry"
)

const (
	recoveryTimeout = 10 * time.Second
	// partBytesPerMs is the data rate of a two-channel part.
	partBytesPerMs = 2 * wav.BytesPerSample * media.SampleRate / 1000
)

// RecoverOrphanedCalls hangs up and processes the calls of instances that died.
// After a database outage every lease looks expired, so it first gives the other
// instances a whole lease duration to renew theirs.
func (s *Service) RecoverOrphanedCalls(ctx context.Context) error {
	for s.leaseRenewals.hasBeenSteadyFor(s.Settings.LeaseDuration) {
		var lease callLease
		claim := s.DB.WithContext(ctx).Raw(`
			WITH expired AS (
				SELECT * FROM call_leases WHERE renewed_at < ? ORDER BY renewed_at LIMIT 1 FOR UPDATE SKIP LOCKED)
			UPDATE call_leases SET renewed_at = now() FROM expired WHERE call_leases.call_id = expired.call_id
			RETURNING expired.*`, lifecycle.AddToNow(-s.Settings.LeaseDuration)).Scan(&lease)
		if claim.Error != nil || claim.RowsAffected == 0 {
			return claim.Error
		}
		if err := s.recoverCall(telemetry.AddLogAttribute(ctx, "call_id", lease.CallID.String()), lease); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) recoverCall(ctx context.Context, lease callLease) error {
	slog.WarnContext(ctx, "recovering an orphaned call")
	s.hangUpDialog(ctx, lease.Dialog)
	parts, err := lifecycle.ListParts(s.DB.WithContext(ctx), lease.CallID)
	if err != nil {
		return err
	}
	var next provider.RecordedPart
	if len(parts) > 0 {
		last := parts[len(parts)-1]
		next = provider.RecordedPart{Index: last.PartIndex + 1, StartMs: last.EndMs}
	}
	unreported := s.findUploadedParts(ctx, provider.BuildCallPrefix(lease.OwnerID, lease.CallID), next)

	err = s.changeCall(ctx, lease.OwnerID, lease.CallID, func(change *lifecycle.Change) error {
		end := provider.CallEvent{Type: provider.EventEnded, End: provider.CallEnd{Reason: model.EndConnectionLost}}
		if !change.Call.HasRecording() {
			applyEvent(change.Call, timedEvent{end, lease.RenewedAt})
			// A database outage can have hidden the answer of a call that was recorded.
			return purgeRecording(change)
		}
		for _, part := range unreported {
			if err := storePart(change, part); err != nil {
				return err
			}
		}
		// The part that was in progress counts, and becomes a gap.
		end.End.PartCount = next.Index + len(unreported) + 1
		applyEvent(change.Call, timedEvent{end, lease.RenewedAt})
		return nil
	})
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return err
	}
	return s.releaseLease(ctx, lease.OwnerID, lease.CallID)
}

// hangUpDialog only logs a failure: the far end may have hung up already, and an
// unreachable trunk must not keep the call from being processed.
func (s *Service) hangUpDialog(ctx context.Context, dialog []byte) {
	if len(dialog) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(ctx, providerTimeout)
	defer cancel()
	if err := s.Provider.HangUpDialog(ctx, dialog); err != nil {
		slog.WarnContext(ctx, "dialog not hung up", "error", err)
	}
}

// findUploadedParts returns the parts from next on that reached the store while
// their events did not reach the database.
func (s *Service) findUploadedParts(ctx context.Context, prefix string, next provider.RecordedPart) []provider.RecordedPart {
	ctx, cancel := context.WithTimeout(ctx, recoveryTimeout)
	defer cancel()
	var parts []provider.RecordedPart
	for {
		size, err := s.getObjectSize(ctx, provider.BuildPartPath(prefix, next.Index))
		if err != nil {
			if !errors.Is(err, provider.ErrObjectNotFound) {
				slog.WarnContext(ctx, "store not searched for parts", "error", err)
			}
			return parts
		}
		next.DurationMs = int(size-wav.HeaderSize) / partBytesPerMs
		parts = append(parts, next)
		next = provider.RecordedPart{Index: next.Index + 1, StartMs: next.StartMs + next.DurationMs}
	}
}

func (s *Service) getObjectSize(ctx context.Context, path string) (int64, error) {
	object, err := s.Store.OpenObject(ctx, path)
	if err != nil {
		return 0, err
	}
	defer object.Close()
	return object.Seek(0, io.SeekEnd)
}
