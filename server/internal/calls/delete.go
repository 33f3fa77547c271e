package calls

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/apperror"
	"ringside/server/internal/jobs"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/realtime"
)

// DeleteCall hangs up the call if it is active, and removes it with everything
// derived from it. Other features' rows go by their ON DELETE constraints.
func (s *Service) DeleteCall(ctx context.Context, userID, callID uuid.UUID) error {
	var call model.Call
	var purgeTask jobs.Task
	var insightReaderIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if insightReaderIDs, err = listInsightReaderIDs(tx, userID, callID); err != nil {
			return err
		}
		deletion := tx.Clauses(clause.Returning{}).Delete(&call, "id = ? AND owner_id = ?", callID, userID)
		if err := apperror.RequireAffectedRow(deletion); err != nil {
			return err
		}
		if call.IsActive() {
			hangUp(&call, s.Clock.Now())
			if err := lifecycle.AddUsage(tx, call, lifecycle.Usage{DurationSec: call.DurationSec}); err != nil {
				return err
			}
		}
		purgeTask, err = recordPurge(tx, userID, provider.BuildCallPrefix(userID, callID))
		return err
	})
	if err != nil {
		return err
	}
	s.requestPoll(ctx, callID)
	s.Jobs.Enqueue(ctx, purgeTask)
	s.Lifecycle.EnqueueProfileUpdate(ctx, call)
	s.Events.Publish(realtime.Event{Type: realtime.CallDeleted, CallID: &callID, ContactID: call.ContactID}, userID)
	if len(insightReaderIDs) > 0 {
		s.Events.Publish(realtime.Event{Type: realtime.TeamUpdated}, insightReaderIDs...)
	}
	return nil
}

// listInsightReaderIDs returns the users whose team feed holds an insight from the call.
func listInsightReaderIDs(tx *gorm.DB, authorID, callID uuid.UUID) (userIDs []uuid.UUID, err error) {
	err = tx.Model(&model.User{}).
		Where("team_id IN (SELECT team_id FROM shared_insights WHERE call_id = ? AND author_id = ?)", callID, authorID).
		Pluck("id", &userIDs).Error
	return userIDs, err
}

// DeleteUserCalls removes all of a user's calls and purges all of the user's
// objects. The instance that carries a live call hangs up at its next poll.
func (s *Service) DeleteUserCalls(ctx context.Context, userID uuid.UUID) error {
	var purgeTask jobs.Task
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Delete(&model.Call{}, "owner_id = ?", userID).Error; err != nil {
			return err
		}
		purgeTask, err = recordPurge(tx, userID, provider.BuildUserPrefix(userID))
		return err
	})
	if err == nil {
		s.Jobs.Enqueue(ctx, purgeTask)
	}
	return err
}
