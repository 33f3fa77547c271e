package calls

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/realtime"
)

// SetOutcome sets the call's outcome. Nil clears it.
func (s *Service) SetOutcome(ctx context.Context, userID, callID uuid.UUID, outcome *model.Outcome) error {
	return s.Lifecycle.ChangeCall(ctx, userID, callID, func(change *lifecycle.Change) error {
		change.Call.Outcome = outcome
		return nil
	})
}

// SetContact links the call to one of the user's contacts. Nil unlinks it.
func (s *Service) SetContact(ctx context.Context, userID, callID uuid.UUID, contactID *uuid.UUID) error {
	return s.Lifecycle.ChangeCall(ctx, userID, callID, func(change *lifecycle.Change) error {
		change.Call.ContactID = contactID
		return checkContactOwner(change.Tx, userID, contactID)
	})
}

// UpdateFollowUp stores an edit that started from baseText. It returns
// FollowUpConflict when the stored text is neither baseText nor text, so a
// repeated request succeeds and a concurrent edit is never overwritten.
func (s *Service) UpdateFollowUp(ctx context.Context, userID, callID uuid.UUID, text, baseText string) error {
	return s.editAnalysis(ctx, userID, callID, func(analysis *model.Analysis) error {
		stored := *cmp.Or(analysis.FollowUpEdited, &analysis.FollowUpDraft)
		if stored != baseText && stored != text {
			return apperror.New(apperror.FollowUpConflict, "the follow-up has changed since baseText was read")
		}
		analysis.FollowUpEdited = &text
		return nil
	})
}

// UpdateNextStep ticks or unticks the next step at stepIndex.
func (s *Service) UpdateNextStep(ctx context.Context, userID, callID uuid.UUID, stepIndex int, isCompleted bool) error {
	return s.editAnalysis(ctx, userID, callID, func(analysis *model.Analysis) error {
		if stepIndex >= len(analysis.NextSteps) {
			return apperror.New(apperror.NotFound, "the call has no next step at stepIndex %d", stepIndex)
		}
		step := &analysis.NextSteps[stepIndex]
		if isCompleted {
			step.CompletedAt = cmp.Or(step.CompletedAt, new(s.Clock.Now()))
		} else {
			step.CompletedAt = nil
		}
		return nil
	})
}

func (s *Service) editAnalysis(ctx context.Context, userID, callID uuid.UUID, edit func(*model.Analysis) error) error {
	var call model.Call
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if call, err = takeCall(tx.Clauses(lockForUpdate), userID, callID); err != nil {
			return err
		}
		var analysis model.Analysis
		if err := tx.Take(&analysis, "call_id = ?", callID).Error; err != nil {
			return err
		}
		if err := edit(&analysis); err != nil {
			return err
		}
		return tx.Select("follow_up_edited", "next_steps").Updates(&analysis).Error
	})
	if err == nil {
		s.Events.Publish(realtime.Event{Type: realtime.CallUpdated, CallID: &callID, ContactID: call.ContactID}, userID)
	}
	return err
}
