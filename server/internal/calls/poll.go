package calls

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"

	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
)

func (s *Service) pollCall(ctx context.Context, live *liveCall) {
	if err := s.pollCalls(ctx, []*liveCall{live}); err != nil {
		slog.WarnContext(ctx, "call not polled", "error", err)
	}
}

// pollCalls makes the provider follow what is committed: a hang-up, a discard, a
// deletion or a failure, from whichever instance.
func (s *Service) pollCalls(ctx context.Context, liveCalls []*liveCall) error {
	// The row of a call that is not dialled yet may not have committed.
	dialled := map[uuid.UUID]*liveCall{}
	for _, live := range liveCalls {
		if _, isDialled := live.getProviderCallID(); isDialled {
			dialled[live.id] = live
		}
	}
	if len(dialled) == 0 {
		return nil
	}
	var calls []model.Call
	if err := s.DB.WithContext(ctx).Find(&calls, "id IN ?", listCallIDs(liveCalls)).Error; err != nil {
		return err
	}
	var errs []error
	for _, call := range calls {
		if live, isDialled := dialled[call.ID]; isDialled {
			errs = append(errs, s.followCall(ctx, live, call))
			delete(dialled, call.ID)
		}
	}
	for _, deleted := range dialled {
		s.discardProviderRecording(deleted)
		s.hangUpProviderCall(deleted, model.EndHangup)
	}
	return errors.Join(errs...)
}

func (s *Service) followCall(ctx context.Context, live *liveCall, call model.Call) error {
	if call.IsRecordingForbidden() {
		s.discardProviderRecording(live)
	}
	if !call.IsActive() {
		s.followEndedCall(live, call)
		return nil
	}
	if limit := call.GetTimeLimitAt(); limit != nil && s.Clock.Now().After(*limit) {
		s.hangUpProviderCall(live, model.EndTimeLimit)
	}
	// The report of the notice may be among the events that an outage has delayed.
	if !s.isNoticeOverdue(&call) || live.isNoticeReported.Load() {
		return nil
	}
	return s.changeCall(ctx, live.ownerID, live.id, func(change *lifecycle.Change) error {
		if s.isNoticeOverdue(change.Call) {
			failWithoutNotice(change.Call, s.Clock.Now())
		}
		return nil
	})
}

// followEndedCall leaves the call to orphan recovery when the provider never
// confirms the hang-up.
func (s *Service) followEndedCall(live *liveCall, call model.Call) {
	s.hangUpProviderCall(live, *cmp.Or(call.EndReason, new(model.EndHangup)))
	live.hangUpSeenAt.CompareAndSwap(nil, new(time.Now()))
	if !live.hasEnded.Load() && time.Since(*live.hangUpSeenAt.Load()) > s.Settings.LatePartTimeout {
		live.abandon()
	}
}

func (s *Service) isNoticeOverdue(call *model.Call) bool {
	return isNoticeOwed(call) && !call.IsRecordingForbidden() &&
		s.Clock.Since(*call.NoticeRequestedAt) > s.Settings.NoticeTimeout
}
