package coach

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/database"
	"ringside/server/internal/model"
)

// ListThreads returns the user's threads without messages, most recently used first.
func (s *Service) ListThreads(
	ctx context.Context, userID uuid.UUID, request database.PageRequest,
) (database.Page[model.CoachThread], error) {
	query := s.DB.WithContext(ctx).Where("owner_id = ?", userID)
	return database.FindNewestFirst(query, request, "updated_at", "id", func(thread model.CoachThread) database.TimePosition {
		return database.TimePosition{Time: thread.UpdatedAt, ID: thread.ID}
	})
}

// GetThread returns one of the user's threads with its messages, oldest first.
func (s *Service) GetThread(ctx context.Context, userID, threadID uuid.UUID) (model.CoachThread, error) {
	var thread model.CoachThread
	err := s.DB.WithContext(ctx).
		Preload("Messages", func(db *gorm.DB) *gorm.DB { return db.Order("sequence_number") }).
		Preload("Messages.Citations", resolveCitations).
		Take(&thread, "id = ? AND owner_id = ?", threadID, userID).Error
	return thread, err
}

func resolveCitations(db *gorm.DB) *gorm.DB {
	return db.Select(`coach_citations.*, segments.call_id, segments.start_ms, segments.speaker, segments.text AS quote,
			contacts.name AS contact_name, calls.phone_e164, calls.started_at AS call_started_at`).
		Joins("JOIN transcript_segments AS segments ON segments.id = segment_id").
		Joins("JOIN calls ON calls.id = segments.call_id").
		Joins("LEFT JOIN contacts ON contacts.id = calls.contact_id").
		Order("position")
}

// DeleteThread deletes one of the user's threads.
func (s *Service) DeleteThread(ctx context.Context, userID, threadID uuid.UUID) error {
	result := s.DB.WithContext(ctx).Delete(&model.CoachThread{}, "id = ? AND owner_id = ?", threadID, userID)
	return apperror.RequireAffectedRow(result)
}
