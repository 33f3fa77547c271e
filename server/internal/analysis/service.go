// Package analysis transcribes and analyses recorded calls.
package analysis

import (
	"context"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/provider"
	"ringside/server/internal/ratelimit"
)

// Service transcribes and analyses recorded calls.
type Service struct {
	DB          *gorm.DB
	Clock       clockwork.Clock
	Lifecycle   *lifecycle.Manager
	Limiter     *ratelimit.Limiter
	Transcriber provider.Transcriber
	Analyst     provider.Analyst
	Store       provider.ObjectStore
	Settings    Settings
}

// RetryAnalysis starts a new series of attempts on a failed call, and
// transcribes only the parts that lack a transcript. It returns
// AnalysisNotRetryable for any other call.
func (s *Service) RetryAnalysis(ctx context.Context, userID, callID uuid.UUID) error {
	if err := s.Limiter.CountModelRequest(ctx, userID); err != nil {
		return err
	}
	return s.Lifecycle.ChangeCall(ctx, userID, callID, func(change *lifecycle.Change) error {
		parts, err := lifecycle.ListParts(change.Tx, callID)
		if err != nil {
			return err
		}
		if !change.Call.CanRetryAnalysis(parts) {
			return apperror.New(apperror.AnalysisNotRetryable, "the call has no failed analysis to retry")
		}
		return change.StartTranscribing()
	})
}

// EnqueueStalledTasks is the sweep for the tasks of this package.
func (s *Service) EnqueueStalledTasks(ctx context.Context) error {
	return s.Lifecycle.EnqueueStalledTasks(ctx)
}
