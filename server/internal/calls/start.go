package calls

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/apperror"
	"ringside/server/internal/database"
	"ringside/server/internal/lifecycle"
	"ringside/server/internal/model"
	"ringside/server/internal/phone"
	"ringside/server/internal/provider"
	"ringside/server/internal/realtime"
	"ringside/server/internal/telemetry"
)

const (
	dialTimeout        = 10 * time.Second
	answerPollInterval = 50 * time.Millisecond
)

var (
	lockForUpdate   = clause.Locking{Strength: "NO KEY UPDATE"}
	lockForKeyShare = clause.Locking{Strength: "KEY SHARE"}

	errInvalidOffer = apperror.NewInvalidInput("offerSdp", "must be a WebRTC offer of one PCMU audio stream")
)

// StartInput describes a call to place.
type StartInput struct {
	ID        uuid.UUID
	PhoneE164 string
	Extension *string
	ContactID *uuid.UUID
	OfferSDP  string
}

// StartCall dials a number and returns the WebRTC answer, or nil when the call
// is already over. A repeated input.ID dials nothing and returns the first answer.
func (s *Service) StartCall(ctx context.Context, userID uuid.UUID, input StartInput) (answerSDP *string, err error) {
	if err := phone.ValidateE164(input.PhoneE164); err != nil {
		return nil, err
	}
	// A client that disconnects must not leave the call stored and not dialled.
	ctx = telemetry.AddLogAttribute(context.WithoutCancel(ctx), "call_id", input.ID.String())
	ctx, cancel := context.WithTimeout(ctx, dialTimeout)
	defer cancel()

	live, err := s.createCall(ctx, userID, input)
	if err != nil {
		return nil, err
	}
	if live == nil {
		return s.waitForAnswerSDP(ctx, input.ID)
	}
	s.Events.Publish(realtime.Event{Type: realtime.CallUpdated, CallID: &input.ID, ContactID: input.ContactID}, userID)
	return s.dialNumber(ctx, live, input)
}

// createCall stores the call with its lease. It returns nil when the user's call
// exists already. The lock on the user serializes the safeguards.
func (s *Service) createCall(ctx context.Context, userID uuid.UUID, input StartInput) (*liveCall, error) {
	var live *liveCall
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		var user model.User
		if err := tx.Clauses(lockForUpdate).Take(&user, "id = ? AND NOT is_disabled", userID).Error; err != nil {
			return err
		}
		existing := tx.Select("id").Find(&model.Call{}, "id = ? AND owner_id = ?", input.ID, userID)
		if existing.Error != nil || existing.RowsAffected > 0 {
			return existing.Error
		}
		call := model.Call{
			ID: input.ID, OwnerID: userID, ContactID: input.ContactID, PhoneE164: input.PhoneE164,
			Extension: input.Extension, Methodology: user.Methodology, State: model.StateDialing, StartedAt: s.Clock.Now(),
		}
		if err := s.checkSafeguards(tx, user, call); err != nil {
			return err
		}
		if call.TimeLimitSec, err = s.computeTimeLimitSec(tx, call); err != nil {
			return err
		}
		if err := s.insertCall(tx, call); err != nil {
			return err
		}
		live, err = s.liveCalls.addCall(call, s.Settings.MaxLiveCalls)
		return err
	})
	if err != nil && live != nil {
		s.liveCalls.removeCall(live)
	}
	return live, err
}

func (s *Service) insertCall(tx *gorm.DB, call model.Call) error {
	err := tx.Create(&call).Error
	if err == nil {
		err = tx.Create(&callLease{CallID: call.ID, OwnerID: call.OwnerID, InstanceID: s.InstanceID}).Error
	}
	if database.IsConstraintViolation(err, "calls_pkey") || database.IsConstraintViolation(err, "call_leases_pkey") {
		return apperror.NewInvalidInput("id", "is already in use")
	}
	if err != nil {
		return err
	}
	return lifecycle.AddUsage(tx, call, lifecycle.Usage{CallCount: 1})
}

func (s *Service) dialNumber(ctx context.Context, live *liveCall, input StartInput) (*string, error) {
	request := provider.DialRequest{
		PhoneE164:     input.PhoneE164,
		OfferSDP:      input.OfferSDP,
		StoragePrefix: provider.BuildCallPrefix(live.ownerID, live.id),
		OnEvent:       func(event provider.CallEvent) { s.receiveEvent(live, event) },
	}
	if input.Extension != nil {
		request.Extension = *input.Extension
	}
	result, err := s.Provider.DialNumber(ctx, request)
	if err != nil {
		defer s.liveCalls.removeCall(live)
		return nil, s.closeUndialledCall(context.WithoutCancel(ctx), live, err)
	}
	live.setProviderCallID(result.ProviderCallID)
	go s.carryCall(live)

	// The call goes on without these two values, so their loss is no reason to fail.
	err = s.Lifecycle.ChangeCall(ctx, live.ownerID, live.id, func(change *lifecycle.Change) error {
		change.Call.ProviderCallID = result.ProviderCallID
		return selectLease(change.Tx, live.id).Update("answer_sdp", result.AnswerSDP).Error
	})
	if err != nil {
		slog.WarnContext(ctx, "dial result not stored", "error", err)
	}
	return &result.AnswerSDP, nil
}

// closeUndialledCall keeps a call that the provider could not place as failed,
// and keeps nothing of a request with an invalid offer.
func (s *Service) closeUndialledCall(ctx context.Context, live *liveCall, dialError error) error {
	if errors.Is(dialError, provider.ErrInvalidOffer) {
		// No purge is recorded, because the client may repeat the ID with a valid offer.
		if err := s.DB.WithContext(ctx).Delete(&model.Call{}, "id = ?", live.id).Error; err != nil {
			return err
		}
		s.Events.Publish(realtime.Event{Type: realtime.CallDeleted, CallID: &live.id}, live.ownerID)
		return errors.Join(errInvalidOffer, s.deleteLease(ctx, live.id))
	}
	slog.WarnContext(ctx, "dial failed", "error", dialError)
	end := provider.CallEvent{Type: provider.EventEnded, End: provider.CallEnd{Failure: model.FailureProviderUnreachable}}
	if err := s.storeEvent(ctx, live.ownerID, live.id, timedEvent{end, s.Clock.Now()}); err != nil {
		return err
	}
	return s.releaseLease(ctx, live.ownerID, live.id)
}

// waitForAnswerSDP serves a repeated request, which can arrive while the first
// one is still dialling.
func (s *Service) waitForAnswerSDP(ctx context.Context, callID uuid.UUID) (*string, error) {
	for {
		var lease callLease
		result := selectLease(s.DB.WithContext(ctx), callID).Select("answer_sdp").
			Joins("JOIN calls ON calls.id = call_id AND calls.status = ?", model.StatusActive).Find(&lease)
		if result.Error != nil || result.RowsAffected == 0 || lease.AnswerSDP != nil {
			return lease.AnswerSDP, result.Error
		}
		select {
		case <-ctx.Done():
			return nil, apperror.New(apperror.Unavailable, "the first request with this id has not been answered")
		case <-time.After(answerPollInterval):
		}
	}
}
