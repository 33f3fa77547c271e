package worker

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"ringside/server/internal/jobs"
	"ringside/server/internal/privacy"
)

func (w *Worker) registerAccountTasks() {
	w.registerTask(jobs.SendEmailCode, func(ctx context.Context, payload jobs.Payload) error {
		return w.Auth.SendCodeMail(ctx, payload.SubjectID)
	})
	w.registerTask(jobs.EraseUser, func(ctx context.Context, payload jobs.Payload) error {
		return w.advanceDeletions(ctx, payload.SubjectID)
	})
	w.registerSweep("email_codes", w.Auth.SweepCodes)
	w.registerSweep("expired_sessions", w.Auth.DeleteExpiredSessions)
	w.registerSweep("deletion_requests", func(ctx context.Context) error { return w.advanceDeletions(ctx) })
}

// advanceDeletions continues the given deletion requests, or all pending ones.
func (w *Worker) advanceDeletions(ctx context.Context, requestIDs ...uuid.UUID) error {
	deletions, err := w.Privacy.ListPendingDeletions(ctx, requestIDs...)
	for _, deletion := range deletions {
		err = errors.Join(err, w.eraseUser(ctx, deletion))
	}
	return err
}

// eraseUser is idempotent. It leaves the request pending until the last storage
// purge has run, which the sweep then notices.
func (w *Worker) eraseUser(ctx context.Context, deletion privacy.PendingDeletion) error {
	if deletion.HasUserRow {
		if err := w.Calls.DeleteUserCalls(ctx, deletion.UserID); err != nil {
			return fmt.Errorf("delete calls: %w", err)
		}
		if err := w.Teams.RemoveUser(ctx, deletion.UserID); err != nil {
			return fmt.Errorf("remove user from team: %w", err)
		}
		if err := w.Privacy.DeleteUser(ctx, deletion); err != nil {
			return fmt.Errorf("delete user: %w", err)
		}
	}
	isPurgePending, err := w.Calls.HasPendingPurge(ctx, deletion.UserID)
	if err != nil || isPurgePending {
		return err
	}
	return w.Privacy.CompleteDeletion(ctx, deletion)
}
