package privacy

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/jobs"
	"ringside/server/internal/model"
	"ringside/server/internal/realtime"
)

// RequestDeletion revokes every sign-in, blocks new ones and starts the erasure.
func (s *Service) RequestDeletion(ctx context.Context, userID uuid.UUID) error {
	request := model.DeletionRequest{
		ID: uuid.New(), UserID: userID, Status: model.DeletionRequested, RequestedAt: s.Clock.Now(),
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		update := tx.Model(&model.User{ID: userID}).Where("NOT is_disabled").Update("is_disabled", true)
		if update.Error != nil || update.RowsAffected == 0 {
			return update.Error
		}
		for _, credential := range []any{&model.AuthSession{}, &model.EmailCode{}} {
			if err := tx.Delete(credential, "user_id = ?", userID).Error; err != nil {
				return err
			}
		}
		return tx.Create(&request).Error
	})
	if err != nil {
		return fmt.Errorf("record deletion request: %w", err)
	}
	// An open WebSocket checks its sign-in before each event, so this closes it.
	s.Events.Publish(realtime.Event{Type: realtime.UserUpdated}, userID)
	s.Jobs.Enqueue(ctx, jobs.Task{Type: jobs.EraseUser, Payload: jobs.Payload{SubjectID: request.ID}})
	return nil
}

// PendingDeletion is a deletion request that is not done.
type PendingDeletion struct {
	ID     uuid.UUID
	UserID uuid.UUID
	// HasUserRow is false once only the storage purge remains.
	HasUserRow bool
}

// ListPendingDeletions returns the unfinished requests, oldest first. With
// requestIDs, it returns only those among them.
func (s *Service) ListPendingDeletions(ctx context.Context, requestIDs ...uuid.UUID) ([]PendingDeletion, error) {
	query := s.DB.WithContext(ctx).Model(&model.DeletionRequest{}).
		Select("id, user_id, EXISTS (SELECT FROM users WHERE users.id = user_id) AS has_user_row").
		Where("status = ?", model.DeletionRequested).Order("requested_at")
	if len(requestIDs) > 0 {
		query = query.Where("id IN ?", requestIDs)
	}
	var deletions []PendingDeletion
	err := query.Scan(&deletions).Error
	return deletions, err
}

// DeleteUser removes the user's row and, by cascade, every row that it owns.
func (s *Service) DeleteUser(ctx context.Context, deletion PendingDeletion) error {
	return s.DB.WithContext(ctx).Delete(&model.User{ID: deletion.UserID}).Error
}

// CompleteDeletion removes the user's waiting tasks and marks the request as
// done. Call it after the storage purge, whose task it would otherwise remove.
func (s *Service) CompleteDeletion(ctx context.Context, deletion PendingDeletion) error {
	err := s.Jobs.DeleteTasks(func(payload jobs.Payload) bool { return payload.UserID == deletion.UserID })
	if err != nil {
		return fmt.Errorf("delete tasks: %w", err)
	}
	return s.DB.WithContext(ctx).Model(&model.DeletionRequest{ID: deletion.ID}).
		Updates(model.DeletionRequest{Status: model.DeletionDone, CompletedAt: new(s.Clock.Now())}).Error
}
