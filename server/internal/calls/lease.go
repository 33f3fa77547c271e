package calls

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/lifecycle"
	"ringside/server/internal/provider"
)

// callLease says which instance carries a call.
type callLease struct {
	CallID     uuid.UUID `gorm:"primaryKey"`
	OwnerID    uuid.UUID
	InstanceID uuid.UUID
	RenewedAt  time.Time `gorm:"->"`
	// AnswerSDP serves a repeated start request.
	AnswerSDP *string
	// Dialog lets another instance hang up; see provider.CallEvent.
	Dialog []byte
}

func selectLease(db *gorm.DB, callID uuid.UUID) *gorm.DB {
	return db.Model(&callLease{}).Where("call_id = ?", callID)
}

// releaseLease closes a call whose end is stored and from which no more parts
// can come. It is idempotent.
func (s *Service) releaseLease(ctx context.Context, ownerID, callID uuid.UUID) error {
	err := s.changeCall(ctx, ownerID, callID, func(change *lifecycle.Change) error {
		if change.Call.HasRecording() {
			return storeMissingPartsAsLost(change)
		}
		if change.Call.AnsweredAt == nil {
			return nil
		}
		// An upload can have finished after an earlier purge.
		if err := change.DeleteTranscript(); err != nil {
			return err
		}
		return purgeRecording(change)
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = s.purgePrefix(ctx, ownerID, provider.BuildCallPrefix(ownerID, callID))
	}
	if err != nil {
		return err
	}
	return s.deleteLease(ctx, callID)
}

func (s *Service) deleteLease(ctx context.Context, callID uuid.UUID) error {
	return selectLease(s.DB.WithContext(ctx), callID).Delete(&callLease{}).Error
}

// superviseLiveCalls renews the leases and polls the calls until ctx ends.
func (s *Service) superviseLiveCalls(ctx context.Context) {
	ticker := time.NewTicker(s.Settings.PollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		}
		roundContext, cancel := context.WithTimeout(ctx, writeTimeout)
		liveCalls := s.liveCalls.listCalls()
		err := s.renewLeases(roundContext, liveCalls)
		if err == nil {
			err = s.pollCalls(roundContext, liveCalls)
		}
		cancel()
		if err != nil && ctx.Err() == nil {
			slog.WarnContext(ctx, "live calls not supervised", "error", err)
		}
	}
}

// renewLeases also runs without calls, as the probe behind leaseRenewals.
func (s *Service) renewLeases(ctx context.Context, liveCalls []*liveCall) error {
	err := s.DB.WithContext(ctx).
		Exec("UPDATE call_leases SET renewed_at = now() WHERE call_id IN ?", listCallIDs(liveCalls)).Error
	s.leaseRenewals.recordRenewal(err == nil, s.Settings.LeaseDuration/2)
	return err
}

func listCallIDs(liveCalls []*liveCall) []uuid.UUID {
	callIDs := make([]uuid.UUID, len(liveCalls))
	for index, live := range liveCalls {
		callIDs[index] = live.id
	}
	return callIDs
}

// renewalHistory knows for how long this instance has reached the database
// without interruption.
type renewalHistory struct {
	mutex   sync.Mutex
	firstAt time.Time
	lastAt  time.Time
}

func (h *renewalHistory) recordRenewal(hasSucceeded bool, maxInterval time.Duration) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	now := time.Now()
	if !hasSucceeded || now.Sub(h.lastAt) > maxInterval {
		h.firstAt = now
	}
	h.lastAt = now
}

// hasBeenSteadyFor reports whether renewals have succeeded for duration up to now.
func (h *renewalHistory) hasBeenSteadyFor(duration time.Duration) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.lastAt.Sub(h.firstAt) >= duration && time.Since(h.lastAt) <= duration/2
}
