package lifecycle

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/model"
	"ringside/server/internal/telemetry"
)

const commitTimeout = 30 * time.Second

// Commit stores the outcome of a task.
type Commit func(*Change) error

// Handler does one type of task.
type Handler struct {
	Type jobs.Type
	// Timeout limits one attempt.
	Timeout time.Duration
	// Work runs outside any transaction. The Commit that it returns runs only if
	// the call still exists and the task has not been canceled meanwhile.
	Work func(ctx context.Context, call model.Call) (Commit, error)
	// GiveUp runs when the last attempt has failed.
	GiveUp Commit
}

// CommitNothing is the Commit of a task that has nothing to store.
func CommitNothing(*Change) error { return nil }

// attempt is one claimed run of a task.
type attempt struct {
	Handler
	manager *Manager
	payload jobs.Payload
	id      uuid.UUID
}

// RunTask counts an attempt, makes it, and stores its result or schedules the
// retry. It does nothing for a duplicate or outdated payload.
func (m *Manager) RunTask(ctx context.Context, payload jobs.Payload, handler Handler) error {
	ctx = telemetry.AddLogAttribute(ctx, "call_id", payload.SubjectID.String())
	current := attempt{Handler: handler, manager: m, payload: payload, id: uuid.New()}
	claim := current.selectTask(m.DB.WithContext(ctx)).
		Where("attempt_id IS NULL AND attempt_count = ?", payload.Attempt-1).
		Updates(map[string]any{"attempt_id": current.id, "attempt_count": payload.Attempt, "due_at": AddToNow(m.StallTimeout)})
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}
	if current.isPastLastAttempt() {
		return current.finishTask(ctx, handler.GiveUp)
	}
	commit, err := current.runWork(ctx)
	if err == nil {
		err = current.finishTask(ctx, commit)
	}
	if err != nil {
		return errors.Join(fmt.Errorf("attempt %d: %w", payload.Attempt, err), current.retryOrGiveUp(ctx))
	}
	return nil
}

// isPastLastAttempt is true when the last attempt died with its instance.
func (a attempt) isPastLastAttempt() bool {
	if a.payload.Attempt == 1 {
		return false
	}
	_, hadRetry := a.manager.Jobs.GetRetryDelay(a.payload.Attempt - 1)
	return !hadRetry
}

func (a attempt) selectTask(db *gorm.DB) *gorm.DB {
	return db.Model(&callTask{}).
		Where("call_id = ? AND type = ? AND part_index = ?", a.payload.SubjectID, a.Type.Name, a.payload.Index)
}

func (a attempt) selectClaimedTask(db *gorm.DB) *gorm.DB {
	return a.selectTask(db).Where("attempt_id = ?", a.id)
}

func (a attempt) runWork(ctx context.Context) (Commit, error) {
	ctx, cancel := context.WithTimeout(ctx, a.Timeout)
	defer cancel()
	go a.renewClaim(ctx, cancel)

	var call model.Call
	if err := a.manager.DB.WithContext(ctx).Take(&call, "id = ?", a.payload.SubjectID).Error; err != nil {
		return nil, err
	}
	return a.Work(ctx, call)
}

// renewClaim keeps the sweep away from a slow attempt, and cancels the work
// when the task is gone, as it is after the call's deletion.
func (a attempt) renewClaim(ctx context.Context, cancelWork context.CancelFunc) {
	ticker := time.NewTicker(a.manager.StallTimeout / 5)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			renewal := a.selectClaimedTask(a.manager.DB.WithContext(ctx)).Update("due_at", AddToNow(a.manager.StallTimeout))
			if renewal.Error == nil && renewal.RowsAffected == 0 {
				cancelWork()
			}
		}
	}
}

func (a attempt) finishTask(ctx context.Context, commit Commit) error {
	return a.changeCall(ctx, func(change *Change) error {
		deletion := a.selectClaimedTask(change.Tx).Delete(&callTask{})
		if deletion.Error != nil || deletion.RowsAffected == 0 {
			return deletion.Error
		}
		return commit(change)
	})
}

// retryOrGiveUp reads the count again, because a new series may have begun
// during the attempt.
func (a attempt) retryOrGiveUp(ctx context.Context) error {
	return a.changeCall(ctx, func(change *Change) error {
		var task callTask
		if err := a.selectClaimedTask(change.Tx).Take(&task).Error; err != nil {
			return err
		}
		delay, hasRetry := a.manager.Jobs.GetRetryDelay(task.AttemptCount)
		if !hasRetry {
			if err := a.selectTask(change.Tx).Delete(&callTask{}).Error; err != nil {
				return err
			}
			return a.GiveUp(change)
		}
		change.EnqueueAfterCommit(task.buildNextAttempt(a.Type, delay))
		return a.selectTask(change.Tx).
			Updates(map[string]any{"attempt_id": nil, "due_at": AddToNow(delay + a.manager.StallTimeout)}).Error
	})
}

// changeCall outlives a shutdown of the worker, and takes a missing call or
// task as the end of the task.
func (a attempt) changeCall(ctx context.Context, apply Commit) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), commitTimeout)
	defer cancel()
	err := a.manager.ChangeCall(ctx, a.payload.UserID, a.payload.SubjectID, apply)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return err
}
