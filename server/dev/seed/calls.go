package seed

import (
	"context"
	"database/sql"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"ringside/server/dev/softphone"
	"ringside/server/internal/calls"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const isProcessingFinishedQuery = `SELECT NOT EXISTS (
	SELECT FROM call_leases UNION ALL SELECT FROM call_tasks UNION ALL SELECT FROM disc_recomputations
)`

// The fake ends a call at once and reports the script's duration, so ended_at gains it.
const backdateCallStatement = `
	WITH shift AS (
		SELECT started_at - CAST(@start AS timestamptz) AS age FROM calls WHERE id = @id
	), backdated AS (
		UPDATE calls SET
			started_at = started_at - age,
			ringing_at = ringing_at - age,
			answered_at = answered_at - age,
			notice_requested_at = notice_requested_at - age,
			notice_played_at = notice_played_at - age,
			ended_at = ended_at - age + make_interval(secs => duration_sec)
		FROM shift WHERE id = @id RETURNING id, ended_at
	)
	UPDATE analyses SET created_at = ended_at FROM backdated WHERE call_id = backdated.id`

func (s *seeder) createCallHistory(ctx context.Context, accounts []account) error {
	plans := make([][]plannedCall, len(accounts))
	group, groupContext := errgroup.WithContext(ctx)
	for index, caller := range accounts {
		plans[index] = planCalls(caller.member, uint64(index), s.now)
		group.Go(func() error {
			for _, call := range plans[index] {
				if err := s.placeCall(groupContext, caller, call); err != nil {
					return err
				}
			}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return err
	}
	if err := s.waitUntil(ctx, isProcessingFinishedQuery); err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	for _, call := range slices.Concat(plans...) {
		if err := db.Exec(backdateCallStatement, sql.Named("id", call.id), sql.Named("start", call.startedAt)).Error; err != nil {
			return err
		}
	}
	// The backdated calls must not count towards today's limits.
	if err := db.Exec("DELETE FROM daily_call_usages").Error; err != nil {
		return err
	}
	return s.deleteExpiredRecordings(ctx)
}

// placeCall returns once the call has ended, and does not wait for its processing.
func (s *seeder) placeCall(ctx context.Context, caller account, call plannedCall) error {
	offerSDP, err := softphone.GetDetachedOffer()
	if err != nil {
		return err
	}
	phoneE164 := caller.formatNumber(call.prospectIndex)
	s.callProvider.SetScript(phoneE164, call.script)
	_, err = s.services.Calls.StartCall(ctx, caller.userID, calls.StartInput{
		ID: call.id, PhoneE164: phoneE164, ContactID: caller.contactIDs[call.prospectIndex], OfferSDP: offerSDP,
	})
	if err != nil {
		return err
	}
	err = s.waitUntil(ctx, "SELECT recording_state = ? OR status <> ? FROM calls WHERE id = ?",
		model.RecordingOn, model.StatusActive, call.id)
	if err != nil {
		return err
	}
	if call.script.Audio == nil && len(call.script.Segments) > 0 {
		if err := s.markRecordingExpired(ctx, call.id); err != nil {
			return err
		}
	}
	if err := s.services.Calls.SetOutcome(ctx, caller.userID, call.id, call.outcome); err != nil {
		return err
	}
	return s.services.Calls.HangUpCall(ctx, caller.userID, call.id)
}

// markRecordingExpired keeps the pipeline from building a playback file of
// silence, which would take 1 MB a minute.
func (s *seeder) markRecordingExpired(ctx context.Context, callID uuid.UUID) error {
	return s.db.WithContext(ctx).Model(&model.Call{ID: callID}).Update("recording_expired_at", s.now).Error
}

func (s *seeder) deleteExpiredRecordings(ctx context.Context) error {
	var expiredCalls []model.Call
	if err := s.db.WithContext(ctx).Find(&expiredCalls, "recording_expired_at IS NOT NULL").Error; err != nil {
		return err
	}
	for _, call := range expiredCalls {
		if err := s.store.DeleteObjects(ctx, provider.BuildCallPrefix(call.OwnerID, call.ID)); err != nil {
			return err
		}
	}
	return nil
}
