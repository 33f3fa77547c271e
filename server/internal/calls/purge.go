package calls

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const (
	purgeTimeout   = 5 * time.Minute
	sweepBatchSize = 200
)

// storagePurge is a prefix whose objects must go. It stays until a deletion has
// succeeded that began after every upload to the prefix must have ended.
type storagePurge struct {
	ID      uuid.UUID `gorm:"default:gen_random_uuid()"`
	OwnerID uuid.UUID
	Prefix  string
}

func (p storagePurge) buildTask() jobs.Task {
	return jobs.Task{Type: jobs.PurgeStorage, Payload: jobs.Payload{UserID: p.OwnerID, SubjectID: p.ID}}
}

// recordPurge returns the task to enqueue after tx has committed.
func recordPurge(tx *gorm.DB, ownerID uuid.UUID, prefix string) (jobs.Task, error) {
	purge := storagePurge{OwnerID: ownerID, Prefix: prefix}
	err := tx.Create(&purge).Error
	return purge.buildTask(), err
}

func purgeRecording(change *lifecycle.Change) error {
	call := change.Call
	task, err := recordPurge(change.Tx, call.OwnerID, provider.BuildCallPrefix(call.OwnerID, call.ID))
	change.EnqueueAfterCommit(task)
	return err
}

func (s *Service) purgePrefix(ctx context.Context, ownerID uuid.UUID, prefix string) error {
	task, err := recordPurge(s.DB.WithContext(ctx), ownerID, prefix)
	if err == nil {
		s.Jobs.Enqueue(ctx, task)
	}
	return err
}

// PurgeStorage makes one attempt at a purge. EnqueueDuePurges starts the next.
func (s *Service) PurgeStorage(ctx context.Context, payload jobs.Payload) error {
	ctx, cancel := context.WithTimeout(ctx, purgeTimeout)
	defer cancel()
	db := s.DB.WithContext(ctx)
	var purge struct {
		Prefix  string
		IsFinal bool
	}
	result := db.Raw("SELECT prefix, created_at <= ? AS is_final FROM storage_purges WHERE id = ?",
		lifecycle.AddToNow(-s.Settings.PurgeRepeatDelay), payload.SubjectID).Scan(&purge)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if err := s.Store.DeleteObjects(ctx, purge.Prefix); err != nil {
		return fmt.Errorf("delete objects: %w", err)
	}
	if purge.IsFinal {
		return db.Delete(&storagePurge{}, "id = ?", payload.SubjectID).Error
	}
	return db.Exec("UPDATE storage_purges SET due_at = created_at + make_interval(secs => ?) WHERE id = ?",
		s.Settings.PurgeRepeatDelay.Seconds(), payload.SubjectID).Error
}

// EnqueueDuePurges is the sweep that retries and repeats purges.
func (s *Service) EnqueueDuePurges(ctx context.Context) error {
	var purges []storagePurge
	err := s.DB.WithContext(ctx).Raw(`
		UPDATE storage_purges SET due_at = ?
		WHERE id IN (SELECT id FROM storage_purges WHERE due_at <= now() ORDER BY due_at LIMIT ? FOR UPDATE SKIP LOCKED)
		RETURNING *`, lifecycle.AddToNow(s.Settings.PurgeRetryDelay), sweepBatchSize).Scan(&purges).Error
	for _, purge := range purges {
		s.Jobs.Enqueue(ctx, purge.buildTask())
	}
	return err
}

// HasPendingPurge reports whether the store may still receive or hold objects
// of the user's deleted calls.
func (s *Service) HasPendingPurge(ctx context.Context, userID uuid.UUID) (bool, error) {
	var isPending bool
	err := s.DB.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM storage_purges WHERE owner_id = ?) OR EXISTS (SELECT FROM call_leases WHERE owner_id = ?)`,
		userID, userID).Scan(&isPending).Error
	return isPending, err
}

// ExpireRecordings purges the audio of calls older than
// Settings.RecordingRetention. Transcripts and analyses stay.
func (s *Service) ExpireRecordings(ctx context.Context) error {
	if s.Settings.RecordingRetention == 0 {
		return nil
	}
	var calls []model.Call
	err := s.DB.WithContext(ctx).Select("id, owner_id").Order("ended_at").Limit(sweepBatchSize).
		Where("part_count > 0 AND recording_expired_at IS NULL AND status <> ?", model.StatusProcessing).
		Find(&calls, "ended_at < ?", s.Clock.Now().Add(-s.Settings.RecordingRetention)).Error
	if err != nil {
		return err
	}
	for _, call := range calls {
		err := s.Lifecycle.ChangeCall(ctx, call.OwnerID, call.ID, s.expireRecording)
		if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
	}
	return nil
}

func (s *Service) expireRecording(change *lifecycle.Change) error {
	change.Call.AudioPath, change.Call.RecordingExpiredAt = nil, new(s.Clock.Now())
	if err := change.CancelTask(jobs.BuildPlayback); err != nil {
		return err
	}
	return purgeRecording(change)
}
