package disc

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/realtime"
)

const (
	// maxCallCount is how many of a contact's latest calls a profile or brief reads.
	maxCallCount   = 20
	sweepBatchSize = 100
)

// RecomputeDueProfiles runs the retries, and the recomputations whose task was
// lost. It reads only the rows that are due, however many calls there are.
func (s *Service) RecomputeDueProfiles(ctx context.Context) error {
	var contactIDs []uuid.UUID
	err := selectDueRecomputations(s.DB.WithContext(ctx)).Model(&model.DiscRecomputation{}).
		Order("due_at").Limit(sweepBatchSize).Pluck("contact_id", &contactIDs).Error
	for _, contactID := range contactIDs {
		err = errors.Join(err, s.RecomputeProfile(ctx, contactID))
	}
	return err
}

// RecomputeProfile makes one attempt, if one is due. It discards its result
// when the contact's calls change meanwhile, since that makes a new one due.
func (s *Service) RecomputeProfile(ctx context.Context, contactID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	attempt, isDue, err := claimAttempt(db, contactID)
	if err != nil || !isDue {
		return err
	}
	if err := s.runAttempt(ctx, attempt); err != nil {
		if delay, hasRetry := s.Jobs.GetRetryDelay(attempt.AttemptCount); hasRetry {
			return errors.Join(err, scheduleRetry(db, attempt, delay))
		}
		return errors.Join(err, failRecomputation(db, attempt), s.publishUpdate(ctx, contactID))
	}
	return s.publishUpdate(ctx, contactID)
}

func (s *Service) runAttempt(ctx context.Context, attempt model.DiscRecomputation) error {
	if attempt.AttemptCount > 1 {
		if _, isAllowed := s.Jobs.GetRetryDelay(attempt.AttemptCount - 1); !isAllowed {
			return errors.New("the lease of the last attempt expired")
		}
	}
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	profile, err := s.computeProfile(ctx, attempt.ContactID)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return storeProfile(tx, attempt, profile) })
}

// computeProfile returns nil for a contact without a counted call.
func (s *Service) computeProfile(ctx context.Context, contactID uuid.UUID) (*model.DiscProfile, error) {
	db := s.DB.WithContext(ctx)
	var callIDs []uuid.UUID
	if err := selectCountedCalls(db, contactID).Pluck("id", &callIDs).Error; err != nil || len(callIDs) == 0 {
		return nil, err
	}
	transcripts, err := loadTranscripts(db, callIDs)
	if err != nil {
		return nil, err
	}
	estimate, err := s.Analyst.BuildDiscProfile(ctx, provider.DiscRequest{Transcripts: transcripts})
	if err != nil {
		return nil, err
	}
	profile, err := buildProfile(estimate, callIDs)
	if err != nil {
		return nil, err
	}
	profile.ContactID, profile.UpdatedAt = contactID, s.Clock.Now()
	return &profile, nil
}

func loadTranscripts(db *gorm.DB, callIDs []uuid.UUID) ([][]model.Segment, error) {
	var segments []model.TranscriptSegment
	if err := db.Where("call_id IN ?", callIDs).Order("start_ms").Find(&segments).Error; err != nil {
		return nil, err
	}
	segmentsByCall := map[uuid.UUID][]model.Segment{}
	for _, segment := range segments {
		segmentsByCall[segment.CallID] = append(segmentsByCall[segment.CallID], segment.Segment)
	}
	transcripts := make([][]model.Segment, len(callIDs))
	for index, callID := range callIDs {
		transcripts[index] = segmentsByCall[callID]
	}
	return transcripts, nil
}

// storeProfile takes the recomputation's row lock, which a transaction that
// changes one of the contact's calls also takes, so the two cannot interleave.
func storeProfile(tx *gorm.DB, attempt model.DiscRecomputation, profile *model.DiscProfile) error {
	// The contact is locked first, as its deletion does, to avoid a deadlock.
	if err := tx.Exec("SELECT FROM contacts WHERE id = ? FOR KEY SHARE", attempt.ContactID).Error; err != nil {
		return err
	}
	result := selectAttempt(tx, attempt).Delete(&model.DiscRecomputation{})
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if profile == nil {
		return tx.Delete(&model.DiscProfile{}, "contact_id = ?", attempt.ContactID).Error
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(profile).Error
}

func (s *Service) publishUpdate(ctx context.Context, contactID uuid.UUID) error {
	var contact model.Contact
	result := s.DB.WithContext(ctx).Select("owner_id").Find(&contact, "id = ?", contactID)
	if result.RowsAffected > 0 {
		s.Events.Publish(realtime.Event{Type: realtime.DiscUpdated, ContactID: &contactID}, contact.OwnerID)
	}
	return result.Error
}
